import type { ReactElement } from 'react';
import { ConfirmSheet } from '../../../ui/components/ConfirmSheet';
import { Row } from '../../../ui/components/Layout';
import { Pill } from '../../../ui/components/Pill';
import { formatCount } from '../../../ui/format/text';
import { describeOffer } from '../closet.messages';
import type { PairEditor } from '../usePairEditor';

/** Asks before an edit that expires pending offers. */
export function OfferExpirySheet({ editor }: { editor: PairEditor }): ReactElement {
  const offers = editor.warningSheet.value?.offers ?? [];
  return (
    <ConfirmSheet
      controller={editor.warningSheet}
      title={`This ends ${formatCount(offers.length, 'offer')}`}
      message="An offer is for the pair as it’s listed now, so it expires when you make this change. We’ll tell the other collector."
      confirmLabel="Save anyway"
      isDestructive
      mutation={editor.mutation}
      onConfirm={editor.confirmChanges}
    >
      <Row wraps gap={8}>
        {offers.map(offer => (
          <Pill key={offer.id} label={describeOffer(offer)} />
        ))}
      </Row>
    </ConfirmSheet>
  );
}
