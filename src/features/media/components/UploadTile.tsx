import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../ui/components/Icon';
import { Text } from '../../../ui/components/Text';
import { Touchable } from '../../../ui/components/Touchable';
import { joinDetails } from '../../../ui/format/text';
import { createThemedStyles } from '../../../ui/theme';
import { radii } from '../../../ui/tokens';
import type { PhotoUpload } from '../usePhotoUploads';
import { LocalPhoto, Photo } from './Photo';

const PHASE_LABELS = { uploading: 'Uploading', failed: 'Didn’t upload', uploaded: undefined };

interface UploadTileProps {
  photo: PhotoUpload;
  index: number;
  isCover: boolean;
  onPress(): void;
}

export function UploadTile({ photo, index, isCover, onPress }: UploadTileProps): ReactElement {
  const styles = useStyles();
  const phaseLabel = PHASE_LABELS[photo.phase];
  return (
    <Touchable
      aria-label={joinDetails(`Photo ${index + 1}`, isCover && 'Cover', phaseLabel)}
      onPress={() => onPress()}
      style={styles.tile}
    >
      <View style={StyleSheet.absoluteFill}>
        {photo.pickedPhoto && <LocalPhoto uri={photo.pickedPhoto.uri} resizeMode="cover" />}
        {photo.phase === 'uploaded' && !photo.pickedPhoto && (
          <Photo url={photo.url} resolution="thumbnail" resizeMode="cover" isPrivate />
        )}
      </View>
      {photo.phase !== 'uploaded' && (
        <View style={styles.overlay}>
          {photo.phase === 'failed' ? (
            <Icon name="alert-circle" colour="onHeader" />
          ) : (
            <View style={styles.progressTrack}>
              <View style={[styles.progressBar, { width: `${photo.progress * 100}%` }]} />
            </View>
          )}
          <Text variant="badge" maxFontSizeMultiplier={1.2} colour="onHeader" align="center">
            {phaseLabel}
          </Text>
        </View>
      )}
      {photo.phase === 'uploaded' && isCover && (
        <View style={styles.coverBadge}>
          <Text variant="badge" maxFontSizeMultiplier={1.2} colour="onTile">
            Cover
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colours => ({
  tile: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colours.tile,
  },
  overlay: {
    flex: 1,
    gap: 6,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.scrim,
  },
  progressTrack: {
    width: '70%',
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: colours.onHeader,
  },
  progressBar: { height: 5, backgroundColor: colours.accent },
  coverBadge: {
    alignSelf: 'flex-start',
    margin: 6,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: radii.round,
    backgroundColor: colours.tileBadge,
  },
}));
