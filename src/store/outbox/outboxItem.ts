import type {
  OperationInput,
  OperationName,
  OperationOutput,
} from '@daylit/domain/contract/operations';
import type { EditableProfile } from '@daylit/domain/model/user';
import type { OutgoingMessage } from '../../services/messageWriter';

/** Any API operation can be queued, and so can the two direct Firestore writes. */
type OutboxTypes = {
  [Name in OperationName]: { input: OperationInput<Name>; result: OperationOutput<Name> };
} & {
  writeMessage: { input: OutgoingMessage; result: null };
  writeProfile: { input: Partial<EditableProfile>; result: null };
};

type OutboxType = keyof OutboxTypes;

export type OutboxRequest = {
  [Type in OutboxType]: { type: Type; input: OutboxTypes[Type]['input'] };
}[OutboxType];

/** `id` is the operation id, or the document id of a message. `queuedAt` is device time. */
export type OutboxItem = OutboxRequest & { id: string; queuedAt: number };

export type DeliveredOutboxItem = {
  [Type in OutboxType]: { type: Type; id: string; queuedAt: number } & OutboxTypes[Type];
}[OutboxType];
