import type { ServerSettings } from '@daylit/functions/ports';
import { isoCBOR } from '@simplewebauthn/server/helpers';
import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';

type CeremonyOptions = { challenge: string };

const USER_PRESENT_AND_VERIFIED = 0x05;
const HAS_CREDENTIAL_DATA = 0x40;

const hashBytes = (data: string | Buffer) => createHash('sha256').update(data).digest();
const encodeBytes = (bytes: Uint8Array) => Buffer.from(bytes).toString('base64url');

/** A software ES256 authenticator. Its signature count stays 0, like that of a synced passkey. */
export function createAuthenticator(settings: ServerSettings, credentialId = randomBytes(16)) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const identity = {
    id: encodeBytes(credentialId),
    rawId: encodeBytes(credentialId),
    type: 'public-key',
  };

  const createClientData = (type: string, challenge: string, origin = settings.passkeyOrigins[0]) =>
    Buffer.from(JSON.stringify({ type, challenge, origin }));
  const createAuthenticatorData = (flags: number) =>
    Buffer.concat([hashBytes(settings.passkeyRelyingPartyId), Buffer.from([flags, 0, 0, 0, 0])]);

  function createCredential({ challenge }: CeremonyOptions) {
    const { x = '', y = '' } = publicKey.export({ format: 'jwk' });
    const coseKey = new Map<number, number | Uint8Array>([
      [1, 2],
      [3, -7],
      [-1, 1],
      [-2, Buffer.from(x, 'base64url')],
      [-3, Buffer.from(y, 'base64url')],
    ]);
    const authData = Buffer.concat([
      createAuthenticatorData(USER_PRESENT_AND_VERIFIED | HAS_CREDENTIAL_DATA),
      Buffer.alloc(16),
      Buffer.from([0, credentialId.length]),
      credentialId,
      isoCBOR.encode(coseKey),
    ]);
    const attestation = new Map(
      Object.entries({ fmt: 'none', attStmt: new Map<string, never>(), authData }),
    );
    const response = {
      clientDataJSON: encodeBytes(createClientData('webauthn.create', challenge)),
      attestationObject: encodeBytes(isoCBOR.encode(attestation)),
    };
    return { challenge, credential: { ...identity, response } };
  }

  function createAssertion({ challenge }: CeremonyOptions, origin?: string) {
    const clientData = createClientData('webauthn.get', challenge, origin);
    const authenticatorData = createAuthenticatorData(USER_PRESENT_AND_VERIFIED);
    const signature = sign(
      'sha256',
      Buffer.concat([authenticatorData, hashBytes(clientData)]),
      privateKey,
    );
    const response = {
      clientDataJSON: encodeBytes(clientData),
      authenticatorData: encodeBytes(authenticatorData),
      signature: encodeBytes(signature),
    };
    return { challenge, credential: { ...identity, response } };
  }

  return { credentialId, createCredential, createAssertion };
}
