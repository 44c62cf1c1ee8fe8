import type { ReactElement } from 'react';
import type { Trade, TradePair, TradeSide } from '../../../core/api/generated/types';
import { Card, Divider, Row } from '../../../ui/components/Layout';
import { MemberIdentity } from '../../../ui/components/MemberIdentity';
import { Text } from '../../../ui/components/Text';
import { formatAmount } from '../../../ui/format/money';
import { getTradeSides } from '../tradeSides';
import { StatusHeading } from './StatusHeading';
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
      <Row>
        <MemberIdentity
          member={member}
          onPress={member.username === null ? undefined : () => onOpenMember(member.id)}
        />
      </Row>
      <Divider />
      <StatusHeading title={side.isMine ? 'You gave' : 'Their side'} statusPill={side.statusPill} />
      <TradePairList pairs={side.pairs} onOpenPair={onOpenPair} />
      {trade.cashCents > 0 && (
        <Text variant="caption" colour="secondaryText">
          Agreed with {formatAmount(trade.cashCents)} cash from {cashPayerName}.
        </Text>
      )}
    </Card>
  );
}
