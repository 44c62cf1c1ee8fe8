import type { ReactElement } from 'react';
import { MAX_WISHLIST_SIZES } from '../../../core/api/generated/constants';
import type { Shoe } from '../../../core/api/generated/types';
import { Button } from '../../../ui/components/Button';
import { Section } from '../../../ui/components/Layout';
import { ErrorNotice, Notice, OfflineNote } from '../../../ui/components/Notice';
import { Sheet, type SheetController } from '../../../ui/components/Sheet';
import { SizeGrid } from '../../catalogue/components/SizeGrid';
import { SIZE_SCALE_LABELS } from '../../catalogue/sizes';
import { ShoeHeading } from '../../closet/components/ShoeHeading';
import { useWishlistEditor, type WishlistEditor, type WishlistTarget } from '../useWishlistEditor';

interface EditorProps {
  shoe: Shoe;
  editor: WishlistEditor;
}

function SizeSelection({ shoe, editor }: EditorProps): ReactElement {
  const { isNew, sizes, toggleSize } = editor;
  return (
    <>
      <ShoeHeading shoe={shoe} overline={isNew ? 'Wishlist' : 'On your Wishlist'} />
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
  const { isNew, savedSizes, sizes, saving, removal } = editor;
  const hasTooManySizes = sizes.length > MAX_WISHLIST_SIZES;
  return (
    <>
      {hasTooManySizes && (
        <Notice tone="danger" message={`Pick up to ${MAX_WISHLIST_SIZES} sizes.`} />
      )}
      {sizes.length === 0 && <Notice message="Pick at least one size." />}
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
          onPress={() => removal.mutate({ shoeId: shoe.id, sizes: savedSizes })}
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
