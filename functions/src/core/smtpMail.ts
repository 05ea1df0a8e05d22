import { once } from 'es-toolkit';
import type { Mail } from '../ports';

/** `smtpUrl` has the form `smtps://user:password@host:465`. */
export function createSmtpMail(smtpUrl: string, from: string): Mail {
  // Imported on first use, because most requests send no mail.
  const getTransport = once(async () => (await import('nodemailer')).createTransport(smtpUrl));
  return {
    async send(to, subject, body) {
      const transport = await getTransport();
      await transport.sendMail({ from, to, subject, text: body });
    },
  };
}
