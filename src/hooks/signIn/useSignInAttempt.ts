import { describeRefusal } from '@daylit/domain/contract/refusalMessages';
import { Refusal } from '@daylit/domain/refusal';
import { useState } from 'react';
import { usePorts } from '../usePorts';

/** Tracks one attempt at a time. On success the navigator replaces the sign-in screens. */
export function useSignInAttempt<Name extends string>() {
  const { crashReporter } = usePorts();
  const [pendingName, setPendingName] = useState<Name | null>(null);
  const [error, setError] = useState<string | null>(null);

  function startAttempt(name: Name, attempt: () => Promise<void>): void {
    if (pendingName !== null) return;
    setPendingName(name);
    setError(null);
    attempt()
      .catch((cause: unknown) => {
        if (!(cause instanceof Refusal)) crashReporter.reportError(cause);
        setError(describeRefusal(cause instanceof Refusal ? cause.data : { code: 'signInFailed' }));
      })
      .finally(() => setPendingName(null));
  }

  return { startAttempt, pendingName, error, setError };
}
