import { ESTIMATE_TRADE_COUNT, MIN_ESTIMATE_TRADE_COUNT } from '../../core/api/generated/constants';
import type { ShoeDetail, SizeMarket, SuggestedOffer } from '../../core/api/generated/types';
import { formatAmount, formatEstimate } from '../../ui/format/money';
import { formatCount } from '../../ui/format/text';

/** Lists show the catalogue value, so an estimate from trades is stated beside it. */
export function describeEstimateSource(
  { estimateSource, tradeCount }: SizeMarket,
  catalogueValueCents: number,
): string {
  if (estimateSource === 'catalogue') {
    return `Catalogue value, until this size has ${MIN_ESTIMATE_TRADE_COUNT} trades`;
  }
  const sampleCount = Math.min(tradeCount, ESTIMATE_TRADE_COUNT);
  return `Median of the last ${sampleCount} trades. Catalogue\u00a0value:\u00a0${formatEstimate(catalogueValueCents)}`;
}

/** While a newly selected `sizeUS` loads, `detail.ownerCount` is still the previous size's. */
export function describeOwnersAction(
  { ownerCount, selectedSize }: ShoeDetail,
  sizeUS: number,
): string {
  return ownerCount > 0 && selectedSize.sizeUS === sizeUS
    ? `See ${formatCount(ownerCount, 'owner')}`
    : 'See owners';
}

export function describeOfferAction({
  cashCents,
  cashPayer,
}: Pick<SuggestedOffer, 'cashCents' | 'cashPayer'>): string {
  if (cashPayer === 'none') {
    return 'Offer an even trade';
  }
  const amount = formatAmount(cashCents);
  return cashPayer === 'from' ? `Offer with ${amount} cash` : `Offer and ask for ${amount}`;
}
