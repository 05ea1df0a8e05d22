import { getCollection } from '@daylit/functions/core/collections';
import type { ServerContext } from '@daylit/functions/core/context';
import type { Query } from 'firebase-admin/firestore';
import type { SeedMessage } from '../seed/seedMessages';
import { reactToFreshPhoto, reactToMessage, reactToSwipe } from '../seed/seedReactions';

/** Makes the seeded members like back and reply. Listeners, unlike triggers, have no cold start. */
export function startSeedReactions(context: ServerContext): void {
  function watchWrites<Model>(
    query: Query<Model>,
    changeTypes: string[],
    reactToWrite: (context: ServerContext, data: Model) => Promise<void>,
  ) {
    let isInitialSnapshot = true;
    query.onSnapshot((snapshot) => {
      const changes = isInitialSnapshot ? [] : snapshot.docChanges();
      isInitialSnapshot = false;
      for (const { type, doc } of changes) {
        if (changeTypes.includes(type)) reactToWrite(context, doc.data()).catch(console.error);
      }
    });
  }

  watchWrites(context.collections.swipes, ['added', 'modified'], reactToSwipe);
  watchWrites(context.collections.freshPhotos, ['added'], reactToFreshPhoto);
  watchWrites(getCollection<SeedMessage>(context.firestore, 'messages'), ['added'], reactToMessage);
}
