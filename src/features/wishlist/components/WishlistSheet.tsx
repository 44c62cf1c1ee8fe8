import type { ReactElement } from 'react';
import { MAX_WISHLIST_SIZES } from '../../../core/api/generated/constants';
import type { Shoe } from '../../../core/api/generated/types';
import { Button } from '../../../ui/components/Button';
import { Column, Row, Section } from '../../../ui/components/Layout';
import { ErrorNotice, Notice, OfflineNote } from '../../../ui/components/Notice';
import { Sheet, type SheetController } from '../../../ui/components/Sheet';
import { ShoeTile } from '../../../ui/components/ShoeTile';
import { Text } from '../../../ui/components/Text';
import { SizeGrid } from '../../catalogue/components/SizeGrid';
import { SIZE_SCALE_LABELS } from '../../catalogue/sizes';
import { useWishlistEditor, type WishlistEditor, type WishlistTarget } from '../useWishlistEditor';
import { formatSizeList } from '../wishlist.messages';

interface EditorProps {
  shoe: Shoe;
  editor: WishlistEditor;
}

function SizeSelection({ shoe, editor }: EditorProps): ReactElement {
  const { isNew, sizes, toggleSize } = editor;
  return (
    <>
      <Row gap={14}>
        <ShoeTile url={shoe.stockImageUrl} size={84} />
        <Column flex={1} gap={2}>
          <Text variant="overline" colour="secondaryText">
            {isNew ? 'Wishlist' : 'On your Wishlist'}
          </Text>
          <Text role="heading" variant="heading" numberOfLines={3}>
            {shoe.name}
          </Text>
          <Text variant="caption" colour="secondaryText" aria-live="polite">
            {sizes.length > 0
              ? formatSizeList(sizes, shoe.sizeCategory)
              : 'Pick at least one size.'}
          </Text>
        </Column>
      </Row>
      <Section title={`Sizes you’d take · ${SIZE_SCALE_LABELS[shoe.sizeCategory]}`}>
        <SizeGrid
          role="checkbox"
          sizeCategory={shoe.sizeCategory}
          selectedSizes={sizes}
          onPress={toggleSize}
        />
      </Section>
    </>
  );
}

function EditorActions({ shoe, editor }: EditorProps): ReactElement {
  const { isNew, sizes, saving, removal } = editor;
  const hasTooManySizes = sizes.length > MAX_WISHLIST_SIZES;
  return (
    <>
      {hasTooManySizes && (
        <Notice tone="danger" message={`Pick up to ${MAX_WISHLIST_SIZES} sizes.`} />
      )}
      <ErrorNotice error={saving.error ?? removal.error} />
      <OfflineNote action="change your Wishlist" />
      <Button
        label={isNew ? 'Save to Wishlist' : 'Save sizes'}
        requiresNetwork
        disabled={sizes.length === 0 || hasTooManySizes || removal.isPending}
        isLoading={saving.isPending}
        onPress={() => saving.mutate({ shoeId: shoe.id, sizes })}
      />
      {!isNew && (
        <Button
          label="Remove from Wishlist"
          variant="plainDanger"
          requiresNetwork
          disabled={saving.isPending}
          isLoading={removal.isPending}
          onPress={() => removal.mutate(shoe.id)}
        />
      )}
    </>
  );
}

/** Adds a shoe to the Wishlist, or edits or removes its entry. */
export function WishlistSheet({
  controller,
}: {
  controller: SheetController<WishlistTarget>;
}): ReactElement {
  const editor = useWishlistEditor(controller.value, controller.closeSheet);
  const shoe = controller.value?.shoe;
  return (
    <Sheet controller={controller} footer={shoe && <EditorActions shoe={shoe} editor={editor} />}>
      {shoe && <SizeSelection shoe={shoe} editor={editor} />}
    </Sheet>
  );
}
