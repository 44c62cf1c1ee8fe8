import type { ReactElement } from 'react';
import { Image, type ImageProps } from 'react-native';
import { createRequiredContext } from '../createRequiredContext';

export const [MediaOriginContext, useMediaOrigin] =
  createRequiredContext<string>('MediaOriginContext');

export type ImageResolution = 'thumbnail' | 'full';

interface RemoteImageProps extends Omit<ImageProps, 'source'> {
  /** A path on the API server. Responses never include a host name. */
  url: string;
  resolution?: ImageResolution;
}

export function RemoteImage({
  url,
  resolution = 'thumbnail',
  ...props
}: RemoteImageProps): ReactElement {
  const origin = useMediaOrigin();
  return (
    <Image
      accessibilityIgnoresInvertColors
      source={{ uri: `${origin}${url}?size=${resolution}` }}
      {...props}
    />
  );
}
