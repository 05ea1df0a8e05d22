import type { RateLimit } from '@daylit/domain/contract/operation';
import { OPERATIONS } from '@daylit/domain/contract/operations';
import { BILLING_LIMITS } from '@daylit/domain/limits/billing';
import { CHAT_LIMITS, GAME_LIMITS } from '@daylit/domain/limits/chat';
import { DISCOVERY_LIMITS } from '@daylit/domain/limits/discovery';
import { PHOTO_LIMITS } from '@daylit/domain/limits/photos';
import { PROFILE_LIMITS } from '@daylit/domain/limits/profile';
import { MAX_PUSH_DEVICES, MAX_REQUEST_BYTES } from '@daylit/domain/limits/requests';
import { SAFETY_LIMITS } from '@daylit/domain/limits/safety';
import {
  CODE_DESTINATION_LIMITS,
  CODE_SENDER_LIMITS,
  SIGN_IN_LIMITS,
} from '@daylit/domain/limits/signIn';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@daylit/domain/time';
import { mapValues } from 'es-toolkit';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

const KIB = 1024;
const MIB = KIB * KIB;
const WINDOW_NAMES = { [MINUTE_MS]: 'a minute', [HOUR_MS]: 'an hour', [DAY_MS]: 'a day' };

const formatCount = (count: number) => count.toLocaleString('en');
const formatLength = (length: number) => `${formatCount(length)} characters`;
const formatSize = (bytes: number) => (bytes < MIB ? `${bytes / KIB} KiB` : `${bytes / MIB} MiB`);

function formatRates(...limits: RateLimit[]) {
  return limits
    .map(({ maxCalls, windowMs }) => `${formatCount(maxCalls)} ${WINDOW_NAMES[windowMs]}`)
    .join(', ');
}

/** The rows of the table under `heading`, keyed by their first cell. */
function readTable(heading: string): Record<string, string[]> {
  const sections = readFileSync('docs/limits.md', 'utf8').replaceAll('`', '').split('\n## ');
  const [, , ...lines] = sections.find((section) => section.startsWith(heading)).match(/^\|.*/gm);
  const rows = lines.map((line) => line.split(/\s*\|\s*/).slice(1, -1));
  return Object.fromEntries(rows.map(([key, ...cells]) => [key, cells]));
}

test('docs/limits.md lists every operation as the contract defines it', () => {
  expect(readTable('Operations')).toEqual(
    mapValues(OPERATIONS, ({ router, access, rateLimit }) => [
      router,
      access,
      formatRates(rateLimit),
      formatSize(MAX_REQUEST_BYTES[router]),
    ]),
  );
});

test('docs/limits.md gives the content limits that the domain defines', () => {
  expect(mapValues(readTable('Content'), ([limit]) => limit)).toEqual({
    'Messages from a member': formatRates({
      maxCalls: CHAT_LIMITS.maxMessagesPerWindow,
      windowMs: CHAT_LIMITS.messageWindowMs,
    }),
    'Message text': formatLength(CHAT_LIMITS.maxMessageLength),
    'Game statement or caption': formatLength(GAME_LIMITS.maxStatementLength),
    'Codes to an address or number': formatRates(...CODE_DESTINATION_LIMITS),
    'Codes requested from an IP address': formatRates(...CODE_SENDER_LIMITS),
    'Attempts at a code': formatCount(SIGN_IN_LIMITS.maxCodeAttempts),
    'Lifetime of a code': `${SIGN_IN_LIMITS.codeLifetimeMs / MINUTE_MS} minutes`,
    'Reports from a member': `${SAFETY_LIMITS.maxReportsPerDay} a day`,
    'Reports in an open case': formatCount(SAFETY_LIMITS.maxStatementsPerCase),
    'Report text': formatLength(SAFETY_LIMITS.maxReportTextLength),
    'Moderator note': formatLength(SAFETY_LIMITS.maxModeratorNoteLength),
    Name: formatLength(PROFILE_LIMITS.maxNameLength),
    Bio: formatLength(PROFILE_LIMITS.maxBioLength),
    'Image file': formatSize(PHOTO_LIMITS.maxFileBytes),
    'Image resolution': `${PHOTO_LIMITS.maxPixels / 1e6} megapixels`,
    'Live fresh photos': formatCount(PHOTO_LIMITS.maxFreshPhotos),
    Uploads: formatCount(PHOTO_LIMITS.maxUploads),
    Passkeys: formatCount(SIGN_IN_LIMITS.maxPasskeys),
    'Push devices': formatCount(MAX_PUSH_DEVICES),
    'Signed store event': formatLength(BILLING_LIMITS.maxSignedPayloadLength),
    'Excluded ids in getDeck': formatCount(DISCOVERY_LIMITS.maxExcludedIds),
    'Matches in getMatchPeers': formatCount(CHAT_LIMITS.maxPeersPerRequest),
    'Images in renewImageLinks': formatCount(PHOTO_LIMITS.maxLinksPerRequest),
  });
});
