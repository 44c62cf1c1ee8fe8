import type { Trade, TradeSide } from '../../core/api/generated/types';

export function getTradeSides(trade: Trade): { ownSide: TradeSide; otherSide: TradeSide } {
  const ownSide = trade.sides.find(side => side.isMine);
  const otherSide = trade.sides.find(side => !side.isMine);
  if (!ownSide || !otherSide) {
    throw new Error(`Trade ${trade.id} must have exactly one side with isMine`);
  }
  return { ownSide, otherSide };
}
