import type { ImageResolution } from '../../ui/components/RemoteImage';

export const mediaKeys = {
  privatePhoto: (url: string, resolution: ImageResolution) => ['media', url, resolution] as const,
};
