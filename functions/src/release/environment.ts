import { z } from 'zod';
import type { ServerSettings } from '../ports';

const MIN_HASH_KEY_LENGTH = 32;
const PASSKEY_ORIGIN_PATTERN = /^(https:\/\/[^/\s]+|android:apk-key-hash:[\w-]{43})$/;

const text = z.string().trim();

const environmentSchema = z.object({
  HASH_KEY: text.min(MIN_HASH_KEY_LENGTH),
  SMTP_URL: text.pipe(z.url({ protocol: /^smtps?$/ })),
  MAIL_FROM: text.includes('@'),
  SUPPORT_EMAIL: text.pipe(z.email()),
  PASSKEY_RELYING_PARTY_ID: text.pipe(z.hostname()),
  PASSKEY_ORIGINS: text
    .transform((origins) => origins.split(','))
    .pipe(z.array(text.regex(PASSKEY_ORIGIN_PATTERN))),
});

/** The error names each invalid variable, never its value. */
export function parseEnvironment(environment: NodeJS.ProcessEnv) {
  const { data, error } = environmentSchema.safeParse(environment);
  if (error) throw new Error(`Invalid params or secrets:\n${z.prettifyError(error)}`);
  const settings: ServerSettings = {
    hashKey: data.HASH_KEY,
    supportEmail: data.SUPPORT_EMAIL,
    passkeyRelyingPartyId: data.PASSKEY_RELYING_PARTY_ID,
    passkeyOrigins: data.PASSKEY_ORIGINS,
  };
  return { smtpUrl: data.SMTP_URL, mailFrom: data.MAIL_FROM, settings };
}
