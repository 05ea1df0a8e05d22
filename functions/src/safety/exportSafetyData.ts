import type { ServerContext } from '../core/context';
import { readQuery } from '../core/documents';
import { readBlockedMembers } from './blocks';
import { getReports, getUpheldReports } from './collections';

/** Of reports about the member it gives only the sanctions, because the rest reveals a reporter. */
export async function exportSafetyData(context: ServerContext, userId: string) {
  const [blockedMembers, filedReports, upheldReports] = await Promise.all([
    readBlockedMembers(context, userId),
    readQuery(getReports(context).where('reporterId', '==', userId)),
    readQuery(getUpheldReports(context, userId)),
  ]);
  return {
    blockedMembers,
    reports: filedReports.flatMap((report) => report.statements),
    sanctions: upheldReports.map(({ decision, decidedAt }) => ({ ...decision, decidedAt })),
  };
}
