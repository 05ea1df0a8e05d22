import type { Passkeys, WebAuthnJson } from '../../../src/services/ports';

async function serializeCredential(request: Promise<Credential | null>) {
  try {
    const credential = await request;
    if (!(credential instanceof PublicKeyCredential)) return null;
    return credential.toJSON() as unknown as WebAuthnJson;
  } catch (error) {
    // WebAuthn reports a cancelled prompt as NotAllowedError.
    if (error instanceof DOMException && error.name === 'NotAllowedError') return null;
    throw error;
  }
}

export const passkeys: Passkeys = {
  createCredential(options) {
    const publicKey = PublicKeyCredential.parseCreationOptionsFromJSON(
      options as unknown as PublicKeyCredentialCreationOptionsJSON,
    );
    return serializeCredential(navigator.credentials.create({ publicKey }));
  },

  getAssertion(options) {
    const publicKey = PublicKeyCredential.parseRequestOptionsFromJSON(
      options as unknown as PublicKeyCredentialRequestOptionsJSON,
    );
    return serializeCredential(navigator.credentials.get({ publicKey }));
  },
};
