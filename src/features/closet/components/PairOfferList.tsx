import type { ReactElement } from 'react';
import type { PairOffer } from '../../../core/api/generated/types';
import { Column } from '../../../ui/components/Layout';
import { ListRow } from '../../../ui/components/ListRow';
import { formatTimeLeft } from '../../../ui/format/time';
import { useCurrentTime } from '../../../ui/hooks/useCurrentTime';
import { describeOffer } from '../closet.messages';

interface PairOfferListProps {
  offers: PairOffer[];
  onOpenOffer(offerId: string): void;
}

export function PairOfferList({ offers, onOpenOffer }: PairOfferListProps): ReactElement {
  const now = useCurrentTime();
  return (
    <Column>
      {offers.map(offer => (
        <ListRow
          key={offer.id}
          icon={offer.isReceived ? 'arrow-bottom-left' : 'arrow-top-right'}
          title={describeOffer(offer)}
          detail={formatTimeLeft(offer.expiresAt, now)}
          onPress={() => onOpenOffer(offer.id)}
        />
      ))}
    </Column>
  );
}
