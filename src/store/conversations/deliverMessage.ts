import { Refusal } from '@daylit/domain/refusal';
import { writeMessage, type OutgoingMessage } from '../../services/messageWriter';
import { callOperation, requireSignedInUserId } from '../callOperation';
import type { AppThunk } from '../storeTypes';

/** The second attempt follows the server's reset of a full message counter. */
const MAX_WRITE_ATTEMPTS = 2;

/** Resolves once the message is stored, by this call or an earlier one. A denial names its cause. */
export function deliverMessage(
  messageId: string,
  message: OutgoingMessage,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    const senderId = await requireSignedInUserId(services);
    const { firestore } = services.ports.firebase;

    for (let attempt = 1; attempt <= MAX_WRITE_ATTEMPTS; attempt++) {
      if ((await writeMessage(firestore, senderId, messageId, message)) === 'stored') return;
      const { isStored } = await dispatch(
        callOperation('resolveDeniedMessage', { matchId: message.matchId, messageId }),
      );
      if (isStored) return;
    }
    throw new Refusal('messageRejected');
  };
}
