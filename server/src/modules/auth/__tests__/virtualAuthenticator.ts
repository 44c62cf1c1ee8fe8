import { generateKeyPairSync, hash, randomBytes, sign } from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';

const USER_PRESENT = 0x01;
const USER_VERIFIED = 0x04;
const HAS_CREDENTIAL_DATA = 0x40;

const encodeBytes = bytes => Buffer.from(bytes).toString('base64url');

/** A software WebAuthn authenticator that holds one ES256 key. */
export function createVirtualAuthenticator(defaultOrigin) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const credentialId = randomBytes(16);
  const identity = {
    id: encodeBytes(credentialId),
    rawId: encodeBytes(credentialId),
    type: 'public-key',
  };

  const createAuthenticatorData = (rpId, flags) =>
    Buffer.concat([hash('sha256', rpId, 'buffer'), Buffer.from([flags, 0, 0, 0, 0])]);

  function createCredential({ challenge, rp }) {
    const { x, y } = publicKey.export({ format: 'jwk' });
    const decodeCoordinate = coordinate => new Uint8Array(Buffer.from(coordinate, 'base64url'));
    const coseKey = isoCBOR.encode(
      new Map([
        [1, 2],
        [3, -7],
        [-1, 1],
        [-2, decodeCoordinate(x)],
        [-3, decodeCoordinate(y)],
      ]),
    );
    const authData = Buffer.concat([
      createAuthenticatorData(rp.id, USER_PRESENT | USER_VERIFIED | HAS_CREDENTIAL_DATA),
      Buffer.alloc(16),
      Buffer.from([0, credentialId.length]),
      credentialId,
      coseKey,
    ]);
    const attestation = new Map(
      Object.entries({ fmt: 'none', attStmt: new Map(), authData: new Uint8Array(authData) }),
    );
    return {
      ...identity,
      response: {
        clientDataJSON: encodeBytes(
          JSON.stringify({ type: 'webauthn.create', challenge, origin: defaultOrigin }),
        ),
        attestationObject: encodeBytes(isoCBOR.encode(attestation)),
      },
    };
  }

  function createAssertion({
    challenge,
    rpId,
    origin = defaultOrigin,
    isUserVerified = true,
    signingKey = privateKey,
  }) {
    const clientData = JSON.stringify({ type: 'webauthn.get', challenge, origin });
    const authenticatorData = createAuthenticatorData(
      rpId,
      USER_PRESENT | (isUserVerified ? USER_VERIFIED : 0),
    );
    const signature = sign(
      'sha256',
      Buffer.concat([authenticatorData, hash('sha256', clientData, 'buffer')]),
      signingKey,
    );
    return {
      ...identity,
      response: {
        clientDataJSON: encodeBytes(clientData),
        authenticatorData: encodeBytes(authenticatorData),
        signature: encodeBytes(signature),
      },
    };
  }

  return { createCredential, createAssertion };
}
