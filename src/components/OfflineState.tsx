import { EmptyState } from './EmptyState';

type OfflineStateProps = {
  /** What happens on reconnection. */
  text: string;
};

export function OfflineState({ text }: OfflineStateProps) {
  return <EmptyState icon="wifi" title="You’re offline" text={text} />;
}
