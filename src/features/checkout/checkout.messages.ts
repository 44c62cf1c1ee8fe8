import type { Trade } from '../../core/api/generated/types';

export const LATE_DECLINE_ERROR = {
  code: 'card_declined',
  message:
    'Your payment didn’t go through, and you weren’t charged. Try again or use another card.',
};

/** Why a trade takes no payment now. */
export function describeClosedCheckout(trade: Trade): { title: string; message: string } {
  // Between its deadline and the job that cancels it, the trade's headline still asks for payment.
  return trade.situation === 'payment_due'
    ? { title: 'The time to pay has run out', message: 'You weren’t charged.' }
    : { title: trade.headline, message: trade.explanation };
}
