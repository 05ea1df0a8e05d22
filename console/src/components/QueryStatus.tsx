import { faCircleExclamation, faCircleNotch } from '@fortawesome/free-solid-svg-icons';
import { FontAwesomeIcon } from '@fortawesome/react-fontawesome';
import { describeError, type RequestError } from '../describeError';
import { EmptyMessage } from './EmptyMessage';

export interface QueryState<Data = unknown> {
  currentData?: Data;
  error?: RequestError;
  isFetching: boolean;
  refetch: () => unknown;
}

type QueryStatusProps = { query: QueryState };

/** The loading and error states of a query, and a warning above data that failed to refresh. */
export function QueryStatus({ query }: QueryStatusProps) {
  const { currentData, error, isFetching, refetch } = query;
  if (!error) {
    return currentData ? null : (
      <div className="empty-message" role="progressbar" aria-label="Loading">
        <FontAwesomeIcon icon={faCircleNotch} size="2x" spin className="secondary" />
      </div>
    );
  }

  const retryButton = (
    <button className="button" disabled={isFetching} onClick={() => refetch()}>
      Try again
    </button>
  );
  return currentData ? (
    <div className="banner" data-tone="danger" role="alert">
      This may be out of date. {describeError(error)}
      {retryButton}
    </div>
  ) : (
    <EmptyMessage
      icon={faCircleExclamation}
      tone="danger"
      label="That didn’t load"
      text={describeError(error)}
    >
      {retryButton}
    </EmptyMessage>
  );
}
