import type { ServerContext } from '../core/context';
import { readQuery } from '../core/documents';
import { toBlockedMember } from './blocks';
import { getReports, getUpheldReports } from './collections';

/** Of reports about the member it gives only the sanctions, because the rest reveals a reporter. */
export async function exportSafetyData(context: ServerContext, userId: string) {
  const [blocks, filedReports, upheldReports] = await Promise.all([
    readQuery(context.collections.blocks.where('blockerId', '==', userId)),
    readQuery(getReports(context).where('reporterId', '==', userId)),
    readQuery(getUpheldReports(context, userId)),
  ]);
  return {
    blockedMembers: blocks.map(toBlockedMember),
    reports: filedReports.flatMap((report) => report.statements),
    sanctions: upheldReports.map(({ decision, decidedAt }) => ({ ...decision, decidedAt })),
  };
}
