import { getBubbles, sendText } from '../support/browser/chat';
import { expectTopCard, pressDeckButton } from '../support/browser/deck';
import { expect, test } from '../support/browser/fixtures';
import {
  completeOnboarding,
  createEmailAddress,
  enterCode,
  pressButton,
  requestEmailCode,
} from '../support/browser/signUp';

test('takes two new people from sign-up to a conversation', async ({ server, openPhone }) => {
  test.slow();
  async function signUpMember(name: string) {
    const email = createEmailAddress();
    const page = await openPhone(null, { device: { portraitSeed: email } });
    await requestEmailCode(page, email);
    await enterCode(page, await server.waitForSignInCode(email));
    await completeOnboarding(page, name);
    return page;
  }

  const mayaPage = await signUpMember('Maya');
  const inesPage = await signUpMember('Inês');

  await expectTopCard(inesPage, 'Maya');
  await pressDeckButton(inesPage, 'Like');
  await mayaPage.reload();
  await expectTopCard(mayaPage, 'Inês');
  await pressDeckButton(mayaPage, 'Like');

  await pressButton(mayaPage, 'Send message');
  await pressButton(inesPage, 'Send message');
  await sendText(mayaPage, 'Best walk this year?');
  await expect(getBubbles(inesPage)).toContainText(['Best walk this year?']);
  await sendText(inesPage, 'Sintra, in the rain.');
  await expect(getBubbles(mayaPage)).toContainText([
    'Sintra, in the rain.',
    'Best walk this year?',
  ]);
});
