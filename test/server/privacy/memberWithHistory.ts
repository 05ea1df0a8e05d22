import { writeMemberHistory } from '../../../dev/seed/memberHistory';
import { buildGuessStory, startGame, storeConversation } from '../../support/chatFixtures';
import { createModerator } from '../../support/createModerator';
import { createAuthenticator } from '../../support/createAuthenticator';
import { createBillingServer, FIVE_BOOSTS_ID } from '../billing/billingFixtures';
import { storeReadMarkers } from '../chat/storeReadMarkers';
import { createMembers, sendSwipe } from '../discovery/discoveryHelpers';
import { decideCase, fileReport, WARN } from '../safety/safetyFixtures';

/** A member who has used every feature that stores something. */
export async function createMemberWithHistory() {
  const server = createBillingServer();
  const member = await server.createMember({
    name: 'Zenobia',
    bio: 'Collects typewriters',
    uploadCount: 1,
  });
  const [peer, passer, liked, reporter, reported] = await createMembers(server, 5);
  const earnedLevels = { active: 1, respectful: 1, engaged: 1 };
  await writeMemberHistory(server.context, member.id, 'UTC', { idleDays: 0, earnedLevels });

  const { options } = await server.call(member, 'startPasskeyRegistration');
  await server.call(
    member,
    'finishPasskeyRegistration',
    createAuthenticator(server.context.settings).createCredential(options),
  );
  await server.call(null, 'requestEmailCode', { email: member.email });
  await server.call(member, 'registerPushToken', { token: 'phone' });
  await server.purchaseProduct(member);
  await server.purchaseProduct(member, FIVE_BOOSTS_ID);
  await server.call(member, 'startBoost');

  const matchId = await server.createMatch(member, peer);
  await storeConversation(server, matchId, [
    [member, 'Own message'],
    [peer, 'Peer message'],
  ]);
  await server.firestore.doc(`messageCounters/${member.id}`).set({ messageCount: 1 });
  await storeReadMarkers(server, member, peer);
  await server.call(member, 'issueCaptureTicket');
  await startGame(server, member, matchId, buildGuessStory(member.uploadIds[0]));
  await sendSwipe(server, member, liked, 'super');
  await server.grantPlus(passer);
  await sendSwipe(server, passer, member, 'like');
  await server.call(passer, 'rewindSwipe');
  await sendSwipe(server, passer, member, 'pass');

  const reportId = await fileReport(
    { server, reporter, target: member },
    { text: 'Zenobia was rude.' },
  );
  await decideCase({ server, moderator: await createModerator(server), reportId }, WARN);
  await fileReport({ server, reporter: member, target: reported });
  await server.runJob('compactIndexPages');
  return { server, member, peer, passer, reporter, matchId };
}
