import type { UploadRow } from '../../db/schema/media.js';
import type { UserRow } from '../../db/schema/users.js';
import { DAY_MS } from '../../time.js';

export const MAX_UPLOAD_MEGABYTES = 10;
export const MAX_UPLOAD_MEGAPIXELS = 50;
/** Bounds the storage that one member can fill without attaching anything. */
export const MAX_UNATTACHED_UPLOADS = 200;
export const UNATTACHED_UPLOAD_LIFETIME_MS = DAY_MS;

export const IMAGE_SIZES = ['thumbnail', 'full'] as const;

export type ImageSize = (typeof IMAGE_SIZES)[number];

const URL_PREFIX = '/media/';

export function formatMediaUrl(uploadId: string): string {
  return URL_PREFIX + uploadId;
}

export function parseUploadId(url: string): string | undefined {
  return url.startsWith(URL_PREFIX) ? url.slice(URL_PREFIX.length) : undefined;
}

export function getStorageKey(uploadId: string, size: ImageSize): string {
  return `upload-${uploadId}-${size}.jpg`;
}

export function isExpired(upload: UploadRow, currentTime: number): boolean {
  return upload.expiresAt !== null && upload.expiresAt <= currentTime;
}

export function canReadUpload(upload: UploadRow, viewer: UserRow | undefined): boolean {
  switch (upload.visibility) {
    case 'public':
      return true;
    case 'private':
      return viewer?.id === upload.ownerId;
    case 'evidence':
      return viewer?.role === 'authenticator' || viewer?.id === upload.readerId;
  }
}
