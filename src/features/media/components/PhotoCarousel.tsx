import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Carousel } from 'react-native-reanimated-carousel';
import { Row } from '../../../ui/components/Layout';
import { Text } from '../../../ui/components/Text';
import { Touchable } from '../../../ui/components/Touchable';
import { createThemedStyles } from '../../../ui/theme';
import { GUTTER, radii } from '../../../ui/tokens';
import { Photo } from './Photo';
import { PhotoViewer } from './PhotoViewer';

const ASPECT_RATIO = 1.45;
/** A smaller horizontal movement is left to the screen's vertical scrolling. */
const SWIPE_THRESHOLD = 10;

interface PhotoCarouselProps {
  /** Members' photos, a stock image, or both. */
  urls: string[];
  /** Captions the stock image. */
  isIllustration?: boolean;
}

function CarouselPages({ urls, isIllustration }: PhotoCarouselProps): ReactElement {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const [index, setIndex] = useState(0);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const photoUrls = urls.filter(url => url.startsWith('/media/'));

  function renderPage({ item: url }: { item: string }): ReactElement {
    const photoIndex = photoUrls.indexOf(url);
    return photoIndex === -1 ? (
      <View accessible role="img" aria-label="Stock image" style={styles.stockPage}>
        <Photo url={url} resolution="full" resizeMode="contain" />
        {isIllustration && (
          <Text variant="caption" colour="onTileSecondary" style={styles.caption}>
            Illustration
          </Text>
        )}
      </View>
    ) : (
      <Touchable
        aria-label={`View photo ${photoIndex + 1} of ${photoUrls.length}`}
        onPress={() => setViewerIndex(photoIndex)}
        style={styles.photoPage}
      >
        <Photo url={url} resolution="full" resizeMode="cover" />
      </Touchable>
    );
  }

  return (
    <View style={[styles.container, { width }]}>
      <Carousel
        data={urls}
        renderItem={renderPage}
        scrollEnabled={urls.length > 1}
        onConfigurePanGesture={gesture =>
          gesture.activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD])
        }
        onSnapToItem={setIndex}
        style={{ width, height: Math.round(width / ASPECT_RATIO) }}
      />
      {urls.length > 1 && (
        <Row aria-hidden gap={6} style={styles.dots}>
          {urls.map((_url, dotIndex) => (
            <View key={dotIndex} style={[styles.dot, dotIndex !== index && styles.inactiveDot]} />
          ))}
        </Row>
      )}
      {viewerIndex !== null && (
        <PhotoViewer
          urls={photoUrls}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </View>
  );
}

/** As wide as the window, also inside a gutter. A member's photo opens full screen. */
export function PhotoCarousel(props: PhotoCarouselProps): ReactElement {
  // The key returns to the cover when the photos change.
  return <CarouselPages key={props.urls.join()} {...props} />;
}

const useStyles = createThemedStyles(colours => ({
  container: { alignSelf: 'center', backgroundColor: colours.tile },
  stockPage: { flex: 1, paddingHorizontal: 30, paddingBottom: 24 },
  photoPage: { flex: 1 },
  caption: { position: 'absolute', right: GUTTER, bottom: 10 },
  dots: {
    position: 'absolute',
    bottom: 8,
    alignSelf: 'center',
    padding: 6,
    borderRadius: radii.round,
    backgroundColor: colours.tile,
    pointerEvents: 'none',
  },
  dot: { width: 8, height: 8, borderRadius: radii.round, backgroundColor: colours.onTile },
  inactiveDot: { opacity: 0.22 },
}));
