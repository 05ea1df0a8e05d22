import { describeRefusal } from '@daylit/domain/contract/refusalMessages';
import { emailSchema, signInCodeSchema } from '@daylit/domain/signIn/signInSchemas';
import { useState, useTransition } from 'react';
import { describeError } from '../describeError';
import { consoleApi } from '../store/consoleApi';
import { useConsoleDispatch } from '../store/createConsoleStore';
import { startSession } from '../store/firebaseThunks';

/** Resolves to the message to show, or to undefined on success. */
type SignInStep = () => Promise<string | undefined>;

export function useEmailSignIn() {
  const dispatch = useConsoleDispatch();
  const [requestEmailCode] = consoleApi.useRequestEmailCodeMutation();
  const [verifyEmailCode] = consoleApi.useVerifyEmailCodeMutation();
  const [delivery, setDelivery] = useState<{ email: string; isResend: boolean } | null>(null);
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isPending, startTransition] = useTransition();

  function runStep(step: SignInStep) {
    setErrorMessage(undefined);
    startTransition(async () => setErrorMessage(await step()));
  }

  function requestCode(typedEmail: string) {
    runStep(async () => {
      const email = emailSchema.safeParse(typedEmail);
      if (!email.success) return email.error.issues[0]?.message;
      const { error } = await requestEmailCode({ email: email.data });
      if (error) return describeError(error);
      setDelivery({ email: email.data, isResend: delivery !== null });
    });
  }

  function verifyCode(email: string, typedCode: string) {
    runStep(async () => {
      const code = signInCodeSchema.safeParse(typedCode);
      if (!code.success) return code.error.issues[0]?.message;
      const response = await verifyEmailCode({ email, code: code.data });
      if (response.error) return describeError(response.error);
      try {
        await dispatch(startSession(response.data.customToken));
      } catch {
        return describeRefusal({ code: 'unreachable' });
      }
    });
  }

  function changeEmail() {
    setDelivery(null);
    setErrorMessage(undefined);
  }

  return { delivery, errorMessage, isPending, requestCode, verifyCode, changeEmail };
}
