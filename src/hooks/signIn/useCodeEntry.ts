import { describeRefusal } from '@daylit/domain/contract/refusalMessages';
import { applyCodeInput } from '@daylit/domain/signIn/codeInput';
import { signInCodeSchema } from '@daylit/domain/signIn/signInSchemas';
import { useState } from 'react';
import { signInWithToken } from '../../services/firebaseSignIn';
import { callOperation } from '../../store/callOperation';
import { useAppDispatch } from '../../store/hooks';
import { createId } from '../../utils/createId';
import { usePorts } from '../usePorts';
import { useToast } from '../useToast';
import { useCodeRequest, type CodeDestination } from './useCodeRequest';
import { useResendCountdown } from './useResendCountdown';
import { useSignInAttempt } from './useSignInAttempt';

export function useCodeEntry(destination: CodeDestination, resendAfterMs: number) {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { firebase } = usePorts();
  const { requestCode, isRequesting } = useCodeRequest();
  const { startAttempt, pendingName, error, setError } = useSignInAttempt<'code'>();
  const { remainingMs, restartCountdown } = useResendCountdown(resendAfterMs);
  const [code, setCode] = useState('');
  // Shared by every attempt, so a right code still works after its reply was lost.
  const [operationId] = useState(createId);

  async function signInWithCode(validCode: string) {
    const { channel, address } = destination;
    const { customToken } = await dispatch(
      channel === 'email'
        ? callOperation('verifyEmailCode', { email: address, code: validCode }, operationId)
        : callOperation('verifyPhoneCode', { phoneNumber: address, code: validCode }, operationId),
    );
    await signInWithToken(firebase.auth, customToken);
  }

  function submitCode(typedCode: string) {
    const parsed = signInCodeSchema.safeParse(typedCode);
    if (parsed.success) startAttempt('code', () => signInWithCode(parsed.data));
    else setError(parsed.error.issues[0]?.message ?? null);
  }

  function changeText(text: string) {
    const nextCode = applyCodeInput(code, text);
    if (nextCode === code) return;
    setCode(nextCode);
    setError(null);
    if (signInCodeSchema.safeParse(nextCode).success) submitCode(nextCode);
  }

  async function resendCode() {
    const outcome = await requestCode(destination);
    if (outcome.ok) {
      setCode('');
      setError(null);
      restartCountdown(outcome.result.resendAfterMs);
      showToast('A new code is on its way.', 'success');
    } else {
      setError(describeRefusal(outcome.refusal));
      restartCountdown(outcome.refusal.retryAfterMs ?? 0);
    }
  }

  return {
    code,
    error,
    changeText,
    submitCode: () => submitCode(code),
    isVerifying: pendingName !== null,
    resendCode,
    isResending: isRequesting,
    resendDelayMs: remainingMs,
  };
}
