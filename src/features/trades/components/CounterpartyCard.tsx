import type { ReactElement } from 'react';
import type { Trade, TradePair, TradeSide } from '../../../core/api/generated/types';
import { Card, Divider, Row } from '../../../ui/components/Layout';
import { MemberIdentity } from '../../../ui/components/MemberIdentity';
import { Text } from '../../../ui/components/Text';
import { describeCash } from '../../offers/offers.messages';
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
  return (
    <Card>
      <Row gap={10}>
        <MemberIdentity
          member={member}
          onPress={member.username === null ? undefined : () => onOpenMember(member.id)}
        />
        {trade.cashCents > 0 && (
          <Text variant="captionStrong">
            {describeCash(trade.cashCents, trade.cashPayerId !== member.id)}
          </Text>
        )}
      </Row>
      <Divider />
      <StatusHeading title={side.isMine ? 'You gave' : 'Their side'} statusPill={side.statusPill} />
      <TradePairList pairs={side.pairs} onOpenPair={onOpenPair} />
    </Card>
  );
}
