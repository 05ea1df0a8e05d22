import { DAY_MS, HOUR_MS } from '@daylit/domain/time';
import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { createTinyImage } from '../../../dev/seed/createMember';
import { captureFreshPhoto, saveUpload } from '../../../dev/seed/memberOperations';
import { expectRefusal } from '../../support/expectRefusal';
import { readDeckIds, updateMember } from '../discovery/discoveryHelpers';
import {
  createCase,
  createConversation,
  createPair,
  decideCase,
  DISMISS,
  fileReport,
  getCase,
  readReports,
  readStatus,
  WITH_PHOTO,
} from './safetyFixtures';

async function reportAndReadEvidence(pair) {
  return (await getCase({ ...pair, reportId: await fileReport(pair) })).evidence;
}

describe('filing', () => {
  test('stores an open report, and sanctions nobody', async () => {
    const { server, reporter, target } = await createCase({ text: ' He insulted me. ' });
    expect(await readReports(server)).toMatchObject([
      { reporterId: reporter.id, reportedId: target.id, text: 'He insulted me.', state: 'open' },
    ]);
    expect(await readStatus(server, target)).toBe('active');
  });

  test('refuses text over 500 characters', async () => {
    const request = fileReport(await createPair(), { text: 'x'.repeat(501) });
    const { reason } = await expectRefusal(request, 'invalidInput');
    expect(reason).toBe('Keep it to 500 characters or fewer.');
  });

  test('stores a replayed report once', async () => {
    const pair = await createPair();
    await fileReport(pair, {}, { operationId: 'first-report' });
    await fileReport(pair, {}, { operationId: 'first-report' });
    expect(await readReports(pair.server)).toMatchObject([{ statements: [{}] }]);
  });

  test('adds simultaneous repeat reports to one case', async () => {
    const pair = await createPair();
    await Promise.all(['scam', 'threats', 'other'].map((reason) => fileReport(pair, { reason })));
    expect(await readReports(pair.server)).toMatchObject([
      { reason: 'threats', statements: [{}, {}, {}] },
    ]);
  });

  test('accepts a report about an unknown id without opening a case', async () => {
    const pair = await createPair();
    await fileReport({ ...pair, target: { id: 'unknown', name: 'Nobody' } });
    expect(await readReports(pair.server)).toEqual([]);
  });
});

describe('the daily limit', () => {
  async function createPairAtLimit() {
    const pair = await createPair();
    for (const index of range(20)) {
      await fileReport({ ...pair, target: { id: `unknown-${index}`, name: 'Nobody' } });
    }
    return pair;
  }

  test('refuses the 21st report, but still blocks', async () => {
    const pair = await createPairAtLimit();
    pair.server.clock.advanceTime(HOUR_MS);
    const { retryAfterMs } = await expectRefusal(fileReport(pair), 'reportLimit');
    expect(retryAfterMs).toBe(23 * HOUR_MS);
    expect(await readDeckIds(pair.server, pair.target)).toEqual([]);
  });

  test('ends after a day', async () => {
    const pair = await createPairAtLimit();
    pair.server.clock.advanceTime(DAY_MS);
    await fileReport(pair);
    expect(await readReports(pair.server)).toHaveLength(1);
  });
});

describe('evidence', () => {
  test('holds the last 100 messages, oldest first', async () => {
    const pair = await createPair();
    await createConversation(pair, range(102).map(String));
    const { messages } = await reportAndReadEvidence(pair);
    expect(messages.map(({ text }) => text)).toEqual(range(2, 102).map(String));
  });

  test('is complete when the reported member blocked first', async () => {
    const pair = await createPair({ bio: 'My bio', uploadCount: 1 });
    await createConversation(pair, ['An insult']);
    await pair.server.call(pair.target, 'blockMember', { userId: pair.reporter.id, name: 'Maya' });
    expect(await reportAndReadEvidence(pair)).toMatchObject({
      profile: { bio: 'My bio', age: 30 },
      images: [{ kind: 'freshPhoto' }, { kind: 'upload' }],
      messages: [{ author: 'reported', text: 'An insult' }],
    });
  });

  test('leaves out the album when the pair never matched', async () => {
    const pair = await createPair({ uploadCount: 1 });
    expect((await reportAndReadEvidence(pair)).images).toMatchObject([{ kind: 'freshPhoto' }]);
  });

  test('leaves out images that were added after the match ended', async () => {
    const pair = await createPair();
    const { server, reporter, target } = pair;
    await server.createMatch(reporter, target);
    await server.call(target, 'unmatchMember', { userId: reporter.id });
    server.clock.advanceTime(HOUR_MS);
    await saveUpload(server.context, target.id, await createTinyImage());
    await captureFreshPhoto(server.context, target.id, await createTinyImage());
    expect((await reportAndReadEvidence(pair)).images).toMatchObject([{ id: target.photoIds[0] }]);
  });

  test('is empty for an incognito member whom the reporter never met', async () => {
    const pair = await createPair();
    await updateMember(pair.server, pair.target, { incognito: true });
    expect(await reportAndReadEvidence(pair)).toEqual({ profile: null, images: [], messages: [] });
  });

  test('keeps the bio as it was reported', async () => {
    const fixture = await createCase({}, { bio: 'Send me money' });
    await updateMember(fixture.server, fixture.target, { bio: 'I like walks' });
    expect((await getCase(fixture)).evidence.profile.bio).toBe('Send me money');
  });

  test.each([
    {
      title: 'keeps a deleted photo’s files for 89 days after the decision',
      days: 89,
      expected: 2,
    },
    { title: 'removes a deleted photo’s files 90 days after the decision', days: 90, expected: 0 },
  ])('$title', async ({ days, expected }) => {
    const fixture = await createCase({}, WITH_PHOTO);
    const { server, target } = fixture;
    const otherFileCount = server.mediaStore.files.size - 2;
    await server.call(target, 'deleteOwnImage', { kind: 'freshPhoto', id: target.photoIds[0] });
    await decideCase(fixture, DISMISS);
    server.clock.advanceTime(days * DAY_MS);
    await server.runJob('purgeClosedEvidence');
    expect(server.mediaStore.files.size - otherFileCount).toBe(expected);
  });
});
