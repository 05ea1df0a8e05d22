import type { AuditEntry, Evidence, Notice, Report } from '@daylit/domain/model/safety';
import { FieldValue, type WriteBatch } from 'firebase-admin/firestore';
import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';

/** `deletedMembers/{token}` */
interface DeletedMember {
  signInHashes: string[];
  /** The `reportedId` of this person's reports: the token, or the account that they rejoined with. */
  subjectId: string;
  deletedAt: number;
  /** Null while the member is banned. */
  deleteAt: Date | null;
}

export function getReports({ firestore }: ServerContext) {
  return getCollection<Report>(firestore, 'reports');
}

export function getUpheldReports(context: ServerContext, userId: string) {
  return getReports(context).where('reportedId', '==', userId).where('state', '==', 'actioned');
}

export function getReportEvidence({ firestore }: ServerContext) {
  return getCollection<Evidence>(firestore, 'reportEvidence');
}

/** By user id: the times of the member's latest reports, ascending. */
export function getReportQuotas({ firestore }: ServerContext) {
  return getCollection<{ filingTimes: number[] }>(firestore, 'reportQuotas');
}

export function getNotices({ firestore }: ServerContext) {
  return getCollection<Notice>(firestore, 'notices');
}

export function getAuditLog({ firestore }: ServerContext) {
  return getCollection<AuditEntry>(firestore, 'auditLog');
}

export function getDeletedMembers({ firestore }: ServerContext) {
  return getCollection<DeletedMember>(firestore, 'deletedMembers');
}

/** Makes every open console reload. Moderators cannot listen to `reports` itself. */
export function signalCaseChange({ firestore }: ServerContext, batch: WriteBatch): void {
  const signals = getCollection<{ revision: number }>(firestore, 'moderationSignals');
  batch.set(signals.doc('cases'), { revision: FieldValue.increment(1) }, { merge: true });
}
