import { readQuery } from '@daylit/functions/core/documents';
import { getNotices, getReports } from '@daylit/functions/safety/collections';
import { writeMessages } from '../../../dev/seed/seedMessages';
import { createModerator } from '../../support/createModerator';
import { createTestServer } from '../../support/createTestServer';

export const DISMISS = { action: 'dismiss' };
export const WARN = { action: 'warn', reason: 'harassment' };
export const SUSPEND = { action: 'suspend', reason: 'harassment', days: 7 };
export const BAN = { action: 'ban', reason: 'threats' };
export const OPEN_CASES = { state: 'open', reason: null, cursor: null };

export const WITH_PHOTO = { photoAgesInDays: [0] };
const WITHOUT_PHOTO = { photoAgesInDays: [] };

export async function createPair(targetOptions = {}, reporterOptions = {}) {
  const server = createTestServer();
  const [reporter, target, moderator] = await Promise.all([
    server.createMember({ name: 'Maya', ...reporterOptions }),
    server.createMember({ name: 'Declan', ...targetOptions }),
    createModerator(server),
  ]);
  return { server, reporter, target, moderator };
}

/** Resolves to the id of the pair's open report. */
export async function fileReport({ server, reporter, target }, statement = {}, callOptions = {}) {
  const input = { userId: target.id, name: target.name, reason: 'harassment', text: '' };
  await server.call(reporter, 'reportMember', { ...input, ...statement }, callOptions);
  const reports = await readReports(server);
  return reports.find(({ reporterId, state }) => reporterId === reporter.id && state === 'open')
    ?.id;
}

/** Its members have no photos by default, because saving one is most of the set-up time. */
export async function createCase(statement = {}, targetOptions = {}) {
  const pair = await createPair({ ...WITHOUT_PHOTO, ...targetOptions }, WITHOUT_PHOTO);
  return { ...pair, reportId: await fileReport(pair, statement) };
}

export function decideCase({ server, moderator, reportId }, verdict, callOptions = {}) {
  const input = { reportId, verdict, note: 'Declan was rude to Maya.' };
  return server.call(moderator, 'decideCase', input, callOptions);
}

export function reverseDecision({ server, moderator, reportId }) {
  return server.call(moderator, 'reverseDecision', { reportId, note: 'Appeal upheld.' });
}

export function getCase({ server, moderator, reportId }) {
  return server.call(moderator, 'getCase', { reportId });
}

/** Matches the pair, and stores `texts` as the target's messages. */
export async function createConversation({ server, reporter, target }, texts) {
  const channelId = await server.createMatch(reporter, target);
  const firstSentAt = server.clock.getTime() - texts.length;
  const messages = texts.map((text, index) => ({
    id: `message-${index}`,
    channelId,
    senderId: target.id,
    text,
    sentAt: firstSentAt + index,
  }));
  await writeMessages(server.context, messages);
  return channelId;
}

export function readReports(server) {
  return readQuery(getReports(server.context));
}

export function readNotices(server, member) {
  return readQuery(getNotices(server.context).where('userId', '==', member.id));
}

export async function readStatus(server, member) {
  return (await server.readDocument(`users/${member.id}`)).status;
}
