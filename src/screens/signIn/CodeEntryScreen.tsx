import { formatDuration } from '@daylit/domain/formatDuration';
import { SIGN_IN_LIMITS } from '@daylit/domain/limits/signIn';
import { maskDestination } from '@daylit/domain/signIn/maskDestination';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { spacing } from '../../config/theme';
import { useCodeEntry } from '../../hooks/signIn/useCodeEntry';
import type { RootScreenProps } from '../../navigation/routeParams';
import { CodeField } from './CodeField';
import { SignInPage } from './SignInPage';

export function CodeEntryScreen({ route }: RootScreenProps<'CodeEntry'>) {
  const { destination, resendAfterMs } = route.params;
  const entry = useCodeEntry(destination, resendAfterMs);
  const lifetime = formatDuration(SIGN_IN_LIMITS.codeLifetimeMs);

  return (
    <SignInPage
      title="Enter your code"
      subtitle={`We sent it to ${maskDestination(destination.address)}. It works for ${lifetime}.`}
      action={{ label: 'Sign in', busy: entry.isVerifying, onPress: entry.submitCode }}
    >
      <CodeField
        code={entry.code}
        isInvalid={entry.error !== null}
        onChangeText={entry.changeText}
        onSubmit={entry.submitCode}
      />
      <FieldError message={entry.error} />
      {entry.resendDelayMs > 0 ? (
        <AppText variant="small" tone="muted" align="center" style={styles.countdown}>
          {`You can ask for a new code in ${formatDuration(entry.resendDelayMs)}.`}
        </AppText>
      ) : (
        <Button
          variant="link"
          label="Send a new code"
          busy={entry.isResending}
          onPress={() => void entry.resendCode()}
        />
      )}
    </SignInPage>
  );
}

const styles = StyleSheet.create({
  countdown: { paddingVertical: spacing.md },
});
