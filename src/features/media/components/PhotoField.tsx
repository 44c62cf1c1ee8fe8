import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../ui/components/Button';
import { Icon } from '../../../ui/components/Icon';
import { Row, Section } from '../../../ui/components/Layout';
import { Notice } from '../../../ui/components/Notice';
import { useSheet } from '../../../ui/components/Sheet';
import { Text } from '../../../ui/components/Text';
import { FieldMessage } from '../../../ui/components/TextField';
import { Touchable } from '../../../ui/components/Touchable';
import { formatCount } from '../../../ui/format/text';
import { createThemedStyles } from '../../../ui/theme';
import { radii } from '../../../ui/tokens';
import type { PhotoUploads } from '../usePhotoUploads';
import { PhotoMenu, type PhotoMenuTarget } from './PhotoMenu';
import { PhotoPermissionNotice } from './PhotoPermissionNotice';
import { UploadTile } from './UploadTile';

const SOURCE_BUTTONS = [
  { source: 'camera', label: 'Take a photo', icon: 'camera-outline' },
  { source: 'library', label: 'Choose photos', icon: 'image-multiple-outline' },
] as const;

function FailedUploadsNotice({ uploads }: { uploads: PhotoUploads }): ReactElement | null {
  const errors = uploads.photos.flatMap(photo => (photo.phase === 'failed' ? [photo.error] : []));
  const [firstError] = errors;
  return firstError ? (
    <Notice
      tone="danger"
      icon="alert-circle-outline"
      title={`${formatCount(errors.length, 'photo')} didn’t upload`}
      message={firstError.message}
    >
      <Row>
        <Button
          label="Retry upload"
          isCompact
          requiresNetwork
          onPress={uploads.retryFailedUploads}
        />
      </Row>
    </Notice>
  ) : null;
}

interface PhotoFieldProps {
  uploads: PhotoUploads;
  label?: string;
  hint?: string;
  error?: string;
  /** Marks the first photo as the cover, and lets the member choose another. */
  hasCover?: boolean;
  /** Says what a refused permission means for this form. */
  deniedMessage?: string;
}

/** Adds photos from the camera or library. Pressing a photo offers to move or remove it. */
export function PhotoField({
  uploads,
  label = 'Photos',
  hint,
  error,
  hasCover = false,
  deniedMessage,
}: PhotoFieldProps): ReactElement {
  const styles = useStyles();
  const { photos, maxCount, deniedSource } = uploads;
  const menu = useSheet<PhotoMenuTarget>();

  return (
    <Section
      title={photos.length > 0 ? `${label} · ${photos.length} of ${maxCount}` : label}
      gap={8}
    >
      {deniedSource && <PhotoPermissionNotice source={deniedSource} message={deniedMessage} />}
      <FailedUploadsNotice uploads={uploads} />
      {photos.length > 0 && (
        <View style={styles.grid}>
          {photos.map((photo, photoIndex) => (
            <View key={photo.id} style={styles.cell}>
              <UploadTile
                photo={photo}
                index={photoIndex}
                isCover={hasCover && photoIndex === 0}
                onPress={() =>
                  menu.openSheet({
                    id: photo.id,
                    index: photoIndex,
                    isLast: photoIndex === photos.length - 1,
                  })
                }
              />
            </View>
          ))}
        </View>
      )}
      {photos.length < maxCount && (
        <Row gap={8} align="stretch">
          {SOURCE_BUTTONS.map(button => (
            <Touchable
              key={button.source}
              aria-label={button.label}
              onPress={() => uploads.addPhotos(button.source)}
              style={styles.sourceButton}
            >
              <Icon name={button.icon} size={24} colour="accentText" />
              <Text variant="captionStrong" align="center">
                {button.label}
              </Text>
            </Touchable>
          ))}
        </Row>
      )}
      <FieldMessage error={error} hint={hint} />
      <PhotoMenu controller={menu} uploads={uploads} hasCover={hasCover} />
    </Section>
  );
}

const useStyles = createThemedStyles(colours => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -4 },
  cell: { width: '33.33%', padding: 4 },
  sourceButton: {
    flex: 1,
    gap: 4,
    paddingHorizontal: 6,
    paddingVertical: 14,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colours.surface,
  },
}));
