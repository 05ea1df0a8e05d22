import { once } from 'es-toolkit';
import type { Mail } from '../ports';

/** Nodemailer's defaults exceed a callable's timeout, which would skip the caller's error handling. */
const DEFAULT_TIMEOUT_MS = 10_000;

/** `url` has the form `smtps://user:password@host:465`. `timeoutMs` applies to each SMTP step. */
export function createSmtpMail(url: string, from: string, timeoutMs = DEFAULT_TIMEOUT_MS): Mail {
  const options = {
    url,
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  };
  // Imported on first use, because most requests send no mail.
  const getTransport = once(async () => (await import('nodemailer')).createTransport(options));
  return {
    async send(to, subject, body) {
      const transport = await getTransport();
      await transport.sendMail({ from, to, subject, text: body });
    },
  };
}
