import type { ApiClient } from '../../core/api/client';
import type { PickedPhoto } from '../../core/device/services';
import type { ImageResolution } from '../../ui/components/RemoteImage';

/** Resolves to the upload's relative URL. */
export async function uploadPhoto(
  api: ApiClient,
  photo: PickedPhoto,
  onProgress?: (fraction: number) => void,
): Promise<string> {
  const body = new FormData();
  photo.appendToForm(body, 'file');
  return (await api.post('/media', { body, onProgress })).url;
}

/** Downloads a photo with the session's token and resolves to a data URI. */
export async function downloadPrivatePhoto(
  api: ApiClient,
  url: string,
  resolution: ImageResolution,
): Promise<string> {
  const blob = await api.downloadBlob(`${url}?size=${resolution}`);
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}
