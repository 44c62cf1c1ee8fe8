import type { ReactElement } from 'react';
import type { ClosetItem, SizeMarket } from '../../../core/api/generated/types';
import { ListRow } from '../../../ui/components/ListRow';
import { formatCount, formatNumber } from '../../../ui/format/text';
import { useShoeDetail } from '../../market/useMarket';

function describeDemand({ demand, availableCount }: SizeMarket): string | undefined {
  return demand === 0
    ? undefined
    : `${formatCount(demand, 'collector wants', 'collectors want')} this size, with ${formatNumber(availableCount)} up for trade`;
}

export function MarketDataRow({
  pair,
  onPress,
}: {
  pair: ClosetItem;
  onPress(): void;
}): ReactElement {
  const market = useShoeDetail(pair.shoeId, pair.sizeUS).data?.selectedSize;
  return (
    <ListRow
      icon="chart-line"
      title="Market data"
      detail={(market && describeDemand(market)) ?? 'Value, demand and past trades'}
      onPress={onPress}
    />
  );
}
