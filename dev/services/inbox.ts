import { randomUUID } from 'node:crypto';
import type { Server } from 'node:net';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import type { DevApi, InboxMessage } from './devApi';

interface Inbox {
  handlers: Pick<DevApi, 'listInboxMessages' | 'sendSms'>;
  smtpServer: Server;
}

/** Collects mail received over SMTP and text messages in memory. */
export function createInbox(): Inbox {
  const messages: InboxMessage[] = [];

  function addMessage(message: Omit<InboxMessage, 'id' | 'receivedAt'>) {
    messages.push({ ...message, id: randomUUID(), receivedAt: Date.now() });
  }

  async function receiveMail(stream: Readable, recipients: { address: string }[]) {
    const { subject = '', text = '' } = await PostalMime.parse(await buffer(stream));
    for (const { address } of recipients) {
      addMessage({ channel: 'mail', to: address, subject, body: text.trimEnd() });
    }
  }

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      receiveMail(stream, session.envelope.rcptTo).then(() => callback(), callback);
    },
  });
  smtp.on('error', (error) => console.error(`SMTP inbox: ${error.message}`));

  return {
    smtpServer: smtp.server,
    handlers: {
      listInboxMessages: () => messages,
      sendSms: (to, body) => addMessage({ channel: 'sms', to, subject: '', body }),
    },
  };
}
