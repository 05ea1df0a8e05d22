import { consoleApi } from '../store/consoleApi';
import { useCaseFilter } from './useCaseFilter';

/** The open case after `reportId` in the filtered queue, else the first; the queue if none is left. */
export function useNextCasePath(reportId: string): string {
  const { reason } = useCaseFilter().filter;
  const { currentData } = consoleApi.useListCasesInfiniteQuery({ state: 'open', reason });
  const openIds = currentData?.pages.flatMap(({ items }) => items.map(({ id }) => id)) ?? [];
  const nextId = openIds[openIds.indexOf(reportId) + 1] ?? openIds.find((id) => id !== reportId);
  const pathname = nextId === undefined ? '/' : `/cases/${nextId}`;
  return reason === null ? pathname : `${pathname}?reason=${reason}`;
}
