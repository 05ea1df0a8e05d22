import { syncMemberIndex } from '@daylit/functions/discovery/syncMemberIndex';
import { addMember, drawPosition, drawProfile } from '../addMember';
import { deliverRequest, sendRequest } from '../sendRequest';
import type { ActionTable } from '../simulation';

export const accountActions: ActionTable = {
  // Without photos: a later `savePhoto` completes the onboarding.
  createAccount: { weight: 0.7, run: (context) => addMember(context, context.random, []) },
  openApp: {
    weight: 8,
    async run({ server, member }) {
      await server.call(member, 'openSession', { timeZone: member.timeZone });
      await server.call(member, 'registerPushToken', { token: member.id });
    },
  },
  editProfile: {
    weight: 4,
    async run({ server, member, random }) {
      await server.collections.users.doc(member.id).update(drawProfile(random));
      // No trigger fires on a test server.
      await syncMemberIndex(server.context, member.id);
    },
  },
  setLocation: {
    weight: 4,
    async run(context) {
      const location = { source: 'device' as const, ...drawPosition(context.random) };
      await sendRequest(context, 'setLocation', { location });
    },
  },
  replayEarlierRequest: {
    weight: 8,
    isEligible: (member) => member.replayableRequests.length > 0,
    async run({ server, member, random }) {
      await deliverRequest(server.context, member.id, random.drawItem(member.replayableRequests));
    },
  },
  deleteAccount: {
    weight: 0.7,
    isEligible: (member) => member.gamesByPeerId.size > 0,
    async run(context) {
      await sendRequest(context, 'deleteAccount', {});
      context.member.isDeleted = true;
    },
  },
};
