import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import type {
  CashPayer,
  CashTerms,
  OfferDetail,
  OfferQuote,
  OfferSide,
  PairSnapshot,
} from '../../core/api/generated/types';
import { useForm, type Form } from '../../core/forms/useForm';
import {
  findAmountError,
  formatCashText,
  offerFormSchema,
  toCashTerms,
  type OfferFormValues,
} from './offerForm';
import { offerKeys } from './offers.keys';
import { describeDraftCost } from './offers.messages';
import type { OfferDraft } from './offers.service';
import { getItemIds, isSameCash } from './offerTerms';
import { readCachedCandidates } from './useCandidatePairs';
import { useOfferQuote, useSendOffer } from './useOffers';
import { usePairSelection, type PairSelection } from './usePairSelection';

export interface OfferDraftEditor {
  selections: Record<OfferSide, PairSelection>;
  form: Form<OfferFormValues>;
  cash: CashTerms;
  cashError: string | undefined;
  /** Undefined until both sides have a pair and the server has priced them. */
  balancingCash: CashTerms | undefined;
  /** What the sender would pay, or else what the draft still needs. */
  summary: string | undefined;
  isChanged: boolean;
  canSend: boolean;
  setCash(cash: CashTerms): void;
  setCashPayer(cashPayer: CashPayer): void;
  setCashText(cashText: string): void;
}

function readCachedDraftPairs(
  queryClient: QueryClient,
  side: OfferSide,
  draft: OfferDraft,
): PairSnapshot[] {
  const parentOffer =
    draft.parentOfferId &&
    queryClient.getQueryData<OfferDetail>(offerKeys.detail(draft.parentOfferId));
  const cachedPairs = parentOffer
    ? [...parentOffer.fromItems, ...parentOffer.toItems]
    : readCachedCandidates(queryClient, side, draft.toUserId);
  return cachedPairs.filter(pair => draft[`${side}ItemIds`].includes(pair.itemId));
}

/** Without a quote, which is the case offline, the pre-filled pairs come from the query cache. */
function useSideSelection(
  side: OfferSide,
  draft: OfferDraft,
  quote: OfferQuote | undefined,
): PairSelection {
  const queryClient = useQueryClient();
  const [cachedPairs] = useState(() => readCachedDraftPairs(queryClient, side, draft));
  return usePairSelection(quote?.[`${side}Items`] ?? cachedPairs);
}

export function useOfferDraft(
  initialDraft: OfferDraft,
  initialQuote: OfferQuote | undefined,
  onSent: () => void,
): OfferDraftEditor {
  const isCounter = initialDraft.parentOfferId !== undefined;
  const from = useSideSelection('from', initialDraft, initialQuote);
  const to = useSideSelection('to', initialDraft, initialQuote);
  const draft = {
    ...initialDraft,
    fromItemIds: getItemIds(from.pairs),
    toItemIds: getItemIds(to.pairs),
  };
  const quote = useOfferQuote(draft);
  const sendOffer = useSendOffer(isCounter ? 'Counter sent' : 'Offer sent');

  const initialCash = {
    cashPayer: initialDraft.cashPayer,
    cashText: formatCashText(initialDraft.cashCents),
  };
  const form = useForm<OfferFormValues, OfferFormValues>({
    initialValues: { cash: initialCash },
    schema: offerFormSchema,
    async onSubmit(values) {
      await sendOffer.mutateAsync({ ...draft, ...toCashTerms(values.cash) });
      onSent();
    },
  });

  const cash = toCashTerms(form.values.cash);
  const amountError = findAmountError(form.values.cash.cashText);
  const hasBothSides = from.pairs.length > 0 && to.pairs.length > 0;
  const isChanged = from.isChanged || to.isChanged || !isSameCash(cash, toCashTerms(initialCash));
  const isUnchangedCounter = isCounter && !isChanged;

  function describeDraft(): string | undefined {
    if (!hasBothSides) {
      return 'Pick at least one pair on each side.';
    }
    if (isUnchangedCounter) {
      return 'Change a pair or the cash to counter.';
    }
    const fee = quote.data?.fees.find(({ pairCount }) => pairCount === from.pairs.length);
    return fee && !amountError
      ? describeDraftCost(cash.cashPayer === 'from' ? cash.cashCents : 0, fee.feeCents)
      : undefined;
  }

  return {
    selections: { from, to },
    form,
    cash,
    cashError: amountError ?? form.getFieldError('cash'),
    balancingCash: hasBothSides && !quote.isPlaceholderData ? quote.data?.balancingCash : undefined,
    summary: describeDraft(),
    isChanged,
    canSend: hasBothSides && !isUnchangedCounter && !amountError,
    setCash: ({ cashCents, cashPayer }) =>
      form.setValue('cash', { cashPayer, cashText: formatCashText(cashCents) }),
    setCashPayer: cashPayer =>
      form.setValue('cash', {
        cashPayer,
        cashText: cashPayer === 'none' ? '' : form.values.cash.cashText,
      }),
    setCashText: cashText =>
      form.setValue('cash', {
        cashText,
        cashPayer: form.values.cash.cashPayer === 'to' ? 'to' : 'from',
      }),
  };
}
