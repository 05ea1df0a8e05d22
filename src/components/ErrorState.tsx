import { useAnnouncement } from '../hooks/useAnnouncement';
import { EmptyState } from './EmptyState';

type ErrorStateProps = {
  message: string;
  onRetry: () => void;
  title?: string;
  /** True while a retry is in flight. */
  busy?: boolean;
};

export function ErrorState({
  message,
  onRetry,
  title = 'That didn’t load',
  busy,
}: ErrorStateProps) {
  useAnnouncement(message);
  return (
    <EmptyState
      icon="cloud-sun"
      title={title}
      text={message}
      actions={[{ label: 'Try again', icon: 'rotate-right', onPress: onRetry, busy }]}
    />
  );
}
