import { useQuery } from '@tanstack/react-query';
import { useCallback, useState, type ReactElement } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { useApi } from '../../../core/api/ApiContext';
import { Icon } from '../../../ui/components/Icon';
import { RemoteImage, type ImageResolution } from '../../../ui/components/RemoteImage';
import { useColours } from '../../../ui/theme';
import { mediaKeys } from '../media.keys';
import { downloadPrivatePhoto } from '../media.service';

interface PhotoProps {
  url: string;
  resolution: ImageResolution;
  resizeMode: 'cover' | 'contain';
}

function PhotoPlaceholder({ isLoading }: { isLoading: boolean }): ReactElement {
  const colours = useColours();
  return (
    <View style={[styles.fill, styles.placeholder]}>
      {isLoading ? (
        <ActivityIndicator aria-label="Loading photo" color={colours.accent} />
      ) : (
        <Icon name="image-off-outline" size={28} colour="accent" />
      )}
    </View>
  );
}

/** Held in memory only: the system's image cache would keep it on disk after sign-out. */
function PrivatePhoto({ url, resolution, resizeMode }: PhotoProps): ReactElement {
  const api = useApi();
  const { data: uri, isFetching } = useQuery({
    queryKey: mediaKeys.privatePhoto(url, resolution),
    queryFn: () => downloadPrivatePhoto(api, url, resolution),
    staleTime: Infinity,
    gcTime: 0,
    meta: { persistence: 'never' },
  });
  return uri === undefined ? (
    <PhotoPlaceholder isLoading={isFetching} />
  ) : (
    <LocalPhoto uri={uri} resizeMode={resizeMode} />
  );
}

function PublicPhoto(props: PhotoProps): ReactElement {
  const [hasFailed, setHasFailed] = useState(false);
  const handleError = useCallback(() => setHasFailed(true), []);
  if (!hasFailed) {
    return <RemoteImage {...props} onError={handleError} style={styles.fill} />;
  }
  // Offline, the thumbnail that a grid showed is often still cached.
  return props.resolution === 'full' ? (
    <PublicPhoto {...props} resolution="thumbnail" />
  ) : (
    <PhotoPlaceholder isLoading={false} />
  );
}

/** An image on the device. It fills its parent. */
export function LocalPhoto({
  uri,
  resizeMode,
}: Pick<PhotoProps, 'resizeMode'> & { uri: string }): ReactElement {
  return (
    <Image
      accessibilityIgnoresInvertColors
      source={{ uri }}
      resizeMode={resizeMode}
      style={styles.fill}
    />
  );
}

/** An image on the server. It fills its parent. `isPrivate` downloads it with the session's token. */
export function Photo({ isPrivate, ...props }: PhotoProps & { isPrivate?: boolean }): ReactElement {
  return isPrivate ? <PrivatePhoto {...props} /> : <PublicPhoto key={props.url} {...props} />;
}

const styles = StyleSheet.create({
  fill: { width: '100%', height: '100%' },
  placeholder: { alignItems: 'center', justifyContent: 'center' },
});
