import type { ReactElement } from 'react';
import type { PairDetail } from '../../../core/api/generated/types';
import { Column, Divider, Section } from '../../../ui/components/Layout';
import { OfflineNote } from '../../../ui/components/Notice';
import { Footer, ScrollBody } from '../../../ui/components/Screen';
import { useIsOnline } from '../../../ui/hooks/useIsOnline';
import { WILLINGNESS_DETAILS } from '../closet.messages';
import { usePairEditor } from '../usePairEditor';
import { DeletePairRow } from './DeletePairRow';
import { OfferExpirySheet } from './OfferExpirySheet';
import { OwnPairActions, type OwnPairActionsProps } from './OwnPairActions';
import { MarketDataRow } from './MarketDataRow';
import { PairNotices } from './PairNotices';
import { PairOfferList } from './PairOfferList';
import { PairOverview } from './PairOverview';
import { ReturnCard } from './ReturnCard';
import { WillingnessField } from './WillingnessField';

/** Saves on each press. */
function WillingnessSwitch({
  pair,
  disabled,
}: {
  pair: PairDetail;
  disabled: boolean;
}): ReactElement {
  const editor = usePairEditor(pair);
  const isOnline = useIsOnline();
  const { isPending, variables, error } = editor.mutation;
  const willingness = (isPending && variables.willingness) || pair.willingness;
  return (
    <>
      <WillingnessField
        value={willingness}
        hint={isPending ? 'Saving…' : WILLINGNESS_DETAILS[willingness]}
        error={error?.message}
        disabled={disabled || isPending || !isOnline}
        onChange={value => value !== willingness && editor.requestChanges({ willingness: value })}
      />
      <OfferExpirySheet editor={editor} />
    </>
  );
}

interface OwnPairDetailProps extends OwnPairActionsProps {
  /** False while `pair` is placeholder data, whose pending offers are unknown. */
  hasLoadedOffers: boolean;
  onRefresh(): Promise<unknown>;
  onOpenOffer(offerId: string): void;
  onOpenShoe(): void;
  onDeleted(): void;
}

export function OwnPairDetail({
  hasLoadedOffers,
  onRefresh,
  onOpenOffer,
  onOpenShoe,
  onDeleted,
  ...actionProps
}: OwnPairDetailProps): ReactElement {
  const { pair, onOpenTrade } = actionProps;
  return (
    <>
      <ScrollBody onRefresh={onRefresh}>
        <PairOverview pair={pair}>
          <ReturnCard pair={pair} onOpenTrade={onOpenTrade} />
          <PairNotices pair={pair} />
        </PairOverview>
        {!pair.locked && !pair.inspectionHold && (
          <WillingnessSwitch pair={pair} disabled={!hasLoadedOffers} />
        )}
        {pair.pendingOffers.length > 0 && (
          <Section title="Pending offers" gap={0}>
            <PairOfferList offers={pair.pendingOffers} onOpenOffer={onOpenOffer} />
          </Section>
        )}
        <Column>
          <Divider />
          {!pair.awaitsApproval && <MarketDataRow pair={pair} onPress={onOpenShoe} />}
          {!pair.locked && (
            <DeletePairRow pair={pair} onOpenOffer={onOpenOffer} onDeleted={onDeleted} />
          )}
        </Column>
      </ScrollBody>
      <Footer>
        {!pair.locked && <OfflineNote action="change this pair" />}
        <OwnPairActions {...actionProps} />
      </Footer>
    </>
  );
}
