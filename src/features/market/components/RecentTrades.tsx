import { Fragment, type ReactElement } from 'react';
import type { ShoeDetail } from '../../../core/api/generated/types';
import { Divider, Section } from '../../../ui/components/Layout';
import { ListRow } from '../../../ui/components/ListRow';
import { Text } from '../../../ui/components/Text';
import { formatCount } from '../../../ui/format/text';
import { PastTradeRow } from './PastTradeRow';

interface RecentTradesProps {
  detail: ShoeDetail;
  onOpenTradeHistory(): void;
}

export function RecentTrades({ detail, onOpenTradeHistory }: RecentTradesProps): ReactElement {
  if (detail.tradeCount === 0) {
    return (
      <Section title="Recent trades">
        <Text colour="secondaryText">
          No one has traded this shoe here yet. Yours could be the first.
        </Text>
      </Section>
    );
  }
  return (
    <Section title="Recent trades" gap={0}>
      {detail.recentTrades.map(trade => (
        <Fragment key={trade.id}>
          <PastTradeRow trade={trade} sizeCategory={detail.sizeCategory} />
          <Divider />
        </Fragment>
      ))}
      <ListRow
        title="All trades"
        detail={`${formatCount(detail.tradeCount, 'pair')} traded`}
        onPress={onOpenTradeHistory}
      />
    </Section>
  );
}
