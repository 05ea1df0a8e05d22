import type { RateLimit } from '@daylit/domain/contract/operation';
import {
  CODE_DESTINATION_LIMITS,
  CODE_SENDER_LIMITS,
  SIGN_IN_LIMITS,
} from '@daylit/domain/limits/signIn';
import { Refusal } from '@daylit/domain/refusal';
import { getLongestWindowMs, getRetryDelayMs } from '@daylit/domain/slidingWindows';
import * as logger from 'firebase-functions/logger';
import { randomInt } from 'node:crypto';
import { getCollection } from '../core/collections';
import type { RequestContext, ServerContext } from '../core/context';
import { readDocuments } from '../core/documents';
import { createKeyedHash } from '../core/keyedHash';
import {
  commitOptimistically,
  updateIfUnchanged,
  writeIfUnchanged,
} from '../core/optimisticCommit';

const { codeLength, codeLifetimeMs, maxCodeAttempts } = SIGN_IN_LIMITS;

interface SendLog {
  sentTimes: number[];
  deleteAt: Date;
}

interface IssuedCode {
  codeHash: string;
  expiresAt: number;
  remainingAttempts: number;
  issueOperationId: string;
  redeemOperationId: string | null;
}

/** One per destination. A new code replaces the previous one. */
interface CodeRecord extends SendLog {
  issuedCode: IssuedCode | null;
}

/** `destination` is a normalized e-mail address or an E.164 phone number. */
export function getCodeRecordRef(context: ServerContext, destination: string) {
  const recordId = createKeyedHash(context, `codeDestination:${destination}`);
  return getCollection<CodeRecord>(context.firestore, 'signInCodes').doc(recordId);
}

function getSenderLogRef(context: RequestContext) {
  const logId = createKeyedHash(context, `codeSender:${context.ipAddress}`);
  return getCollection<SendLog>(context.firestore, 'signInSenders').doc(logId);
}

function hashCode(context: ServerContext, destination: string, code: string): string {
  return createKeyedHash(context, `code:${destination}:${code}`);
}

function appendSend(log: SendLog | undefined, limits: readonly RateLimit[], now: number): SendLog {
  const retentionMs = getLongestWindowMs(limits);
  const recentTimes = log?.sentTimes.filter((time) => time > now - retentionMs) ?? [];
  return { sentTimes: [...recentTimes, now], deleteAt: new Date(now + retentionMs) };
}

function findCodeRefusal(issuedCode: IssuedCode, isCorrect: boolean, now: number) {
  if (now >= issuedCode.expiresAt) return 'codeExpired';
  // `codeUsed` reveals that the destination has an account, so it needs the correct code.
  if (issuedCode.redeemOperationId !== null) return isCorrect ? 'codeUsed' : 'codeExpired';
  return issuedCode.remainingAttempts === 0 ? 'codeLocked' : null;
}

function assertBelowSendLimits(
  record: CodeRecord | undefined,
  senderLog: SendLog | undefined,
  now: number,
): void {
  const senderDelayMs = getRetryDelayMs(senderLog?.sentTimes ?? [], CODE_SENDER_LIMITS, now);
  if (senderDelayMs > 0) throw new Refusal('rateLimited', { retryAfterMs: senderDelayMs });

  const retryAfterMs = getRetryDelayMs(record?.sentTimes ?? [], CODE_DESTINATION_LIMITS, now);
  if (retryAfterMs > 0) throw new Refusal('codeSentRecently', { retryAfterMs });
}

/** Never looks up an account, so neither the reply nor its timing reveals whether one exists. */
export async function issueCode(
  context: RequestContext,
  destination: string,
  deliverCode: (code: string) => Promise<void>,
) {
  const { now, operationId } = context;
  const code = String(randomInt(10 ** codeLength)).padStart(codeLength, '0');

  const { sentTimes, previousCode, isReplay } = await commitOptimistically(
    context,
    async (batch) => {
      const [snapshot, senderSnapshot] = await readDocuments(context, [
        getCodeRecordRef(context, destination),
        getSenderLogRef(context),
      ]);
      const record = snapshot.data();
      if (record?.issuedCode?.issueOperationId === operationId) {
        return { sentTimes: record.sentTimes, previousCode: null, isReplay: true };
      }
      assertBelowSendLimits(record, senderSnapshot.data(), now);

      const sendLog = appendSend(record, CODE_DESTINATION_LIMITS, now);
      writeIfUnchanged(
        batch,
        senderSnapshot,
        appendSend(senderSnapshot.data(), CODE_SENDER_LIMITS, now),
      );
      writeIfUnchanged(batch, snapshot, {
        ...sendLog,
        issuedCode: {
          codeHash: hashCode(context, destination, code),
          expiresAt: now + codeLifetimeMs,
          remainingAttempts: maxCodeAttempts,
          issueOperationId: operationId,
          redeemOperationId: null,
        },
      });
      return {
        sentTimes: sendLog.sentTimes,
        previousCode: record?.issuedCode ?? null,
        isReplay: false,
      };
    },
  );

  try {
    if (!isReplay) await deliverCode(code);
  } catch (error) {
    logger.error(`${context.operation} could not deliver a sign-in code`, error);
    await rollBackIssue(context, destination, previousCode);
    throw new Refusal('codeNotSent');
  }
  return { resendAfterMs: getRetryDelayMs(sentTimes, CODE_DESTINATION_LIMITS, now) };
}

/** An undelivered code counts against its sender, but not against its destination. */
function rollBackIssue(
  context: RequestContext,
  destination: string,
  previousCode: IssuedCode | null,
) {
  return commitOptimistically(context, async (batch) => {
    const snapshot = await getCodeRecordRef(context, destination).get();
    const record = snapshot.data();
    if (record?.issuedCode?.issueOperationId !== context.operationId) return;
    // Rolling back a code that was already guessed at would make those attempts free.
    if (record.issuedCode.remainingAttempts < maxCodeAttempts) return;
    updateIfUnchanged(batch, snapshot, {
      sentTimes: record.sentTimes.slice(0, -1),
      issuedCode: previousCode,
    });
  });
}

/**
 * Resolves only for the right code. Each attempt is committed before its outcome is revealed, so
 * simultaneous guesses cannot exceed `maxCodeAttempts`.
 */
export async function redeemCode(
  context: RequestContext,
  destination: string,
  code: string,
): Promise<void> {
  const refusal = await commitOptimistically(context, async (batch) => {
    const snapshot = await getCodeRecordRef(context, destination).get();
    const issuedCode = snapshot.data()?.issuedCode;
    if (!issuedCode) return new Refusal('codeExpired');

    const isCorrect = issuedCode.codeHash === hashCode(context, destination, code);
    const isReplay = isCorrect && issuedCode.redeemOperationId === context.operationId;
    const refusalCode = findCodeRefusal(issuedCode, isCorrect, context.now);
    if (refusalCode === 'codeUsed' && isReplay) return null;
    if (refusalCode) return new Refusal(refusalCode);

    const remainingAttempts = issuedCode.remainingAttempts - 1;
    const redeemOperationId = isCorrect ? context.operationId : null;
    updateIfUnchanged(batch, snapshot, {
      issuedCode: { ...issuedCode, remainingAttempts, redeemOperationId },
    });
    if (isCorrect) return null;
    return new Refusal(remainingAttempts > 0 ? 'codeIncorrect' : 'codeLocked', {
      remainingAttempts,
    });
  });
  if (refusal) throw refusal;
}
