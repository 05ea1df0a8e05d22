import { useOperation } from '../useOperation';

export interface CodeDestination {
  channel: 'email' | 'phone';
  /** A normalized e-mail address or an E.164 phone number. */
  address: string;
}

export function useCodeRequest() {
  const emailRequest = useOperation('requestEmailCode');
  const phoneRequest = useOperation('requestPhoneCode');
  return {
    requestCode: ({ channel, address }: CodeDestination) =>
      channel === 'email'
        ? emailRequest.runOperation({ email: address })
        : phoneRequest.runOperation({ phoneNumber: address }),
    isRequesting: emailRequest.isPending || phoneRequest.isPending,
  };
}
