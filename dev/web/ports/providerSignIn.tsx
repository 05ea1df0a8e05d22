import type { AppleSignIn, GoogleSignIn } from '../../../src/services/ports';
import { AccountChooser } from './AccountChooser';
import { showSystemOverlay } from './systemOverlay';

/** The Auth emulator accepts an ID token's claims as plain JSON in place of a signed JWT. */
function createIdToken(providerName: string, email: string): string {
  return JSON.stringify({ sub: `${providerName}:${email}`, email, email_verified: true });
}

function requestIdToken(providerName: string): Promise<string | null> {
  return new Promise((resolve) => {
    const removeChooser = showSystemOverlay(
      <AccountChooser
        providerName={providerName}
        onChoose={(email) => {
          removeChooser();
          resolve(email === null ? null : createIdToken(providerName, email));
        }}
      />,
    );
  });
}

export const googleSignIn: GoogleSignIn = {
  async requestCredential() {
    const idToken = await requestIdToken('Google');
    return idToken === null ? null : { idToken };
  },
};

export const appleSignIn: AppleSignIn = {
  async requestCredential() {
    const idToken = await requestIdToken('Apple');
    if (idToken === null) return null;
    return { idToken, rawNonce: crypto.randomUUID(), authorizationCode: crypto.randomUUID() };
  },
  // The Auth emulator has no revocation endpoint, and a test account has no Apple token.
  revokeToken: () => Promise.resolve(),
};
