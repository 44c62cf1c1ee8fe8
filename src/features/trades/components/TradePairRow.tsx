import type { ReactElement } from 'react';
import type { TradePair } from '../../../core/api/generated/types';
import { Pill } from '../../../ui/components/Pill';
import { PairRow } from '../../closet/components/PairRow';
import { describeFailedPair } from '../trades.messages';

export function VerifiedPill(): ReactElement {
  return <Pill label="Verified" tone="success" icon="check-decagram" />;
}

interface TradePairRowProps {
  pair: TradePair;
  onOpenPair(pair: TradePair): void;
}

export function TradePairRow({ pair, onOpenPair }: TradePairRowProps): ReactElement {
  return (
    <PairRow
      pair={pair}
      details={pair.evidence && describeFailedPair(pair)}
      onPress={() => onOpenPair(pair)}
    >
      {pair.authResult === 'pass' && <VerifiedPill />}
    </PairRow>
  );
}

export interface TradePairListProps {
  pairs: TradePair[];
  onOpenPair(pair: TradePair): void;
}

export function TradePairList({ pairs, onOpenPair }: TradePairListProps): ReactElement[] {
  return pairs.map(pair => <TradePairRow key={pair.itemId} pair={pair} onOpenPair={onOpenPair} />);
}
