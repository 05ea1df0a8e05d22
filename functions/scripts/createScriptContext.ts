import { initializeApp } from 'firebase-admin/app';
import { createServerContext, type ServerContext } from '@daylit/functions/core/context';

/** Reaches Auth and Firestore with the operator's own credentials, and holds no secret. */
export function createScriptContext(projectId: string): ServerContext {
  return createServerContext(
    initializeApp({ projectId }),
    {
      clock: { getTime: Date.now },
      mail: { send: () => Promise.reject(new Error('Operator scripts cannot send mail')) },
      mediaStore: null,
      billingVerifier: null,
      pushSender: null,
      sms: null,
    },
    { hashKey: '', supportEmail: '', passkeyRelyingPartyId: '', passkeyOrigins: [] },
  );
}
