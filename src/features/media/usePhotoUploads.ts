import { useMemo, useState } from 'react';
import { useApi } from '../../core/api/ApiContext';
import { createLocalId } from '../../core/createLocalId';
import type { PhotoSource, PickedPhoto } from '../../core/device/services';
import { useServices } from '../../core/device/ServicesContext';
import { toAppError, type AppError } from '../../core/errors/AppError';
import { useToast } from '../../ui/components/Toast';
import { uploadPhoto } from './media.service';

/** `pickedPhoto` is absent for a photo that was uploaded before the form opened. */
export type PhotoUpload = { id: string } & (
  | { phase: 'uploading'; pickedPhoto: PickedPhoto; progress: number }
  | { phase: 'failed'; pickedPhoto: PickedPhoto; error: AppError }
  | { phase: 'uploaded'; pickedPhoto?: PickedPhoto; url: string }
);

export interface PhotoUploads {
  photos: PhotoUpload[];
  /** The URLs of the finished uploads, in order. */
  urls: string[];
  maxCount: number;
  /** Why the form cannot be saved yet. Undefined when every photo has been uploaded. */
  unfinishedMessage: string | undefined;
  /** The source that the member refused access to on the last attempt. */
  deniedSource: PhotoSource | null;
  addPhotos(source: PhotoSource): Promise<void>;
  retryFailedUploads(): void;
  removePhoto(id: string): void;
  movePhoto(id: string, toIndex: number): void;
}

function getUnfinishedMessage(photos: PhotoUpload[]): string | undefined {
  if (photos.some(photo => photo.phase === 'failed')) {
    return 'Retry or remove the photos that didn’t upload.';
  }
  return photos.some(photo => photo.phase === 'uploading')
    ? 'Your photos are still uploading.'
    : undefined;
}

/** An ordered list of photos, each of which starts to upload as soon as it is picked. */
export function usePhotoUploads({
  maxCount,
  initialUrls = [],
}: {
  maxCount: number;
  initialUrls?: string[];
}): PhotoUploads {
  const api = useApi();
  const services = useServices();
  const showToast = useToast();
  const [deniedSource, setDeniedSource] = useState<PhotoSource | null>(null);
  const [photos, setPhotos] = useState<PhotoUpload[]>(() =>
    initialUrls.map(url => ({ id: url, phase: 'uploaded', url })),
  );
  const urls = useMemo(
    () => photos.flatMap(photo => (photo.phase === 'uploaded' ? [photo.url] : [])),
    [photos],
  );

  /** Has no effect once the photo has been removed. */
  function replacePhoto(nextPhoto: PhotoUpload): void {
    setPhotos(current => current.map(photo => (photo.id === nextPhoto.id ? nextPhoto : photo)));
  }

  /** axios throttles progress events, so one can arrive after the upload has settled. */
  function setProgress(id: string, progress: number): void {
    setPhotos(current =>
      current.map(photo =>
        photo.id === id && photo.phase === 'uploading' ? { ...photo, progress } : photo,
      ),
    );
  }

  async function startUpload(id: string, pickedPhoto: PickedPhoto): Promise<void> {
    replacePhoto({ id, pickedPhoto, phase: 'uploading', progress: 0 });
    try {
      const url = await uploadPhoto(api.withIdempotencyKey(id), pickedPhoto, progress =>
        setProgress(id, progress),
      );
      replacePhoto({ id, pickedPhoto, phase: 'uploaded', url });
    } catch (error) {
      replacePhoto({ id, pickedPhoto, phase: 'failed', error: toAppError(error) });
    }
  }

  function appendPhoto(pickedPhoto: PickedPhoto): void {
    const id = createLocalId();
    setPhotos(current => [...current, { id, pickedPhoto, phase: 'uploading', progress: 0 }]);
    startUpload(id, pickedPhoto);
  }

  return {
    photos,
    urls,
    maxCount,
    unfinishedMessage: getUnfinishedMessage(photos),
    deniedSource,
    async addPhotos(source) {
      const freeCount = maxCount - photos.length;
      try {
        const result = await services.photos.pickPhotos(source, freeCount);
        setDeniedSource(result.outcome === 'denied' ? source : null);
        if (result.outcome === 'picked') {
          result.photos.forEach(appendPhoto);
        }
      } catch {
        showToast('We couldn’t get that photo. Try again.', 'danger');
      }
    },
    retryFailedUploads() {
      for (const photo of photos) {
        if (photo.phase === 'failed') {
          startUpload(photo.id, photo.pickedPhoto);
        }
      }
    },
    removePhoto: id => setPhotos(current => current.filter(photo => photo.id !== id)),
    movePhoto: (id, toIndex) =>
      setPhotos(current => {
        const reordered = current.filter(photo => photo.id !== id);
        reordered.splice(toIndex, 0, ...current.filter(photo => photo.id === id));
        return reordered;
      }),
  };
}
