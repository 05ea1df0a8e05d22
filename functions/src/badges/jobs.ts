import type { User } from '@daylit/domain/model/user';
import { getUtcDate } from '@daylit/domain/time';
import { chunk, retry } from 'es-toolkit';
import { FieldPath } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { getCollection } from '../core/collections';
import { iteratePages, MAX_IN_FILTER_VALUES } from '../core/documents';
import type { JobContext, JobTable } from '../core/job';
import { evaluateMembers } from './evaluateMembers';

const MEMBERS_PER_CHECKPOINT = 300;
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
    await Promise.all(
      chunk(users, MAX_IN_FILTER_VALUES).map((group) => evaluateGroup(context, group)),
    );
    await checkpointRef.set({ date, lastUserId: snapshots.at(-1)?.id ?? null });
    if (!context.hasTimeLeft()) return;
  }
  await checkpointRef.set({ date, lastUserId: null });
}

/** A group that keeps failing holds its levels for the night, and does not stop later groups. */
async function evaluateGroup(context: JobContext, users: User[]): Promise<void> {
  try {
    await retry(() => evaluateMembers(context, users), GROUP_RETRY_COUNT);
  } catch (error) {
    logger.error(`Could not evaluate the earned badges of ${users.length} members`, error);
  }
}

export const earnedBadgeJobs = {
  // Each run continues the night's work; once it is complete, a run costs one read.
  recomputeEarnedBadges: { schedule: '*/10 2-5 * * *', run: recomputeEarnedBadges },
} satisfies JobTable;
