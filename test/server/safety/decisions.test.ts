import { DAY_MS, HOUR_MS } from '@daylit/domain/time';
import { describe, expect, test, vi } from 'vitest';
import { writeMemberHistory } from '../../../dev/seed/memberHistory';
import { buildGuessStory, startGame } from '../../support/chatFixtures';
import { createModerator } from '../../support/createModerator';
import { expectRefusal } from '../../support/expectRefusal';
import { readDeckIds } from '../discovery/discoveryHelpers';
import {
  BAN,
  createCase,
  createPair,
  decideCase,
  DISMISS,
  fileReport,
  getCase,
  readNotices,
  readStatus,
  reverseDecision,
  SUSPEND,
  WARN,
  WITH_PHOTO,
} from './safetyFixtures';

/** A case whose target is matched with a third member. */
async function createCaseWithPeer() {
  const fixture = await createCase({}, WITH_PHOTO);
  const peer = await fixture.server.createMember();
  const matchId = await fixture.server.createMatch(fixture.target, peer);
  return { ...fixture, peer, matchId };
}

async function readMatchState({ server, matchId }) {
  return (await server.readDocument(`matches/${matchId}`)).state;
}

describe('a decision', () => {
  test('is made once when two moderators decide at the same time', async () => {
    const fixture = await createCase();
    const moderator = await createModerator(fixture.server);
    const outcomes = await Promise.allSettled([
      decideCase(fixture, BAN),
      decideCase({ ...fixture, moderator }, DISMISS),
    ]);
    const refusals = outcomes.filter(({ status }) => status === 'rejected');
    expect(refusals).toMatchObject([{ reason: { data: { code: 'caseAlreadyDecided' } } }]);
    const isBanned = outcomes[0].status === 'fulfilled';
    expect(await getCase(fixture)).toMatchObject({
      memberStatus: isBanned ? 'banned' : 'active',
      auditRows: [{ action: isBanned ? 'ban' : 'dismiss' }],
    });
  });

  test('is logged with its moderator and note', async () => {
    const fixture = await createCase();
    await decideCase(fixture, WARN);
    const { items } = await fixture.server.call(fixture.moderator, 'listAuditLog', {
      cursor: null,
    });
    expect(items).toMatchObject([
      { action: 'warn', moderatorEmail: fixture.moderator.email, note: 'Declan was rude to Maya.' },
    ]);
  });

  test('appears in the history of the member’s next case', async () => {
    const fixture = await createCase();
    await decideCase(fixture, WARN);
    const { history } = await getCase({ ...fixture, reportId: await fileReport(fixture) });
    expect(history).toMatchObject([{ id: fixture.reportId, decision: { action: 'warn' } }]);
  });

  test('tells only the reporter about a dismissal', async () => {
    const fixture = await createCase();
    const { server, reporter, target } = fixture;
    await decideCase(fixture, DISMISS);
    expect(await readNotices(server, reporter)).toMatchObject([
      { kind: 'reportReview', isUpheld: false },
    ]);
    expect(await readNotices(server, target)).toEqual([]);
    expect(server.mail.sent).toEqual([]);
  });

  test('is completed by the job when its enforcement was interrupted', async () => {
    const fixture = await createCase();
    const { server, target } = fixture;
    vi.spyOn(server.firestore, 'runTransaction').mockRejectedValueOnce(new Error('Interrupted'));
    await expect(decideCase(fixture, BAN)).rejects.toThrow('Interrupted');
    server.clock.advanceTime(HOUR_MS);
    await server.runJob('resumeEnforcement');
    expect(await readStatus(server, target)).toBe('banned');
  });
});

describe('a warning', () => {
  async function createWarning() {
    const fixture = await createCase();
    await decideCase(fixture, WARN);
    const [notice] = await readNotices(fixture.server, fixture.target);
    return { ...fixture, notice };
  }

  test('gives its reason, and nothing about the reporter or the moderator', async () => {
    const { server, target, notice } = await createWarning();
    expect(notice).toEqual({
      id: notice.id,
      userId: target.id,
      kind: 'warning',
      reason: 'harassment',
      createdAt: server.clock.getTime(),
    });
  });

  test.each([
    { title: 'is deleted when its owner acknowledges it', caller: 'target', expected: 0 },
    { title: 'stays when another member acknowledges it', caller: 'reporter', expected: 1 },
  ])('$title', async ({ caller, expected }) => {
    const fixture = await createWarning();
    await fixture.server.call(fixture[caller], 'acknowledgeNotice', {
      noticeId: fixture.notice.id,
    });
    expect(await readNotices(fixture.server, fixture.target)).toHaveLength(expected);
  });
});

describe('a suspension', () => {
  async function readStatusAfter({ server, target }, durationMs) {
    server.clock.advanceTime(durationMs);
    await server.runJob('liftSuspensions');
    return readStatus(server, target);
  }

  test('hides the member', async () => {
    const fixture = await createCase({}, WITH_PHOTO);
    const viewer = await fixture.server.createMember();
    expect(await readDeckIds(fixture.server, viewer)).toEqual([fixture.target.id]);
    await decideCase(fixture, SUSPEND);
    expect(await readDeckIds(fixture.server, viewer)).toEqual([]);
  });

  test('keeps the member’s matches', async () => {
    const fixture = await createCaseWithPeer();
    await decideCase(fixture, SUSPEND);
    expect(await readMatchState(fixture)).toBe('active');
  });

  test('lifts at its end, and not before', async () => {
    const fixture = await createCase();
    await decideCase(fixture, SUSPEND);
    expect(await readStatusAfter(fixture, 7 * DAY_MS - 1)).toBe('suspended');
    expect(await readStatusAfter(fixture, 1)).toBe('active');
  });

  test('shows the member again when the run that lifted it was interrupted', async () => {
    const fixture = await createCase({}, WITH_PHOTO);
    const { server, target } = fixture;
    await decideCase(fixture, SUSPEND);
    vi.spyOn(server.collections.cards, 'doc').mockImplementationOnce(() => {
      throw new Error('Interrupted');
    });
    await expect(readStatusAfter(fixture, 7 * DAY_MS)).rejects.toThrow(AggregateError);

    await server.runJob('liftSuspensions');

    expect(await readDeckIds(server, await server.createMember())).toContain(target.id);
  });

  test('cannot be acknowledged away', async () => {
    const fixture = await createCase();
    const { server, target } = fixture;
    await decideCase(fixture, SUSPEND);
    const notices = await readNotices(server, target);
    await server.call(target, 'acknowledgeNotice', { noticeId: notices[0].id });
    expect(await readNotices(server, target)).toEqual(notices);
  });

  test('does not replace or lift an earlier ban', async () => {
    const fixture = await createCase();
    await decideCase(fixture, BAN);
    await decideCase({ ...fixture, reportId: await fileReport(fixture) }, SUSPEND);
    expect(await readStatusAfter(fixture, 7 * DAY_MS)).toBe('banned');
  });

  test('must last 1, 7 or 30 days', async () => {
    await expectRefusal(decideCase(await createCase(), { ...SUSPEND, days: 2 }), 'invalidInput');
  });
});

describe('a ban', () => {
  test('refuses the member’s very next request', async () => {
    const fixture = await createCase();
    await decideCase(fixture, BAN);
    await expectRefusal(readDeckIds(fixture.server, fixture.target), 'accountBanned');
  });

  test('ends the member’s matches, and a reversal does not restore them', async () => {
    const fixture = await createCaseWithPeer();
    await decideCase(fixture, BAN);
    await reverseDecision(fixture);
    expect(await readMatchState(fixture)).toBe('unmatched');
  });
});

describe('a reversal', () => {
  test.each([WARN, SUSPEND, BAN])('undoes the action $action', async (verdict) => {
    const fixture = await createCase();
    await decideCase(fixture, verdict);
    await reverseDecision(fixture);
    expect(await readStatus(fixture.server, fixture.target)).toBe('active');
    expect(await readNotices(fixture.server, fixture.target)).toMatchObject([{ kind: 'reversal' }]);
  });

  test('restores the Respectful badge that the sanction revoked', async () => {
    const fixture = await createCase();
    const { server, target } = fixture;
    const earnedLevels = { active: 0, respectful: 2, engaged: 0 };
    await writeMemberHistory(server.context, target.id, 'UTC', { idleDays: 0, earnedLevels });
    const readLevel = async () =>
      (await server.readDocument(`cards/${target.id}`)).earnedLevels.respectful;

    await decideCase(fixture, WARN);
    expect(await readLevel()).toBe(0);
    await reverseDecision(fixture);
    expect(await readLevel()).toBe(2);
  });

  test('is refused for a dismissed case', async () => {
    const fixture = await createCase();
    await decideCase(fixture, DISMISS);
    await expectRefusal(reverseDecision(fixture), 'noSanctionToReverse');
  });
});

describe('the sanction e-mail', () => {
  test('gives the reason, the local end time and the support address', async () => {
    const fixture = await createCase({}, { timeZone: 'Asia/Tokyo' });
    const { server, target } = fixture;
    server.clock.setTime(Date.UTC(2040, 0, 1, 20));
    await decideCase(fixture, SUSPEND);
    const [{ to, body }] = server.mail.sent;
    expect(to).toBe(target.email);
    expect(body).toContain('Reason: Harassment');
    expect(body).toMatch(/until 9 January 2040.+05:00/);
    expect(body).toContain(server.context.settings.supportEmail);
  });

  test('quotes neither the report nor the note', async () => {
    const fixture = await createCase({ text: '<b>He asked where I swim</b>' });
    await decideCase(fixture, BAN);
    expect(fixture.server.mail.sent[0].body).not.toMatch(/swim|Maya/);
  });

  test('is sent once when the decision is replayed', async () => {
    const fixture = await createCase();
    await decideCase(fixture, BAN, { operationId: 'first-decision' });
    await decideCase(fixture, BAN, { operationId: 'first-decision' });
    expect(fixture.server.mail.sent).toHaveLength(1);
  });

  test('is sent by the job when the mail server failed', async () => {
    const fixture = await createCase();
    const { server } = fixture;
    server.mail.failNext('send');
    await decideCase(fixture, BAN);
    server.clock.advanceTime(HOUR_MS);
    await server.runJob('resumeEnforcement');
    expect(server.mail.sent).toMatchObject([{ subject: 'Your Daylit account has been banned' }]);
  });
});

describe('a photo removal', () => {
  function removePhoto({ server, moderator, reportId }, imageId) {
    return server.call(moderator, 'removeCasePhoto', { reportId, imageId, note: 'Not him.' });
  }

  function startPhotoGame({ server, target, matchId }) {
    const photo = { kind: 'freshPhoto', id: target.photoIds[0] };
    return startGame(server, target, matchId, { ...buildGuessStory(photo.id), photo });
  }

  test('takes the photo off the profile and tells its owner', async () => {
    const fixture = await createCase({}, WITH_PHOTO);
    const { server, target } = fixture;
    await removePhoto(fixture, target.photoIds[0]);
    expect((await server.readDocument(`cards/${target.id}`)).photos).toEqual([]);
    expect(await readNotices(server, target)).toMatchObject([{ kind: 'photoRemoval' }]);
  });

  test('leaves the case open, with its copy and a log entry', async () => {
    const fixture = await createCase({}, WITH_PHOTO);
    await removePhoto(fixture, fixture.target.photoIds[0]);
    expect(await getCase(fixture)).toMatchObject({
      summary: { state: 'open' },
      evidence: { images: [{ isRemoved: true }] },
      auditRows: [{ action: 'removePhoto' }],
    });
  });

  test('takes the photo out of games with other matches', async () => {
    const fixture = await createCaseWithPeer();
    const { server, target, peer } = fixture;
    const messageId = await startPhotoGame(fixture);
    await removePhoto(fixture, target.photoIds[0]);
    const images = [{ kind: 'gamePhoto', id: messageId }];
    expect(await server.call(peer, 'renewImageLinks', { images })).toEqual({ images: [] });
  });

  test('prevents the recovery of an expired photo that was reported in a game', async () => {
    const pair = await createPair({ photoAgesInDays: [89] });
    const { server, reporter, target } = pair;
    const [photoId] = target.photoIds;
    const matchId = await server.createMatch(reporter, target);
    const messageId = await startPhotoGame({ ...pair, matchId });
    server.clock.advanceTime(DAY_MS);

    await removePhoto({ ...pair, reportId: await fileReport(pair) }, messageId);

    await expectRefusal(server.call(target, 'recoverPhoto', { photoId }), 'photoNotFound');
  });

  test('is refused for an image that is not in the evidence', async () => {
    const fixture = await createCase({}, { uploadCount: 1 });
    await expectRefusal(removePhoto(fixture, fixture.target.uploadIds[0]), 'casePhotoUnavailable');
  });
});
