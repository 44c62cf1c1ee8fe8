import { ESTIMATE_TRADE_COUNT, MIN_ESTIMATE_TRADE_COUNT } from '../../core/api/generated/constants';
import type { SizeMarket, SuggestedOffer } from '../../core/api/generated/types';
import { formatAmount } from '../../ui/format/money';

export function describeEstimateSource({ estimateSource, tradeCount }: SizeMarket): string {
  return estimateSource === 'trades'
    ? `Median of the last ${Math.min(tradeCount, ESTIMATE_TRADE_COUNT)} trades in this size`
    : `Catalogue value, until this size has ${MIN_ESTIMATE_TRADE_COUNT} trades`;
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
