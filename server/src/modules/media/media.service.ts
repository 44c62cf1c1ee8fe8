import type { AppContext } from '../../context.js';
import type { UploadRow } from '../../db/schema/media.js';
import { ApiError } from '../../http/ApiError.js';
import { findUpload, setUnattachedUploadsExpiry, updateUpload } from './media.repository.js';
import { isExpired, parseUploadId, UNATTACHED_UPLOAD_LIFETIME_MS } from './media.rules.js';

/** Omits an expired upload, whose files the purge job may already be deleting. */
export function findLiveUpload({ db, clock }: AppContext, id: string): UploadRow | undefined {
  const upload = findUpload(db, id);
  return upload && !isExpired(upload, clock.getTime()) ? upload : undefined;
}

function findUploadByUrl(context: AppContext, url: string): UploadRow | undefined {
  const id = parseUploadId(url);
  return id === undefined ? undefined : findLiveUpload(context, id);
}

/**
 * Records that a pair, avatar or verdict shows the uploads at `urls`, which must belong to
 * `ownerId`. Evidence is readable by `readerId` and authenticators. An upload has one audience, so
 * evidence can never be published or shown to a second trader.
 */
export function attachMedia(
  context: AppContext,
  ownerId: string,
  urls: string[],
  visibility: 'public' | 'evidence',
  readerId: string | null = null,
): void {
  for (const url of urls) {
    const upload = findUploadByUrl(context, url);
    const isAudienceAllowed =
      upload?.visibility === 'private' ||
      (upload?.visibility === visibility && upload.readerId === readerId);
    if (upload?.ownerId !== ownerId || !isAudienceAllowed) {
      throw new ApiError(
        422,
        'photo_unavailable',
        'One of these photos isn’t available any more. Remove it and add it again.',
        'photoUrls',
      );
    }
    updateUpload(context.db, upload.id, {
      visibility,
      readerId,
      attachmentCount: upload.attachmentCount + 1,
      expiresAt: null,
    });
  }
}

/** Undoes one `attachMedia` call. An upload that nothing shows turns private and expires. */
export function releaseMedia(context: AppContext, urls: string[]): void {
  for (const url of urls) {
    const upload = findUploadByUrl(context, url);
    if (upload && upload.attachmentCount > 0) {
      const isUnused = upload.attachmentCount === 1 && !upload.isRetained;
      updateUpload(context.db, upload.id, {
        attachmentCount: upload.attachmentCount - 1,
        ...(isUnused && {
          visibility: 'private',
          readerId: null,
          expiresAt: context.clock.getTime() + UNATTACHED_UPLOAD_LIFETIME_MS,
        }),
      });
    }
  }
}

/** Keeps attached uploads readable after their release, for a snapshot that shows them. */
export function retainMedia(context: AppContext, urls: string[]): void {
  for (const url of urls) {
    const upload = findUploadByUrl(context, url);
    if (upload && !upload.isRetained) {
      updateUpload(context.db, upload.id, { isRetained: true, expiresAt: null });
    }
  }
}

/** Expires at once every upload of `ownerId` that is not attached, including retained ones. */
export function expireUnattachedMedia({ db, clock }: AppContext, ownerId: string): void {
  setUnattachedUploadsExpiry(db, ownerId, clock.getTime());
}
