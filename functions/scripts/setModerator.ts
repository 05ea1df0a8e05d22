import { createScriptContext } from './createScriptContext';
import { runScript } from './runScript';

runScript(async () => {
  const [projectId, action, email] = process.argv.slice(2);
  if (!projectId || !email || (action !== 'grant' && action !== 'revoke')) {
    throw new Error('Usage: npm run moderator -- <project id> grant|revoke <e-mail>');
  }
  const { auth, collections, ports } = createScriptContext(projectId);
  const account = await auth.getUserByEmail(email.trim().toLowerCase());
  const roleRef = collections.roles.doc(account.uid);

  if (action === 'revoke') {
    await roleRef.delete();
    return `${email} is not a moderator of ${projectId}`;
  }
  if (!account.emailVerified) throw new Error(`The account's e-mail ${email} is not verified`);
  await roleRef.set({ userId: account.uid, role: 'moderator', grantedAt: ports.clock.getTime() });
  return `${email} is a moderator of ${projectId}`;
});
