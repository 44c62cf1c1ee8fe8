import type { ReactElement } from 'react';
import type { FailEvidence, Trade, TradePair } from '../../../core/api/generated/types';
import { Card, Divider } from '../../../ui/components/Layout';
import { Text } from '../../../ui/components/Text';
import { describeRelisting } from '../trades.messages';
import { EvidenceDetails } from './EvidenceDetails';
import { TradePairRow } from './TradePairRow';

interface FailedPairCardProps {
  trade: Trade;
  pair: TradePair;
  evidence: FailEvidence;
  onOpenPair(pair: TradePair): void;
}

export function FailedPairCard({
  trade,
  pair,
  evidence,
  onOpenPair,
}: FailedPairCardProps): ReactElement {
  const relistingMessage = describeRelisting(trade, pair);
  return (
    <Card>
      <TradePairRow pair={pair} onOpenPair={onOpenPair} />
      <Divider />
      <EvidenceDetails evidence={evidence} review={trade.review} />
      {relistingMessage !== undefined && (
        <Text variant="caption" colour="secondaryText">
          {relistingMessage}
        </Text>
      )}
    </Card>
  );
}
