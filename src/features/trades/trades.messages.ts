import type {
  Card,
  Charge,
  Parcel,
  Refund,
  Trade,
  TradePair,
  TradeSide,
} from '../../core/api/generated/types';
import { joinDetails } from '../../ui/format/text';
import { formatSizeWithScale } from '../catalogue/sizes';
import { CONDITION_LABELS } from '../closet/closet.messages';

export const LABEL_ERROR = {
  code: 'label_unavailable',
  message: 'We couldn’t open your label. Check that this phone can open PDFs, then try again.',
};

const TRACKING_LABELS: Record<Parcel['kind'], string> = {
  inbound: 'Tracking to our centre',
  onward: 'Tracking to you',
  return: 'Return tracking',
};

export function describeTracking({ kind, carrier }: Parcel): string {
  return joinDetails(TRACKING_LABELS[kind], carrier);
}

/** "US 11 · listed as Deadstock". */
export function describeFailedPair({ sizeUS, shoe, condition }: TradePair): string {
  return joinDetails(
    formatSizeWithScale(sizeUS, shoe.sizeCategory),
    `listed as ${CONDITION_LABELS[condition]}`,
  );
}

/** What keeps a failed pair from being offered again, if anything does. */
export function describeRelisting(
  { review, outboundParcel, correctableItemIds }: Trade,
  pair: TradePair,
): string | undefined {
  if (review?.status === 'overturned' || outboundParcel?.status === 'lost') {
    return undefined;
  }
  if (pair.evidence?.reason === 'not_authentic') {
    return 'It stays yours, but can’t be offered on Crosslace.';
  }
  if (outboundParcel?.status !== 'delivered') {
    return 'Once it’s back, correct the listing to offer it again.';
  }
  return correctableItemIds.includes(pair.itemId)
    ? 'Correct the listing to offer it again.'
    : undefined;
}

/** "Visa ···· 4242", with non-breaking spaces. */
function describeCard(card: Card | null): string {
  return card ? [card.brand, '····', card.last4].join('\u00A0') : 'your card';
}

export function describeChargeTotal({ status, card }: Charge): string {
  return status === 'paid' ? `Paid with ${describeCard(card)}` : 'Total';
}

export function describeRefundTotal({ status, card }: Refund): string {
  return `${status === 'succeeded' ? 'Refunded' : 'Refund pending'} to ${describeCard(card)}`;
}

/** A line names its state only when it is ahead of the refund as a whole. */
export function describeRefundLine(line: Refund['lines'][number], refund: Refund): string {
  return joinDetails(line.label, line.status !== refund.status && 'refunded');
}

export function listPackingSteps({ pairs }: TradeSide, { carrier }: Parcel): string[] {
  const contents = pairs.length === 1 ? 'your pair' : `your ${pairs.length} pairs`;
  const shoeBoxes = pairs.length === 1 ? 'its shoe box' : 'every shoe box you listed';
  return [
    pairs.some(pair => pair.hasBox)
      ? `Pack ${contents}, with ${shoeBoxes}, inside one outer box.`
      : `Wrap ${contents} well and use one sturdy box.`,
    'Print both pages. Put the packing slip inside and tape the label on.',
    `Drop it off with ${carrier ?? 'the carrier'} and keep the receipt.`,
  ];
}
