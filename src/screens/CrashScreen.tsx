import type { FallbackProps } from 'react-error-boundary';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <Screen scroll>
      <EmptyState
        icon="cloud-sun"
        title="Something went wrong"
        text="Your matches, drafts and unsent messages are safe."
        actions={[{ label: 'Back to Daylit', onPress: () => resetErrorBoundary() }]}
      />
    </Screen>
  );
}
