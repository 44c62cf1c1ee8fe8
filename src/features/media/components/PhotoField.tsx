import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../ui/components/Button';
import { Icon } from '../../../ui/components/Icon';
import { Row, Section } from '../../../ui/components/Layout';
import { ListRow } from '../../../ui/components/ListRow';
import { Notice } from '../../../ui/components/Notice';
import { Sheet, useSheet } from '../../../ui/components/Sheet';
import { Text } from '../../../ui/components/Text';
import { FieldMessage } from '../../../ui/components/TextField';
import { Touchable } from '../../../ui/components/Touchable';
import { formatCount } from '../../../ui/format/text';
import { createThemedStyles } from '../../../ui/theme';
import { radii } from '../../../ui/tokens';
import type { PhotoUploads } from '../usePhotoUploads';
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
  const menu = useSheet<{ id: string; index: number; isLast: boolean }>();
  const { id = '', index = 0, isLast = true } = menu.value ?? {};
  const moves = [
    {
      title: 'Make it the cover',
      icon: 'star-outline',
      toIndex: 0,
      isShown: hasCover && index > 0,
    },
    { title: 'Move earlier', icon: 'arrow-left', toIndex: index - 1, isShown: index > 0 },
    { title: 'Move later', icon: 'arrow-right', toIndex: index + 1, isShown: !isLast },
  ] as const;

  return (
    <Section
      title={photos.length > 0 ? `${label} · ${photos.length} of ${maxCount}` : label}
      gap={8}
    >
      {deniedSource && <PhotoPermissionNotice source={deniedSource} message={deniedMessage} />}
      <FailedUploadsNotice uploads={uploads} />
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
        {photos.length < maxCount &&
          SOURCE_BUTTONS.map(button => (
            <View key={button.source} style={styles.cell}>
              <Touchable
                aria-label={button.label}
                onPress={() => uploads.addPhotos(button.source)}
                style={styles.sourceButton}
              >
                <Icon name={button.icon} size={24} />
                <Text variant="badge" align="center" maxFontSizeMultiplier={1.3}>
                  {button.label}
                </Text>
              </Touchable>
            </View>
          ))}
      </View>
      <FieldMessage error={error} hint={hint} />
      <Sheet controller={menu} title={`Photo ${index + 1}`}>
        <View>
          {moves
            .filter(move => move.isShown)
            .map(move => (
              <ListRow
                key={move.title}
                title={move.title}
                icon={move.icon}
                trailing={null}
                onPress={() => {
                  uploads.movePhoto(id, move.toIndex);
                  menu.closeSheet();
                }}
              />
            ))}
          <ListRow
            title="Remove photo"
            icon="trash-can-outline"
            isDestructive
            trailing={null}
            onPress={() => {
              uploads.removePhoto(id);
              menu.closeSheet();
            }}
          />
        </View>
      </Sheet>
    </Section>
  );
}

const useStyles = createThemedStyles(colours => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -4 },
  cell: { width: '33.33%', padding: 4 },
  sourceButton: {
    aspectRatio: 1,
    gap: 6,
    padding: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colours.surface,
  },
}));
