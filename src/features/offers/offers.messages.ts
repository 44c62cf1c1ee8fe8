import type { Offer, OfferSide, OfferStatus, PairSnapshot } from '../../core/api/generated/types';
import type { PillProps } from '../../ui/components/Pill';
import { formatAmount, formatEstimate } from '../../ui/format/money';
import { formatUsername, joinDetails } from '../../ui/format/text';
import { formatDate, formatDateTime } from '../../ui/format/time';
import { formatSizeWithScale } from '../catalogue/sizes';

/** In a draft, `from` is always the viewer. */
export const DRAFT_SIDE_LABELS: Record<OfferSide, { title: string; closet: string }> = {
  from: { title: 'You give', closet: 'your Closet' },
  to: { title: 'You get', closet: 'their Closet' },
};

export const OFFER_STATUS_PILLS: Record<OfferStatus, PillProps> = {
  pending: { label: 'Pending', tone: 'accent' },
  countered: { label: 'Countered' },
  accepted: { label: 'Accepted', tone: 'success' },
  declined: { label: 'Declined', tone: 'danger' },
  cancelled: { label: 'Cancelled' },
  expired: { label: 'Expired' },
};

/** "US 10.5 · $310 · Used". */
export function describePairValue(pair: PairSnapshot): string {
  return joinDetails(
    formatSizeWithScale(pair.sizeUS, pair.shoe.sizeCategory),
    formatEstimate(pair.estimatedValueCents),
    pair.condition === 'used' && 'Used',
  );
}

/** "Your offer" or "Their counter". */
export function describeOfferKind(viewerSide: OfferSide, isCounter: boolean): string {
  return `${viewerSide === 'from' ? 'Your' : 'Their'} ${isCounter ? 'counter' : 'offer'}`;
}

export function describeCash(cashCents: number, isViewerPayer: boolean): string {
  return cashCents === 0
    ? 'No cash'
    : `${isViewerPayer ? 'You' : 'They'} add ${formatAmount(cashCents)}`;
}

export function describeTerms(
  giveNames: string,
  getNames: string,
  cashCents: number,
  isViewerPayer: boolean,
): string {
  return joinDetails(
    `You give ${giveNames} and get ${getNames}`,
    describeCash(cashCents, isViewerPayer),
  );
}

export function describeDraftCost(cashCents: number, feeCents: number): string {
  const fee = formatAmount(feeCents);
  return cashCents === 0
    ? `If accepted you pay only the ${fee} fee.`
    : `If accepted you pay ${formatAmount(cashCents + feeCents)}: ${formatAmount(cashCents)} cash and a ${fee} fee.`;
}

/** What is happening, and what to do by when. */
export function describeOfferState(offer: Offer): { title: string; message: string } {
  const username = formatUsername(offer.counterparty.username);
  const isSender = offer.viewerSide === 'from';
  const closedMessage = `It closed on ${formatDate(offer.updatedAt)}. Nobody was charged.`;
  switch (offer.status) {
    case 'pending': {
      const deadline = formatDateTime(offer.expiresAt);
      const action = offer.parentOfferId ? 'countered your offer' : 'sent you an offer';
      return isSender
        ? {
            title: 'Waiting for an answer',
            message: `${username} has until ${deadline} to answer.`,
          }
        : { title: 'Your move', message: `${username} ${action}. Answer by ${deadline}.` };
    }
    case 'countered':
      return {
        title: 'This offer was countered',
        message: `${isSender ? username : 'You'} replaced it with a newer version.`,
      };
    case 'accepted':
      return {
        title: 'It’s a trade',
        message: `${isSender ? username : 'You'} accepted this offer on ${formatDate(offer.updatedAt)}.`,
      };
    case 'declined':
      return {
        title: isSender ? 'They declined your offer' : 'You declined this offer',
        message: closedMessage,
      };
    case 'cancelled':
      return {
        title: isSender ? 'You cancelled this offer' : 'They cancelled this offer',
        message: closedMessage,
      };
    case 'expired':
      return { title: 'This offer expired', message: offer.expiryMessage ?? closedMessage };
  }
}
