import type { Verdict } from '@daylit/domain/contract/moderation';
import { getMatchId } from '@daylit/domain/model/matching';
import { REPORT_REASONS } from '@daylit/domain/model/safety';
import { readQuery } from '@daylit/functions/core/documents';
import { getReports } from '@daylit/functions/safety/collections';
import { minBy } from 'es-toolkit';
import { sendRequest } from '../sendRequest';
import {
  listOtherMembers,
  type Action,
  type ActionContext,
  type ActionTable,
  type SimulatedMember,
} from '../simulation';

const NOTE = 'Reviewed the evidence.';

/** Half of the targets are matches, when the member has any. */
function drawTarget(context: ActionContext) {
  const others = listOtherMembers(context);
  const peers = others.filter(({ id }) => context.member.gamesByPeerId.has(id));
  const { drawItem, drawFraction } = context.random;
  return drawItem(peers.length > 0 && drawFraction() < 0.5 ? peers : others);
}

function recordBlock({ member, matchVetoes, now }: ActionContext, target: SimulatedMember) {
  member.blockedIds.add(target.id);
  member.gamesByPeerId.delete(target.id);
  matchVetoes.push({ subjectId: getMatchId(member.id, target.id), time: now });
}

export async function blockMember(context: ActionContext, target: SimulatedMember) {
  await sendRequest(context, 'blockMember', { userId: target.id, name: 'Robin' });
  recordBlock(context, target);
}

/** The action's member is the reported one, so that a sanction never races their own spending. */
function createCaseAction(
  weight: number,
  handleCase: (context: ActionContext, reportId: string) => Promise<'skipped' | void>,
): Action {
  return {
    weight,
    isEligible: (member) => member.hasOpenCase,
    prerequisite: 'reportMember',
    async run(context) {
      const { server, member } = context;
      const reports = await readQuery(
        getReports(server.context)
          .where('reportedId', '==', member.id)
          .where('state', '==', 'open'),
      );
      const oldestReport = minBy(reports, (report) => report.createdAt);
      member.hasOpenCase = oldestReport !== undefined;
      return oldestReport ? handleCase(context, oldestReport.id) : 'skipped';
    },
  };
}

function createDecisionAction(weight: number, verdict: Verdict): Action {
  return createCaseAction(weight, async (context, reportId) => {
    const { member, moderatorId, matchVetoes, now } = context;
    await sendRequest(context, 'decideCase', { reportId, verdict, note: NOTE }, moderatorId);
    if (verdict.action === 'dismiss') return;
    member.upheldReportIds.push(reportId);
    if (verdict.action !== 'warn') matchVetoes.push({ subjectId: member.id, time: now });
  });
}

export const safetyActions: ActionTable = {
  blockMember: { weight: 3, run: (context) => blockMember(context, drawTarget(context)) },
  unblockMember: {
    weight: 4,
    isEligible: (member) => member.blockedIds.size > 0,
    async run(context) {
      const userId = context.random.drawItem([...context.member.blockedIds]);
      await sendRequest(context, 'unblockMember', { userId });
      context.member.blockedIds.delete(userId);
    },
  },
  reportMember: {
    weight: 7,
    async run(context) {
      const target = drawTarget(context);
      const reason = context.random.drawItem(REPORT_REASONS);
      await sendRequest(context, 'reportMember', {
        userId: target.id,
        name: 'Robin',
        reason,
        text: '',
      });
      recordBlock(context, target);
      target.hasOpenCase = true;
    },
  },
  removeCasePhoto: createCaseAction(1, async (context, reportId) => {
    const { moderatorId, random } = context;
    const { evidence } = await sendRequest(context, 'getCase', { reportId }, moderatorId);
    if (!evidence?.images.length) return 'skipped';
    const imageId = random.drawItem(evidence.images).id;
    await sendRequest(context, 'removeCasePhoto', { reportId, imageId, note: NOTE }, moderatorId);
  }),
  dismissCase: createDecisionAction(1.5, { action: 'dismiss' }),
  warnMember: createDecisionAction(1, { action: 'warn', reason: 'harassment' }),
  suspendMember: createDecisionAction(1, { action: 'suspend', reason: 'scam', days: 7 }),
  banMember: createDecisionAction(0.5, { action: 'ban', reason: 'threats' }),
  reverseDecision: {
    weight: 1,
    isEligible: (member) => member.upheldReportIds.length > 0,
    async run(context) {
      const reportId = context.member.upheldReportIds.pop();
      await sendRequest(context, 'reverseDecision', { reportId, note: NOTE }, context.moderatorId);
    },
  },
};
