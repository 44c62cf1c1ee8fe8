import { randomBytes } from 'node:crypto';
import type { AppContext } from '../../context.js';
import type { UserRow } from '../../db/schema/users.js';
import { ApiError, createNotFoundError } from '../../http/ApiError.js';
import type { FileResponse } from '../../http/route.js';
import {
  countExpiringUploads,
  deleteUpload,
  insertUpload,
  listExpiredUploadIds,
} from './media.repository.js';
import {
  canReadUpload,
  formatMediaUrl,
  getStorageKey,
  IMAGE_SIZES,
  MAX_UNATTACHED_UPLOADS,
  UNATTACHED_UPLOAD_LIFETIME_MS,
  type ImageSize,
} from './media.rules.js';
import { findLiveUpload } from './media.service.js';
import { encodePhoto } from './photoEncoder.js';

const UPLOAD_ID_BYTES = 16;
const PURGE_BATCH_SIZE = 500;

/** Stores a photo that only `ownerId` can read until it is attached. */
export async function createUpload(
  { db, clock, providers }: AppContext,
  ownerId: string,
  contents: Buffer | undefined,
): Promise<{ url: string }> {
  if (!contents?.length) {
    throw new ApiError(422, 'photo_missing', 'Choose a photo to upload.', 'file');
  }
  // Older uploads that are expiring were released by an edit or a delete, and do not count.
  const createdAfter = clock.getTime() - UNATTACHED_UPLOAD_LIFETIME_MS;
  if (countExpiringUploads(db, ownerId, createdAfter) >= MAX_UNATTACHED_UPLOADS) {
    throw new ApiError(
      429,
      'too_many_uploads',
      'You’ve uploaded many photos without saving them. Try again tomorrow.',
    );
  }
  const images = await encodePhoto(contents);
  const id = randomBytes(UPLOAD_ID_BYTES).toString('hex');
  const createdAt = clock.getTime();
  // The row comes first, so that the purge job finds the files of an interrupted upload.
  insertUpload(db, {
    id,
    ownerId,
    createdAt,
    expiresAt: createdAt + UNATTACHED_UPLOAD_LIFETIME_MS,
  });
  await Promise.all(
    IMAGE_SIZES.map(size =>
      providers.mediaStorage.writeFile(getStorageKey(id, size), images[size]),
    ),
  );
  return { url: formatMediaUrl(id) };
}

/** Gives 404 for a photo that `viewer` may not read, as for one that does not exist. */
export async function readUpload(
  context: AppContext,
  viewer: UserRow | undefined,
  id: string,
  size: ImageSize,
): Promise<FileResponse> {
  const upload = findLiveUpload(context, id);
  if (!upload || !canReadUpload(upload, viewer)) {
    throw createNotFoundError('photo');
  }
  const body = await context.providers.mediaStorage.readFile(getStorageKey(upload.id, size));
  if (!body) {
    throw createNotFoundError('photo');
  }
  return {
    body,
    contentType: 'image/jpeg',
    cacheControl: upload.visibility === 'public' ? 'public, max-age=604800, immutable' : undefined,
  };
}

export async function purgeExpiredUploads({ db, clock, providers }: AppContext): Promise<void> {
  for (const id of listExpiredUploadIds(db, clock.getTime(), PURGE_BATCH_SIZE)) {
    await Promise.all(
      IMAGE_SIZES.map(size => providers.mediaStorage.deleteFile(getStorageKey(id, size))),
    );
    deleteUpload(db, id);
  }
}
