import { formatMoney, sumCents } from '../../money.js';
import { formatUsername } from '../../text.js';
import { hasFailed } from '../inspections/verdicts.rules.js';
import { isTrusted } from '../members/members.rules.js';
import { getChargeAmounts, getTotalCents } from '../payments/payments.rules.js';
import { findInbound } from '../shipments/shipments.rules.js';
import { describeCause, describeMoney, getOutcomePill } from './outcome.messages.js';
import { getSituation, type Situation } from './situation.rules.js';
import { getOtherSide, isAborted, type SideState, type TradeState } from './tradeState.rules.js';
import { PAYMENT_WINDOW_HOURS, SHIPPING_WINDOW_DAYS } from './tradeStatus.rules.js';
import type { StatusPill } from './tradeSummary.schemas.js';
import { getPairWords, joinSentences, type PairWords } from './wording.js';

const TRUSTED_WAITING_MESSAGE = 'Your pair is verified; waiting on the other pair';

/** These need the member’s attention more than the reason why the trade ended does. */
const PARCEL_PROBLEMS: Situation[] = ['address_needed', 'undeliverable', 'lost'];

interface SituationMessage {
  situation: Situation;
  statusPill: StatusPill;
  headline: string;
  explanation: string;
}

interface TemplateInput {
  state: TradeState;
  side: SideState;
  mine: PairWords;
  theirs: PairWords;
  otherName: string;
}

interface TemplateOutput {
  /** Defaults to the outcome of an aborted trade. */
  statusPill?: StatusPill;
  headline: string;
  nextStep?: string;
}

function describePaymentDue({ state, side, otherName }: TemplateInput): TemplateOutput {
  const statusPill: StatusPill = { label: 'Payment due', tone: 'accent' };
  const amount = formatMoney(getTotalCents(getChargeAmounts(state.trade, side)));
  if (side.userId === state.trade.primaryPayerId) {
    return {
      statusPill,
      headline: `Pay ${amount} to secure this trade`,
      nextStep: `You and ${otherName} have a deal. Pay within ${PAYMENT_WINDOW_HOURS} hours of agreeing, or it’s cancelled.`,
    };
  }
  return {
    statusPill,
    headline: `Pay your ${amount} fee to get your label`,
    nextStep:
      state.trade.status === 'awaiting_payment'
        ? `You and ${otherName} have a deal. Your label is ready once you’ve both paid.`
        : `We have the payment from ${otherName}. Pay and ship within ${SHIPPING_WINDOW_DAYS} days of it, or the trade is cancelled.`,
  };
}

/** Leads with the money for a trader who gets a refund and did not fail. */
function getReturnHeadline({ side, mine }: TemplateInput, parcelOnlyHeadline: string): string {
  const refundCents = sumCents(side.refunds, getTotalCents);
  return refundCents > 0 && !hasFailed(side)
    ? `Your ${mine.pair} and your ${formatMoney(refundCents)} are coming back`
    : parcelOnlyHeadline;
}

const TEMPLATES: Record<Situation, (input: TemplateInput) => TemplateOutput> = {
  payment_due: describePaymentDue,
  payment_processing: () => ({
    statusPill: { label: 'Confirming payment', tone: 'neutral' },
    headline: 'We’re confirming your payment',
    nextStep: 'There’s no need to pay again. We’ll tell you as soon as your bank answers.',
  }),
  awaiting_other_payment: ({ otherName }) => ({
    statusPill: { label: 'Waiting for their payment', tone: 'neutral' },
    headline: 'You’ve paid, so it’s their turn',
    nextStep: `If ${otherName} doesn’t pay in time, the trade is cancelled and you’re refunded in full.`,
  }),
  shipment_due: ({ side, mine }) => ({
    statusPill: { label: 'Ready to ship', tone: 'accent' },
    headline: `Ship your ${mine.pair} to our centre`,
    nextStep: joinSentences(
      !findInbound(side)?.trackingNumber && 'We’re preparing your prepaid label.',
      `Pack ${mine.it} in one sturdy box with the label on it.`,
      `The carrier must scan it within ${SHIPPING_WINDOW_DAYS} days of the trade being secured.`,
    ),
  }),
  inbound_in_transit: ({ side, mine }) => ({
    statusPill: { label: 'On its way to us', tone: 'neutral' },
    headline: `Your ${mine.pair} ${mine.is} on ${mine.its} way to our centre`,
    nextStep:
      findInbound(side)?.status === 'undeliverable'
        ? 'The carrier couldn’t deliver your parcel to us. Our staff are following it up.'
        : 'We’ll tell you as soon as your parcel arrives.',
  }),
  in_inspection: ({ mine }) => ({
    statusPill: { label: 'At our centre', tone: 'neutral' },
    headline: `Your ${mine.pair} ${mine.has} reached our centre`,
    nextStep: 'We aim to inspect every parcel within one day.',
  }),
  awaiting_other_pair: ({ side, theirs, otherName }) => ({
    statusPill: { label: 'Authenticating', tone: 'neutral' },
    headline: isTrusted(side.user) ? TRUSTED_WAITING_MESSAGE : 'Authentication is under way',
    nextStep: `Both parcels ship once we’ve checked the ${theirs.pair} from ${otherName} too.`,
  }),
  onward_pending: ({ theirs }) => ({
    statusPill: { label: 'Verified', tone: 'success' },
    headline: 'Both sides passed inspection',
    nextStep: `We’re packing your new ${theirs.pair}. You can change your address until the parcel ships.`,
  }),
  onward_in_transit: ({ theirs }) => ({
    statusPill: { label: 'On its way to you', tone: 'success' },
    headline: `Your new ${theirs.pair} ${theirs.is} on ${theirs.its} way`,
    nextStep: 'The trade completes when both parcels are delivered.',
  }),
  onward_delivered: ({ theirs, otherName }) => ({
    statusPill: { label: 'Delivered', tone: 'success' },
    headline: `Your new ${theirs.pair} ${theirs.has} arrived`,
    nextStep: `Your Closet updates once the parcel to ${otherName} is delivered too.`,
  }),
  complete: ({ theirs, otherName }) => ({
    statusPill: { label: 'Complete', tone: 'success' },
    headline: `Your new ${theirs.pair} ${theirs.is} in your Closet`,
    nextStep: `Your trade with ${otherName} is complete.`,
  }),
  do_not_ship: ({ side, mine }) =>
    findInbound(side)
      ? {
          headline: `Don’t ship your ${mine.pair}`,
          nextStep:
            'Your label no longer works. If your parcel is already on its way, we’ll send it back.',
        }
      : {
          headline: `This trade is off, so keep your ${mine.pair}`,
          nextStep: `You can offer your ${mine.pair} again.`,
        },
  return_on_arrival: ({ mine }) => ({
    headline: `We’ll send your ${mine.pair} straight back`,
    nextStep: 'Your parcel is still on its way to us. We’ll return it, tracked, when it arrives.',
  }),
  address_needed: ({ mine }) => ({
    statusPill: { label: 'Address needed', tone: 'accent' },
    headline: `Tell us where to send your ${mine.pair}`,
    nextStep: 'Your parcel is safe at our centre until you give us an address.',
  }),
  return_pending: input => ({
    headline: getReturnHeadline(input, `We’re sending your ${input.mine.pair} back to you`),
    nextStep: 'You can change your address until the parcel ships.',
  }),
  return_in_transit: input => {
    const { pair, is, its } = input.mine;
    return { headline: getReturnHeadline(input, `Your ${pair} ${is} on ${its} way back to you`) };
  },
  return_delivered: ({ mine }) => ({ headline: `Your ${mine.pair} ${mine.is} back with you` }),
  undeliverable: () => ({
    statusPill: { label: 'Couldn’t deliver', tone: 'danger' },
    headline: 'Confirm your address and we’ll ship again',
    nextStep: 'The carrier couldn’t deliver your parcel, so we’re holding it for you.',
  }),
  lost: ({ state }) => ({
    statusPill: { label: 'Parcel lost', tone: 'danger' },
    headline: 'We’re sorry, the carrier lost your parcel',
    nextStep: isAborted(state.trade)
      ? 'This trade is off, and you pay no fee for it.'
      : 'You pay no fee for this trade.',
  }),
};

/** What the member of `side` reads at the top of the trade, and in notifications. */
export function describeSituation(state: TradeState, side: SideState): SituationMessage {
  const situation = getSituation(state, side);
  const otherSide = getOtherSide(state, side);
  const { statusPill, headline, nextStep } = TEMPLATES[situation]({
    state,
    side,
    mine: getPairWords(side),
    theirs: getPairWords(otherSide),
    otherName: formatUsername(otherSide.user.username),
  });
  return {
    situation,
    statusPill: statusPill ?? getOutcomePill(state, side),
    headline,
    explanation: joinSentences(
      isAborted(state.trade) && !PARCEL_PROBLEMS.includes(situation) && describeCause(state, side),
      nextStep ?? '',
      describeMoney(state, side),
    ),
  };
}
