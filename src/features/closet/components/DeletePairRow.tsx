import type { ReactElement } from 'react';
import type { PairDetail } from '../../../core/api/generated/types';
import { Button } from '../../../ui/components/Button';
import { ConfirmSheet } from '../../../ui/components/ConfirmSheet';
import { ListRow } from '../../../ui/components/ListRow';
import { Sheet, useSheet } from '../../../ui/components/Sheet';
import { Text } from '../../../ui/components/Text';
import { useDeletePair } from '../useClosetMutations';
import { PairOfferList } from './PairOfferList';
import { PairRow } from './PairRow';

interface DeletePairRowProps {
  pair: PairDetail;
  onOpenOffer(offerId: string): void;
  onDeleted(): void;
}

/** Confirms a delete, or lists the offers that block it. */
export function DeletePairRow({ pair, onOpenOffer, onDeleted }: DeletePairRowProps): ReactElement {
  const confirmSheet = useSheet();
  const blockedSheet = useSheet();
  const deletePair = useDeletePair(pair.id, () => confirmSheet.closeSheet().then(onDeleted));
  const offerCount = pair.pendingOffers.length;

  async function openOffer(offerId: string): Promise<void> {
    await blockedSheet.closeSheet();
    onOpenOffer(offerId);
  }

  return (
    <>
      <ListRow
        icon="trash-can-outline"
        title="Delete pair"
        isDestructive
        trailing={null}
        onPress={offerCount > 0 ? blockedSheet.openSheet : confirmSheet.openSheet}
      />
      <ConfirmSheet
        controller={confirmSheet}
        title="Delete this pair?"
        message="It leaves your Closet with its photos. You can’t undo this."
        confirmLabel="Delete"
        isDestructive
        mutation={deletePair}
        onConfirm={deletePair.mutate}
      >
        <PairRow pair={pair} />
      </ConfirmSheet>
      <Sheet
        controller={blockedSheet}
        title={
          offerCount === 1 ? 'This pair is in an offer' : `This pair is in ${offerCount} offers`
        }
      >
        <Text colour="secondaryText">
          Decline or cancel {offerCount === 1 ? 'it' : 'them'} first, then you can delete the pair.
        </Text>
        <PairOfferList offers={pair.pendingOffers} onOpenOffer={openOffer} />
        <Button label="Not now" variant="plain" onPress={blockedSheet.closeSheet} />
      </Sheet>
    </>
  );
}
