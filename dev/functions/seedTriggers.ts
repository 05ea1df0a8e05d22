import type { Swipe } from '@daylit/domain/model/matching';
import type { FreshPhoto } from '@daylit/domain/model/photos';
import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/firestore';
import { getRuntimeContext } from './runtimeContext';

const importReactions = () => import('../seed/seedReactions');

/** Makes the seeded members like back and reply. */
export const seedTriggers = {
  reactToSwipe: onDocumentWritten('swipes/{id}', async ({ data }) => {
    if (!data?.after.exists) return;
    const { reactToSwipe } = await importReactions();
    await reactToSwipe(getRuntimeContext(), data.after.data() as Swipe);
  }),
  reactToFreshPhoto: onDocumentCreated('freshPhotos/{id}', async ({ data }) => {
    const { reactToFreshPhoto } = await importReactions();
    await reactToFreshPhoto(getRuntimeContext(), data?.data() as FreshPhoto);
  }),
  reactToMessage: onDocumentCreated('messages/{id}', async ({ data }) => {
    const { reactToMessage } = await importReactions();
    await reactToMessage(getRuntimeContext(), data?.data() as Parameters<typeof reactToMessage>[1]);
  }),
};
