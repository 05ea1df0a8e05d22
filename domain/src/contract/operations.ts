import type { z } from 'zod';
import { accountOperations } from './accounts';
import { billingOperations } from './billing';
import { chatOperations } from './chat';
import { discoveryOperations } from './discovery';
import { earnedBadgeOperations } from './earnedBadges';
import { moderationOperations } from './moderation';
import { notificationOperations } from './notifications';
import { photoOperations } from './photos';
import { privacyOperations } from './privacy';
import { safetyOperations } from './safety';
import { signInOperations } from './signIn';

export const OPERATIONS = {
  ...accountOperations,
  ...billingOperations,
  ...chatOperations,
  ...discoveryOperations,
  ...earnedBadgeOperations,
  ...moderationOperations,
  ...notificationOperations,
  ...photoOperations,
  ...privacyOperations,
  ...safetyOperations,
  ...signInOperations,
};

export type OperationName = keyof typeof OPERATIONS;
export type OperationInput<Name extends OperationName> = z.input<
  (typeof OPERATIONS)[Name]['input']
>;
export type OperationOutput<Name extends OperationName> = z.output<
  (typeof OPERATIONS)[Name]['output']
>;

export function isOperationName(name: string): name is OperationName {
  return Object.hasOwn(OPERATIONS, name);
}
