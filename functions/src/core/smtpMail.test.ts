import { once } from 'node:events';
import { createServer } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { createSmtpMail } from './smtpMail';

test('rejects when the SMTP server accepts the connection and never replies', async () => {
  const silentServer = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => void silentServer.close());
  await once(silentServer, 'listening');
  const url = `smtp://127.0.0.1:${silentServer.address().port}`;
  const mail = createSmtpMail(url, 'sender@example.test', 50);

  await expect(mail.send('maya@example.test', 'Subject', 'Body')).rejects.toMatchObject({
    code: 'ETIMEDOUT',
  });
}, 20_000);
