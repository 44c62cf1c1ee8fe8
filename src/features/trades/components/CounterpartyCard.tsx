import type { ReactElement } from 'react';
import type { Trade, TradePair, TradeSide } from '../../../core/api/generated/types';
import { Card, Divider } from '../../../ui/components/Layout';
import { Text } from '../../../ui/components/Text';
import { formatAmount } from '../../../ui/format/money';
import { CounterpartyRow } from '../../offers/components/CounterpartyRow';
import { getTradeSides } from '../tradeSides';
import { CardHeading } from './CardHeading';
import { TradePairList } from './TradePairRow';

interface CounterpartyCardProps {
  trade: Trade;
  /** The side whose pairs the other trader is sending or receiving. */
  side: TradeSide;
  onOpenMember(userId: string): void;
  onOpenPair(pair: TradePair): void;
}

export function CounterpartyCard({
  trade,
  side,
  onOpenMember,
  onOpenPair,
}: CounterpartyCardProps): ReactElement {
  const { member } = getTradeSides(trade).otherSide;
  const cashPayerName = trade.cashPayerId === member.id ? 'them' : 'you';
  return (
    <Card>
      <CounterpartyRow member={member} onOpenMember={onOpenMember} />
      <Divider />
      <CardHeading title={side.isMine ? 'You gave' : 'Their side'} statusPill={side.statusPill} />
      <TradePairList pairs={side.pairs} onOpenPair={onOpenPair} />
      {trade.cashCents > 0 && (
        <Text variant="caption" colour="secondaryText">
          Agreed with {formatAmount(trade.cashCents)} cash from {cashPayerName}.
        </Text>
      )}
    </Card>
  );
}
