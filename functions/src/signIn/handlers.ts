import type { signInOperations } from '@daylit/domain/contract/signIn';
import type { HandlerTable } from '../core/handlerTypes';
import { requestEmailCode, requestPhoneCode, verifyEmailCode, verifyPhoneCode } from './codeSignIn';
import {
  finishPasskeyRegistration,
  listPasskeys,
  removePasskey,
  startPasskeyRegistration,
} from './passkeyManagement';
import { finishPasskeySignIn, startPasskeySignIn } from './passkeySignIn';

export const signInHandlers: HandlerTable<typeof signInOperations> = {
  requestEmailCode,
  verifyEmailCode,
  requestPhoneCode,
  verifyPhoneCode,
  startPasskeySignIn,
  finishPasskeySignIn,
  startPasskeyRegistration,
  finishPasskeyRegistration,
  listPasskeys,
  removePasskey,
};
