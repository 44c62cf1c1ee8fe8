import type { ReactElement } from 'react';
import type { PairDetail } from '../../../core/api/generated/types';
import { Button, ButtonRow } from '../../../ui/components/Button';
import { Column } from '../../../ui/components/Layout';
import { useConfirmListing } from '../useClosetMutations';
import { SizeSwapButton } from './SizeSwapButton';

export interface OwnPairActionsProps {
  pair: PairDetail;
  onEdit(): void;
  onOpenTrade(tradeId: string): void;
  onFindSizeSwap(sizeUS: number): void;
}

/** The next step for one of my pairs in its current state. */
export function OwnPairActions({
  pair,
  onEdit,
  onOpenTrade,
  onFindSizeSwap,
}: OwnPairActionsProps): ReactElement {
  const confirmListing = useConfirmListing(pair.id);
  const { lockTradeId } = pair;

  if (lockTradeId !== null) {
    return (
      <Button
        label={pair.inspectionHold ? 'Track the return' : 'View the trade'}
        onPress={() => onOpenTrade(lockTradeId)}
      />
    );
  }
  if (pair.inspectionHold === 'needs_correction') {
    return (
      <Column gap={4}>
        <Button label="Correct the listing" requiresNetwork onPress={onEdit} />
        <Button
          label="Confirm it as listed"
          variant="plain"
          isLoading={confirmListing.isPending}
          requiresNetwork
          onPress={confirmListing.mutate}
        />
      </Column>
    );
  }
  return (
    <ButtonRow>
      {pair.isOfferable && <SizeSwapButton pair={pair} onFindOwners={onFindSizeSwap} />}

      <Button
        label={pair.needsPhotos ? 'Add photos' : 'Edit pair'}
        requiresNetwork
        onPress={onEdit}
      />
    </ButtonRow>
  );
}
