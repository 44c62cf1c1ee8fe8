import type { ReactElement } from 'react';
import { Column, Divider, Row } from '../../../ui/components/Layout';
import { Toolbar } from '../../../ui/components/Screen';
import { ShoeTile } from '../../../ui/components/ShoeTile';
import { Text } from '../../../ui/components/Text';
import { formatUsername, joinDetails } from '../../../ui/format/text';
import { useIsKeyboardVisible } from '../../../ui/hooks/useIsKeyboardVisible';
import { getTradeSides } from '../../trades/tradeSides';
import { useTrade } from '../../trades/useTrade';

/** Hidden while the keyboard is open, which leaves a small phone little room for messages. */
export function TradeContextBar({ tradeId }: { tradeId: string }): ReactElement | null {
  const { data: trade } = useTrade(tradeId);
  const isKeyboardVisible = useIsKeyboardVisible();
  if (!trade || isKeyboardVisible) {
    return null;
  }
  const { ownSide, otherSide } = getTradeSides(trade);
  const [firstPair] = ownSide.pairs;
  return (
    <>
      <Toolbar>
        <Row accessible gap={12}>
          {firstPair && <ShoeTile url={firstPair.coverUrl} size={48} />}
          <Column flex={1}>
            <Text variant="bodyStrong">Trade {trade.code}</Text>
            <Text variant="caption" colour="secondaryText" numberOfLines={1}>
              {joinDetails(trade.statusPill.label, formatUsername(otherSide.member.username))}
            </Text>
          </Column>
        </Row>
      </Toolbar>
      <Divider />
    </>
  );
}
