import { useState, type ReactElement } from 'react';
import type { SizeCategory } from '../../../core/api/generated/types';
import { Button } from '../../../ui/components/Button';
import { Chip, ChipScroller } from '../../../ui/components/Chip';
import { Sheet, useSheet } from '../../../ui/components/Sheet';
import { toggleValue } from '../../../ui/toggleValue';
import { SizeGrid } from '../../catalogue/components/SizeGrid';
import { formatSizeList } from '../../wishlist/wishlist.messages';

interface SizeFilterProps {
  sizeCategory: SizeCategory;
  /** Empty for every size. */
  sizes: number[];
  onChange(sizes: number[]): void;
}

export function SizeFilter({ sizeCategory, sizes, onChange }: SizeFilterProps): ReactElement {
  const sheet = useSheet();
  const [draftSizes, setDraftSizes] = useState(sizes);
  const hasSizes = sizes.length > 0;

  function openSizes(): void {
    setDraftSizes(sizes);
    sheet.openSheet();
  }

  async function applySizes(): Promise<void> {
    await sheet.closeSheet();
    onChange(draftSizes);
  }

  return (
    <>
      <ChipScroller>
        <Chip
          label={hasSizes ? formatSizeList(sizes, sizeCategory) : 'Choose sizes'}
          trailingIcon="chevron-down"
          isSelected={hasSizes}
          onPress={openSizes}
        />
        <Chip role="radio" label="All sizes" isSelected={!hasSizes} onPress={() => onChange([])} />
      </ChipScroller>
      <Sheet
        controller={sheet}
        title="Which sizes?"
        footer={<Button label="Show owners" onPress={applySizes} />}
      >
        <SizeGrid
          role="checkbox"
          sizeCategory={sizeCategory}
          selectedSizes={draftSizes}
          onPress={sizeUS => setDraftSizes(toggleValue(draftSizes, sizeUS))}
        />
      </Sheet>
    </>
  );
}
