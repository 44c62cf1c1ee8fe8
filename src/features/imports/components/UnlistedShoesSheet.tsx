import { useState, type ReactElement } from 'react';
import type { ImportCorrection } from '../../../core/api/generated/types';
import { Button } from '../../../ui/components/Button';
import { Icon } from '../../../ui/components/Icon';
import { Column } from '../../../ui/components/Layout';
import { ListRow } from '../../../ui/components/ListRow';
import { Sheet, type SheetController } from '../../../ui/components/Sheet';
import { Text } from '../../../ui/components/Text';
import { formatCount, formatNumber, joinDetails } from '../../../ui/format/text';
import { toggleValue } from '../../../ui/toggleValue';
import { SIZE_CATEGORY_LABELS } from '../../catalogue/catalogue.messages';
import type { ShoeProposal } from '../rowShoes';

/** A sheet mounts all its children, and a file can propose thousands of shoes. */
const PAGE_LENGTH = 50;

interface UnlistedShoesSheetProps {
  controller: SheetController<ShoeProposal[]>;
  onConfirm(corrections: ImportCorrection[]): void;
}

/** Lists the unlisted shoes that the import would create. The member can deselect some. */
export function UnlistedShoesSheet({
  controller,
  onConfirm,
}: UnlistedShoesSheetProps): ReactElement {
  const proposals = controller.value ?? [];
  const [excludedSkus, setExcludedSkus] = useState<string[]>([]);
  const [visibleCount, setVisibleCount] = useState(PAGE_LENGTH);
  const selectedProposals = proposals.filter(({ shoe }) => !excludedSkus.includes(shoe.sku));
  const hiddenCount = proposals.length - visibleCount;

  async function confirmSelection(): Promise<void> {
    await controller.closeSheet();
    onConfirm(
      selectedProposals.flatMap(({ rowNumbers }) =>
        rowNumbers.map(row => ({ row, isUnlisted: true })),
      ),
    );
  }

  return (
    <Sheet
      controller={controller}
      title="Add as unlisted"
      footer={
        <Button
          label={`Confirm ${formatCount(selectedProposals.length, 'shoe')}`}
          disabled={selectedProposals.length === 0}
          onPress={confirmSelection}
        />
      }
    >
      <Text colour="secondaryText">
        These pairs are imported with the rest. Others can see them and trade for them once our team
        has checked each shoe. Untick one to fix it yourself.
      </Text>
      <Column>
        {proposals.slice(0, visibleCount).map(({ shoe }) => {
          const isSelected = !excludedSkus.includes(shoe.sku);
          return (
            <ListRow
              key={shoe.sku}
              role="checkbox"
              aria-checked={isSelected}
              title={shoe.name}
              detail={joinDetails(
                shoe.brand,
                shoe.sku,
                SIZE_CATEGORY_LABELS[shoe.sizeCategory],
                shoe.colourway,
              )}
              trailing={<Icon name={isSelected ? 'check-circle' : 'circle-outline'} />}
              onPress={() => setExcludedSkus(skus => toggleValue(skus, shoe.sku))}
            />
          );
        })}
      </Column>
      {hiddenCount > 0 && (
        <Button
          label={`Show more (${formatNumber(hiddenCount)} left)`}
          variant="muted"
          onPress={() => setVisibleCount(visibleCount + PAGE_LENGTH)}
        />
      )}
    </Sheet>
  );
}
