import { GAME_NAMES } from '@daylit/domain/chat/games';
import type { StoredCard } from '@daylit/domain/discovery/storedCard';
import { SAFETY_LIMITS } from '@daylit/domain/limits/safety';
import { isActiveLike } from '@daylit/domain/model/matching';
import { decodeMessage, type Message } from '@daylit/domain/model/messages';
import type { EvidenceImage, EvidenceProfile } from '@daylit/domain/model/safety';
import { getMemberAge } from '@daylit/domain/profile/age';
import { getUtcDate } from '@daylit/domain/time';
import { compact, uniqBy } from 'es-toolkit';
import type { WriteBatch } from 'firebase-admin/firestore';
import { getGameSolutions, getMessages } from '../chat/collections';
import type { AccountContext, ServerContext } from '../core/context';
import { readDocuments, readQuery } from '../core/documents';
import { listLiveCardPhotos } from '../discovery/memberCards';
import { readPairState, type PairState } from '../discovery/pairState';
import { addImageHolder, releaseImage } from '../photos/imageFiles';
import { readUploads } from '../photos/memberImages';
import { getBlockRef } from './blocks';
import { getReportEvidence } from './collections';

type SourceImage = Omit<EvidenceImage, 'isRemoved'>;

function getHolderId(reportId: string): string {
  return `report-${reportId}`;
}

/** Copies what the requester could have seen of `targetId`, and holds the files of its images. */
export async function writeEvidence(
  context: AccountContext,
  batch: WriteBatch,
  { reportId, targetId }: { reportId: string; targetId: string },
): Promise<void> {
  const pair = await readPairState(context, targetId);
  const card = findEncounteredCard(pair);
  const messages = pair.match.exists ? await readLatestMessages(context, pair.match.id) : [];
  const sourceImages = card
    ? [
        ...(await readProfileImages(context, pair, card)),
        ...(await readGameImages(context, messages, targetId)),
      ]
    : [];

  const images = uniqBy(sourceImages, (image) => image.storagePath).map(
    async ({ id, kind, storagePath, createdAt }) => {
      const isHeld = await addImageHolder(context, batch, storagePath, getHolderId(reportId));
      return isHeld ? { id, kind, storagePath, createdAt, isRemoved: false } : null;
    },
  );
  batch.create(getReportEvidence(context).doc(reportId), {
    profile: card ? copyProfile(card, context.now) : null,
    images: compact(await Promise.all(images)),
    messages: messages.map((message) => ({
      author: message.senderId === targetId ? 'reported' : 'reporter',
      text: formatMessage(message),
      sentAt: message.createdAt,
    })),
    purgeAt: null,
  });
}

/** Ignores blocks and sanctions, so that nobody escapes a report by blocking first. */
function findEncounteredCard(pair: PairState): StoredCard | undefined {
  const card = pair.targetCard.data();
  const hasInteracted = pair.ownSwipe.exists || isActiveLike(pair.reverseSwipe.data());
  return card?.candidate.incognito && !hasInteracted ? undefined : card;
}

function copyProfile({ bio, candidate }: StoredCard, now: number): EvidenceProfile {
  const age = getMemberAge(candidate.birthDate, getUtcDate(now));
  return { age, gender: candidate.gender, bio, badgeIds: [...candidate.badgeIds] };
}

/** Leaves out images that were added after a block or the end of the match. */
async function readProfileImages(
  context: AccountContext,
  pair: PairState,
  card: StoredCard,
): Promise<SourceImage[]> {
  const { userId, now } = context;
  const targetId = card.candidate.id;
  const blocks = await readDocuments(context, [
    getBlockRef(context, userId, targetId),
    getBlockRef(context, targetId, userId),
  ]);
  const visibleUntil = Math.min(
    pair.match.data()?.endedAt ?? now,
    ...blocks.map((block) => block.data()?.createdAt ?? now),
  );
  const uploads = pair.match.exists ? await readUploads(context, targetId) : [];
  return [
    ...listLiveCardPhotos(card, now).map((photo): SourceImage => ({
      ...photo,
      kind: 'freshPhoto',
      createdAt: photo.capturedAt,
    })),
    ...uploads.map((upload): SourceImage => ({ ...upload, kind: 'upload' })),
  ].filter((image) => image.createdAt <= visibleUntil);
}

async function readGameImages(
  context: ServerContext,
  messages: readonly Message[],
  senderId: string,
): Promise<SourceImage[]> {
  const images = messages
    .filter((message) => message.kind === 'game' && message.senderId === senderId)
    .map(async ({ id, createdAt }): Promise<SourceImage | null> => {
      const photo = (await getGameSolutions(context).doc(id).get()).data()?.photo;
      return photo ? { id, kind: 'gamePhoto', storagePath: photo.storagePath, createdAt } : null;
    });
  return compact(await Promise.all(images));
}

/** Oldest first. */
async function readLatestMessages(context: ServerContext, channelId: string): Promise<Message[]> {
  const messages = await readQuery(
    getMessages(context)
      .where('channelId', '==', channelId)
      .orderBy('createdAt', 'desc')
      .limit(SAFETY_LIMITS.evidenceMessageCount),
  );
  return messages.map(decodeMessage).reverse();
}

function formatMessage(message: Message): string {
  if (message.kind === 'text') return message.text;
  const questions = message.payload.questions.map(({ options }) => options.join(' / '));
  return [`${GAME_NAMES[message.game]}:`, ...questions].join('\n');
}

/** The document is deleted last, so repeating the call completes an interrupted purge. */
export async function purgeEvidence(context: ServerContext, reportId: string): Promise<void> {
  const snapshot = await getReportEvidence(context).doc(reportId).get();
  const images = snapshot.data()?.images ?? [];
  await Promise.all(
    images.map((image) => releaseImage(context, image.storagePath, getHolderId(reportId))),
  );
  await snapshot.ref.delete();
}
