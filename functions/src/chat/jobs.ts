import { CHAT_LIMITS } from '@daylit/domain/limits/chat';
import { getDirectedPairId, getPeerId, type Match } from '@daylit/domain/model/matching';
import { deleteQueryResults, iteratePages } from '../core/documents';
import { processDueDocuments, type JobContext, type JobTable } from '../core/job';
import { getGameSolutions, getMessages, getReadMarkers } from './collections';
import { releaseGamePhoto } from './gamePhotos';

function purgeEndedConversations(context: JobContext): Promise<void> {
  const latestEndTime = context.now - CHAT_LIMITS.endedMatchRetentionMs;
  const dueMatches = context.collections.matches.where('endedAt', '<=', latestEndTime);
  return processDueDocuments(context, [dueMatches], (match) =>
    purgeConversation(context, match.data()),
  );
}

/** The match is deleted last, so the next run finds and completes an interrupted purge. */
async function purgeConversation(context: JobContext, match: Match): Promise<void> {
  const solutions = getGameSolutions(context).where('channelId', '==', match.id);
  for await (const page of iteratePages(solutions)) {
    for (const solution of page) {
      const { photo } = solution.data();
      if (photo) await releaseGamePhoto(context, photo, solution.id);
      await solution.ref.delete();
    }
  }
  await deleteQueryResults(getMessages(context).where('channelId', '==', match.id));

  const batch = context.firestore.batch();
  for (const userId of match.userIds) {
    batch.delete(getReadMarkers(context).doc(getDirectedPairId(userId, getPeerId(match, userId))));
  }
  batch.delete(context.collections.matches.doc(match.id));
  await batch.commit();
}

export const chatJobs = {
  purgeEndedConversations: { schedule: '30 4 * * *', run: purgeEndedConversations },
} satisfies JobTable;
