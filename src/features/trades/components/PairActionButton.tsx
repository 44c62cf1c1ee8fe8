import type { ReactElement } from 'react';
import type { TradePair } from '../../../core/api/generated/types';
import { Button, type ButtonProps } from '../../../ui/components/Button';
import { Sheet, useSheet } from '../../../ui/components/Sheet';
import { PairRow } from '../../closet/components/PairRow';

interface PairActionButtonProps extends Pick<ButtonProps, 'label' | 'variant'> {
  pairs: TradePair[];
  onSelectPair(pair: TradePair): void;
}

/** Acts on the only one of `pairs`, or asks which one first. */
export function PairActionButton({
  pairs,
  onSelectPair,
  ...buttonProps
}: PairActionButtonProps): ReactElement {
  const sheet = useSheet();
  const onlyPair = pairs.length === 1 ? pairs[0] : undefined;
  return (
    <>
      <Button
        {...buttonProps}
        onPress={onlyPair ? () => onSelectPair(onlyPair) : sheet.openSheet}
      />
      <Sheet controller={sheet} title="Which pair?">
        {pairs.map(pair => (
          <PairRow
            key={pair.itemId}
            pair={pair}
            imageSize={56}
            onPress={() => sheet.closeSheet().then(() => onSelectPair(pair))}
          />
        ))}
      </Sheet>
    </>
  );
}
