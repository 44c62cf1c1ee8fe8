import { useCallback, useState, type PropsWithChildren, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../theme';
import { radii } from '../tokens';
import { Icon } from './Icon';
import { RemoteImage, type ImageResolution } from './RemoteImage';

interface ShoeTileProps {
  url: string;
  /** The side of a square tile. Without it, the tile fills its parent's width. */
  size?: number;
  aspectRatio?: number;
  resolution?: ImageResolution;
  style?: StyleProp<ViewStyle>;
}

/** A cream tile. A stock image is inset and a member's photo fills it. Children overlay it. */
export function ShoeTile({
  url,
  size,
  aspectRatio = 1.1,
  resolution,
  style,
  children,
}: PropsWithChildren<ShoeTileProps>): ReactElement {
  const styles = useStyles();
  const [failedUrl, setFailedUrl] = useState<string>();
  const handleError = useCallback(() => setFailedUrl(url), [url]);
  const isStockImage = url.startsWith('/stock-images/');

  return (
    <View style={[styles.tile, size ? { width: size, height: size } : { aspectRatio }, style]}>
      {failedUrl === url ? (
        <Icon name="shoe-sneaker" size={36} colour="onTileSecondary" />
      ) : (
        <RemoteImage
          url={url}
          resolution={resolution}
          resizeMode={isStockImage ? 'contain' : 'cover'}
          onError={handleError}
          style={isStockImage ? styles.stockImage : styles.photo}
        />
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colours => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colours.tile,
  },
  stockImage: { position: 'absolute', width: '86%', height: '86%' },
  photo: { position: 'absolute', width: '100%', height: '100%' },
}));
