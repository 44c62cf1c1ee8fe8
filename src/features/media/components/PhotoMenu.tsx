import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListRow } from '../../../ui/components/ListRow';
import { Sheet, type SheetController } from '../../../ui/components/Sheet';
import type { PhotoUploads } from '../usePhotoUploads';

/** The photo's position when the menu opened, so that the rows do not change while it closes. */
export interface PhotoMenuTarget {
  id: string;
  index: number;
  isLast: boolean;
}

interface PhotoMenuProps {
  controller: SheetController<PhotoMenuTarget>;
  uploads: PhotoUploads;
  hasCover: boolean;
}

export function PhotoMenu({ controller, uploads, hasCover }: PhotoMenuProps): ReactElement {
  const { id = '', index = 0, isLast = true } = controller.value ?? {};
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
    <Sheet controller={controller} title={`Photo ${index + 1}`}>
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
                controller.closeSheet();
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
            controller.closeSheet();
          }}
        />
      </View>
    </Sheet>
  );
}
