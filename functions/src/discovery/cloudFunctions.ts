import { isEqual } from 'es-toolkit';
import { onDocumentUpdated } from 'firebase-functions/firestore';
import type { ContextProvider } from '../core/context';
import { syncMemberIndex } from './syncMemberIndex';

/** Card fields that members write directly. The server synchronizes its own writes itself. */
const OWNER_WRITTEN_CARD_FIELDS = ['name', 'bio', 'gender', 'seeking', 'identityBadgeIds'];

export function createDiscoveryFunctions(getContext: ContextProvider) {
  return {
    syncEditedProfile: onDocumentUpdated(
      { document: 'users/{userId}', retry: true },
      async ({ data, params }) => {
        const hasCardChanged = OWNER_WRITTEN_CARD_FIELDS.some(
          (field) => !isEqual(data?.before.get(field), data?.after.get(field)),
        );
        if (hasCardChanged) await syncMemberIndex(await getContext(), params.userId);
      },
    ),
  };
}
