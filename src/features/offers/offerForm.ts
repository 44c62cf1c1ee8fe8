import * as z from 'zod/mini';
import { MAX_CASH_CENTS } from '../../core/api/generated/constants';
import type { CashPayer, CashTerms } from '../../core/api/generated/types';
import { formatAmount } from '../../ui/format/money';

/** A comma separates thousands before three digits, and is a decimal mark before fewer. */
const AMOUNT_PATTERN = /^(\d{1,3}(?:,\d{3})+|\d*)(?:[.,](\d{0,2}))?$/;

export interface CashValues {
  cashPayer: CashPayer;
  cashText: string;
}

/** Zero for an empty field, and undefined if `text` is not an amount in dollars. */
export function parseCashCents(text: string): number | undefined {
  const match = AMOUNT_PATTERN.exec(text.trim());
  if (!match) {
    return undefined;
  }
  const [, dollars = '', cents = ''] = match;
  return Number(dollars.replace(/,/g, '')) * 100 + Number(cents.padEnd(2, '0'));
}

export function formatCashText(cashCents: number): string {
  return cashCents === 0 ? '' : (cashCents / 100).toFixed(cashCents % 100 === 0 ? 0 : 2);
}

export function findAmountError(cashText: string): string | undefined {
  const cashCents = parseCashCents(cashText);
  if (cashCents === undefined) {
    return 'Enter an amount in dollars, such as 40.';
  }
  return cashCents > MAX_CASH_CENTS
    ? `Cash can be at most ${formatAmount(MAX_CASH_CENTS)}.`
    : undefined;
}

/** An amount that is missing or invalid counts as no cash. */
export function toCashTerms({ cashPayer, cashText }: CashValues): CashTerms {
  const cashCents = parseCashCents(cashText) ?? 0;
  return cashCents === 0 || cashPayer === 'none'
    ? { cashCents: 0, cashPayer: 'none' }
    : { cashCents, cashPayer };
}

/** The amount and its payer are one field, so that they change and are validated together. */
export interface OfferFormValues {
  cash: CashValues;
}

export const offerFormSchema = z.object({
  cash: z
    .object({
      cashPayer: z.enum(['from', 'to', 'none']),
      cashText: z.string().check(
        z.refine(text => !findAmountError(text), {
          error: issue => findAmountError(String(issue.input)),
        }),
      ),
    })
    .check(
      z.refine(
        cash => toCashTerms(cash).cashPayer === cash.cashPayer,
        'Enter an amount, or choose No cash.',
      ),
    ),
});
