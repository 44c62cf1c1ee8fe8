import type { TradeSegment } from './tradeList.service';

export const tradeListKeys = {
  list: (segment: TradeSegment) => ['trades', 'list', segment] as const,
  /** Under `trades`, which both offer and trade changes invalidate. */
  actionCounts: ['trades', 'action-counts'] as const,
};
