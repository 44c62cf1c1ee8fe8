import type { PasskeyService } from '../../src/core/device/services';

/** The browser reports a dismissed prompt as NotAllowedError. */
async function serialiseCredential(
  request: Promise<Credential | null>,
): Promise<Record<string, unknown> | null> {
  try {
    return ((await request) as PublicKeyCredential).toJSON();
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotAllowedError') {
      return null;
    }
    throw error;
  }
}

export const browserPasskeys: PasskeyService = {
  isSupported: 'PublicKeyCredential' in window,
  createCredential(options) {
    const publicKey = PublicKeyCredential.parseCreationOptionsFromJSON(
      options as unknown as PublicKeyCredentialCreationOptionsJSON,
    );
    return serialiseCredential(navigator.credentials.create({ publicKey }));
  },
  getCredential(options) {
    const publicKey = PublicKeyCredential.parseRequestOptionsFromJSON(
      options as unknown as PublicKeyCredentialRequestOptionsJSON,
    );
    return serialiseCredential(navigator.credentials.get({ publicKey }));
  },
};
