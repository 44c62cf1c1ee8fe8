import {
  Passkey,
  type PasskeyCreateRequest,
  type PasskeyError,
  type PasskeyGetRequest,
} from 'react-native-passkey';
import { AppError } from '../../errors/AppError';
import type { PasskeyService } from '../services';

const ERROR_MESSAGES: Record<string, string> = {
  NoCredentials: 'This phone has no Crosslace passkey. Sign in by e-mail, then add one.',
  CredentialAlreadyExists: 'This phone already has a passkey for your account.',
  NoCreateOption: 'Set up a screen lock and a password manager on this phone, then try again.',
};

async function serialiseCredential(
  request: Promise<object>,
): Promise<Record<string, unknown> | null> {
  try {
    // WebAuthn JSON requires both fields, and the library's results can omit them.
    return { type: 'public-key', clientExtensionResults: {}, ...(await request) };
  } catch (rejection) {
    const { error: code } = rejection as PasskeyError;
    if (code === 'UserCancelled') {
      return null;
    }
    throw new AppError({
      code,
      message: ERROR_MESSAGES[code] ?? 'The passkey didn’t work. Try again, or use e-mail.',
    });
  }
}

export const nativePasskeys: PasskeyService = {
  isSupported: Passkey.isSupported(),
  createCredential: options =>
    serialiseCredential(Passkey.create(options as unknown as PasskeyCreateRequest)),
  getCredential: options =>
    serialiseCredential(Passkey.get(options as unknown as PasskeyGetRequest)),
};
