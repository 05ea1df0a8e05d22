import { describeRefusal } from '@daylit/domain/contract/refusalMessages';
import { emailSchema, phoneNumberSchema } from '@daylit/domain/signIn/signInSchemas';
import { useState } from 'react';
import { useRootNavigation } from '../useRootNavigation';
import { useToast } from '../useToast';
import { useCodeRequest, type CodeDestination } from './useCodeRequest';

const ADDRESS_SCHEMAS = { email: emailSchema, phone: phoneNumberSchema };

/** Validates a typed address, requests a code for it and opens the code screen. */
export function useDestinationForm(channel: CodeDestination['channel']) {
  const navigation = useRootNavigation();
  const showToast = useToast();
  const { requestCode, isRequesting } = useCodeRequest();
  const [error, setError] = useState<string>();

  async function submitAddress(text: string) {
    if (isRequesting) return;
    const parsed = ADDRESS_SCHEMAS[channel].safeParse(text);
    setError(parsed.error?.issues[0]?.message);
    if (!parsed.success) return;

    const destination = { channel, address: parsed.data };
    function openCodeEntry(resendAfterMs = 0) {
      if (navigation.isFocused()) navigation.navigate('CodeEntry', { destination, resendAfterMs });
    }

    const outcome = await requestCode(destination);
    if (outcome.ok) {
      openCodeEntry(outcome.result.resendAfterMs);
    } else if (outcome.refusal.code === 'codeSentRecently') {
      // The earlier code may still be valid, for example after the app restarted.
      showToast(describeRefusal(outcome.refusal));
      openCodeEntry(outcome.refusal.retryAfterMs);
    } else {
      setError(describeRefusal(outcome.refusal));
    }
  }

  return { submitAddress, isRequesting, error, dismissError: () => setError(undefined) };
}
