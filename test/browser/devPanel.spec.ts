import { expect, test } from '../support/browser/fixtures';

test('the dev panel shows delivered mail beside a phone-sized app', async ({
  server,
  openDesktop,
}) => {
  const { email } = await server.createAccount();
  await server.context.ports.mail.send(email, 'Your code', 'Enter 204816 to sign in.');

  const page = await openDesktop('workbench');

  const message = page
    .getByRole('region', { name: 'Inbox' })
    .getByRole('listitem')
    .filter({ hasText: email });
  await expect(message.getByRole('button', { name: 'Copy 204816' })).toBeVisible();
  await expect(page.frameLocator('iframe').locator('#root > *').first()).toHaveCSS(
    'width',
    '390px',
  );
});
