import { initializeApp } from 'firebase-admin/app';
import { setGlobalOptions } from 'firebase-functions/options';
import { defineSecret, defineString } from 'firebase-functions/params';
import { createServerContext } from './core/context';
import { createSmtpMail } from './core/smtpMail';
import { createDeploymentPorts, DEPLOYMENT_SECRETS } from './release/deploymentPorts';
import { parseEnvironment } from './release/environment';
import { createServer } from './server';

setGlobalOptions({
  region: defineString('REGION'),
  // Every function loads the whole bundle, which leaves little of the default 256 MiB.
  memory: '512MiB',
  secrets: [defineSecret('HASH_KEY'), defineSecret('SMTP_URL'), ...DEPLOYMENT_SECRETS],
});

// Declared as params, so that `firebase deploy` prompts for any that functions/.env lacks.
defineString('MAIL_FROM');
defineString('SUPPORT_EMAIL');
defineString('PASSKEY_RELYING_PARTY_ID');
defineString('PASSKEY_ORIGINS');

export = createServer(() => {
  const { smtpUrl, mailFrom, settings } = parseEnvironment(process.env);
  const ports = {
    clock: { getTime: Date.now },
    mail: createSmtpMail(smtpUrl, mailFrom),
    ...createDeploymentPorts(),
  };
  return createServerContext(initializeApp(), ports, settings);
});
