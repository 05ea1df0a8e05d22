import { clamp, uniqBy } from 'es-toolkit';
import { useRef, type ReactNode } from 'react';
import { useShortcut } from '../hooks/useShortcut';
import './PagedList.css';
import { QueryStatus, type QueryState } from './QueryStatus';

type PagedListProps<Item> = {
  query: QueryState<{ pages: { items: Item[] }[] }> & {
    hasNextPage: boolean;
    fetchNextPage: () => unknown;
  };
  /** Must return a link, which the list's shortcuts focus and open. */
  renderRow: (item: Item) => ReactNode;
  emptyMessage: ReactNode;
};

export function PagedList<Item extends { id: string }>({
  query,
  renderRow,
  emptyMessage,
}: PagedListProps<Item>) {
  const listRef = useRef<HTMLUListElement>(null);
  // A case that moves in the queue between two requests can appear on two pages.
  const items = uniqBy(
    query.currentData?.pages.flatMap((page) => page.items) ?? [],
    ({ id }) => id,
  );

  function moveFocus(offset: number) {
    const links = [...(listRef.current?.querySelectorAll('a') ?? [])];
    const focusedIndex = links.findIndex((link) => link === document.activeElement);
    const link = links[clamp(focusedIndex + offset, 0, links.length - 1)];
    link?.focus();
    return link;
  }

  useShortcut('nextRow', () => moveFocus(1));
  useShortcut('previousRow', () => moveFocus(-1));
  useShortcut('openRow', () => moveFocus(0)?.click());

  return (
    <>
      <QueryStatus query={query} />
      {query.currentData && items.length === 0 && emptyMessage}
      {items.length > 0 && (
        <ul ref={listRef} className="paged-list">
          {items.map((item) => (
            <li key={item.id}>{renderRow(item)}</li>
          ))}
        </ul>
      )}
      {query.hasNextPage && (
        <button
          className="button load-more"
          disabled={query.isFetching}
          onClick={() => query.fetchNextPage()}
        >
          Show more
        </button>
      )}
    </>
  );
}
