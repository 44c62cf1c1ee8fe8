import { useState, type ReactElement } from 'react';
import type { ClosetItem } from '../../../core/api/generated/types';
import { Button } from '../../../ui/components/Button';
import { Sheet, useSheet } from '../../../ui/components/Sheet';
import { Text } from '../../../ui/components/Text';
import { SizeGrid } from '../../catalogue/components/SizeGrid';
import { formatSizeWithScale } from '../../catalogue/sizes';

interface SizeSwapButtonProps {
  pair: ClosetItem;
  onFindOwners(sizeUS: number): void;
}

export function SizeSwapButton({ pair, onFindOwners }: SizeSwapButtonProps): ReactElement {
  const sheet = useSheet();
  const [sizeUS, setSizeUS] = useState(pair.sizeUS);
  const { sizeCategory } = pair.shoe;
  const isSameSize = sizeUS === pair.sizeUS;

  async function findOwners(): Promise<void> {
    await sheet.closeSheet();
    onFindOwners(sizeUS);
  }

  return (
    <>
      <Button
        label="Swap size"
        variant="secondary"
        icon="swap-horizontal"
        onPress={sheet.openSheet}
      />
      <Sheet
        controller={sheet}
        title="Which size do you need?"
        footer={
          <Button
            label={
              isSameSize
                ? 'Choose another size'
                : `See owners in ${formatSizeWithScale(sizeUS, sizeCategory)}`
            }
            disabled={isSameSize}
            onPress={findOwners}
          />
        }
      >
        <Text colour="secondaryText">
          Trade your {formatSizeWithScale(pair.sizeUS, sizeCategory)} for the same shoe in another
          size.
        </Text>
        <SizeGrid sizeCategory={sizeCategory} selectedSizes={[sizeUS]} onPress={setSizeUS} />
      </Sheet>
    </>
  );
}
