import type { ShoeDetail, SizeMarket } from '../../core/api/generated/types';

/** `detail.sizes` omits the sizes that have no pair, Wishlist entry or trade. */
export function getSizeMarket(detail: ShoeDetail, sizeUS: number): SizeMarket {
  return (
    detail.sizes.find(size => size.sizeUS === sizeUS) ?? {
      sizeUS,
      estimatedValueCents: detail.estimatedValueCents,
      estimateSource: 'catalogue',
      tradeCount: 0,
      availableCount: 0,
      demand: 0,
    }
  );
}
