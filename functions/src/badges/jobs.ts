import type { Match } from '@daylit/domain/model/matching';
import type { User } from '@daylit/domain/model/user';
import { getUtcDate } from '@daylit/domain/time';
import { chunk, forEachAsync, retry } from 'es-toolkit';
import { FieldPath } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { getCollection } from '../core/collections';
import { iteratePages, MAX_IN_FILTER_VALUES } from '../core/documents';
import type { JobContext, JobTable } from '../core/job';
import { readRecentMatches } from './badgeFacts';
import { evaluateMembers } from './evaluateMembers';

const MEMBERS_PER_CHECKPOINT = 1000;
const CONCURRENT_GROUP_COUNT = 4;
const GROUP_RETRY_COUNT = 2;

/** `jobCheckpoints/recomputeEarnedBadges` */
interface Checkpoint {
  date: string;
  /** The last member who was evaluated; null once the night is complete. */
  lastUserId: string | null;
}

async function recomputeEarnedBadges(context: JobContext): Promise<void> {
  const date = getUtcDate(context.now);
  const checkpointRef = getCollection<Checkpoint>(context.firestore, 'jobCheckpoints').doc(
    'recomputeEarnedBadges',
  );
  const checkpoint = (await checkpointRef.get()).data();
  const isResuming = checkpoint?.date === date;
  if (isResuming && checkpoint.lastUserId === null) return;

  const allUsers = context.collections.users.orderBy(FieldPath.documentId());
  const remainingUsers = isResuming ? allUsers.startAfter(checkpoint.lastUserId) : allUsers;
  for await (const snapshots of iteratePages(remainingUsers, MEMBERS_PER_CHECKPOINT)) {
    const users = snapshots.map((snapshot) => snapshot.data());
    const lastUserId = snapshots.at(-1)?.id ?? '';
    const matches = await readRecentMatches(
      context,
      [snapshots[0]?.id ?? '', lastUserId],
      context.now,
    );
    await forEachAsync(
      chunk(users, MAX_IN_FILTER_VALUES),
      (group) => evaluateGroup(context, group, matches),
      { concurrency: CONCURRENT_GROUP_COUNT },
    );
    await checkpointRef.set({ date, lastUserId });
    if (!context.hasTimeLeft()) return;
  }
  await checkpointRef.set({ date, lastUserId: null });
}

/** A group that keeps failing holds its levels for the night, and does not stop later groups. */
async function evaluateGroup(context: JobContext, users: User[], matches: Match[]): Promise<void> {
  try {
    await retry(() => evaluateMembers(context, users, matches), GROUP_RETRY_COUNT);
  } catch (error) {
    logger.error(`Could not evaluate the earned badges of ${users.length} members`, error);
  }
}

export const earnedBadgeJobs = {
  // Each run continues the night's work; once it is complete, a run costs one read.
  recomputeEarnedBadges: { schedule: '*/10 2-5 * * *', run: recomputeEarnedBadges },
} satisfies JobTable;
