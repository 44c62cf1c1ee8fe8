import type { Settings } from '../../settings.js';

export const MAX_PASSKEY_COUNT = 20;

export function getRelyingPartyId(settings: Settings): string {
  return new URL(settings.PUBLIC_URL).hostname;
}

/** iOS reports the associated domain as the origin. Android reports its signing certificate's hash. */
export function listAllowedOrigins(settings: Settings): string[] {
  const androidOrigins = settings.ANDROID_CERTIFICATE_FINGERPRINTS.map(
    fingerprint =>
      `android:apk-key-hash:${Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url')}`,
  );
  return [
    new URL(settings.PUBLIC_URL).origin,
    ...androidOrigins,
    ...settings.EXTRA_PASSKEY_ORIGINS,
  ];
}
