import { useRef, useState, type ReactElement } from 'react';
import { Modal, StatusBar, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Carousel, type CarouselRef } from 'react-native-reanimated-carousel';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../ui/components/IconButton';
import { Row } from '../../../ui/components/Layout';
import { Text } from '../../../ui/components/Text';
import { createThemedStyles } from '../../../ui/theme';
import { GUTTER } from '../../../ui/tokens';
import { Photo } from './Photo';
import { ZoomView } from './ZoomView';

interface PhotoViewerProps {
  urls: string[];
  initialIndex: number;
  isPrivate?: boolean;
  onClose(): void;
}

/** Full-screen photos with swipe and zoom. It is open while it is mounted. */
export function PhotoViewer({
  urls,
  initialIndex,
  isPrivate,
  onClose,
}: PhotoViewerProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const carouselRef = useRef<CarouselRef>(null);
  const [index, setIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);

  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar barStyle="light-content" />
      {/* On Android a modal is outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.viewer}>
        <Carousel
          ref={carouselRef}
          data={urls}
          defaultIndex={initialIndex}
          scrollEnabled={urls.length > 1 && !isZoomed}
          onConfigurePanGesture={gesture => gesture.maxPointers(1)}
          onSnapToItem={setIndex}
          style={{ width, height }}
          renderItem={({ item: url }) => (
            <ZoomView width={width} height={height} isZoomed={isZoomed} onZoomChange={setIsZoomed}>
              <Photo url={url} resolution="full" resizeMode="contain" isPrivate={isPrivate} />
            </ZoomView>
          )}
        />
        <View style={[styles.closeButton, { top: insets.top + 8 }]}>
          <IconButton icon="close" label="Close photo" variant="header" onPress={onClose} />
        </View>
        {urls.length > 1 && !isZoomed && (
          <Row gap={20} style={[styles.pager, { bottom: insets.bottom + 16 }]}>
            <IconButton
              icon="chevron-left"
              label="Previous photo"
              variant="header"
              disabled={index === 0}
              onPress={() => carouselRef.current?.prev()}
            />
            <Text aria-live="polite" variant="captionStrong" colour="onHeader">
              {index + 1} of {urls.length}
            </Text>
            <IconButton
              icon="chevron-right"
              label="Next photo"
              variant="header"
              disabled={index === urls.length - 1}
              onPress={() => carouselRef.current?.next()}
            />
          </Row>
        )}
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles(colours => ({
  viewer: { flex: 1, backgroundColor: colours.viewerBackground },
  closeButton: { position: 'absolute', right: GUTTER },
  pager: { position: 'absolute', alignSelf: 'center' },
}));
