import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { PastTrade, SizeCategory } from '../../../core/api/generated/types';
import { Column, Row } from '../../../ui/components/Layout';
import { Text } from '../../../ui/components/Text';
import { formatAmount, formatEstimate } from '../../../ui/format/money';
import { joinDetails } from '../../../ui/format/text';
import { formatDate } from '../../../ui/format/time';
import { formatSizeWithScale } from '../../catalogue/sizes';

interface PastTradeRowProps {
  trade: PastTrade;
  sizeCategory: SizeCategory;
}

export function PastTradeRow({ trade, sizeCategory }: PastTradeRowProps): ReactElement {
  const size = formatSizeWithScale(trade.sizeUS, sizeCategory);
  const date = formatDate(trade.at);
  const value = `Valued at ${formatEstimate(trade.valueCents)}`;
  const cash = trade.cashCents > 0 ? `${formatAmount(trade.cashCents)} cash` : 'No cash';
  return (
    <Row
      accessible
      aria-label={joinDetails(`Traded ${date}`, size, cash, value)}
      gap={12}
      style={styles.row}
    >
      <Column flex={1}>
        <Text variant="bodyStrong">{size}</Text>
        <Text variant="caption" colour="secondaryText">
          {date}
        </Text>
      </Column>
      <Column align="flex-end">
        <Text variant="bodyStrong">{value}</Text>
        <Text variant="caption" colour="secondaryText">
          {cash}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10 },
});
