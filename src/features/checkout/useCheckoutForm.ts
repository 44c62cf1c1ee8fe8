import { useState } from 'react';
import type { Trade } from '../../core/api/generated/types';
import { useServices } from '../../core/device/ServicesContext';
import { AppError } from '../../core/errors/AppError';
import { useForm, type Form } from '../../core/forms/useForm';
import { useApiMutation } from '../../core/queries/useApiMutation';
import { useTradeMutation } from '../trades/useTrade';
import { cardSchema, EMPTY_CARD_VALUES, type CardValues } from './cardForm';
import { LATE_DECLINE_ERROR } from './checkout.messages';
import { capturePayment, startCheckout } from './checkout.service';

/**
 * Submitting creates a payment, authorises the card at the provider and captures the payment. Each
 * API write is its own mutation, with its own idempotency key, and neither receives the card.
 */
export function useCheckoutForm({ id: tradeId, charge }: Trade): Form<CardValues> {
  const services = useServices();
  const checkout = useApiMutation({
    mutationFn: api => startCheckout(api, tradeId),
    invalidates: ['trades'],
    errorDisplay: 'inline',
  });
  const capture = useTradeMutation(
    (api, paymentId: string) => capturePayment(api, tradeId, paymentId),
    'Payment received',
  );

  const [wasProcessing, setWasProcessing] = useState(false);
  if (charge.status === 'processing' && !wasProcessing) {
    setWasProcessing(true);
  }

  const form = useForm({
    initialValues: EMPTY_CARD_VALUES,
    schema: cardSchema,
    async onSubmit(card) {
      setWasProcessing(false);
      const payment = await checkout.mutateAsync();
      await services.card.authoriseCard(payment, card);
      await capture.mutateAsync(payment.paymentId);
    },
  });

  // Once the bank declines a processing charge, "no need to pay again" is no longer true.
  const isDeclinedLate = wasProcessing && charge.status === 'unpaid';
  return isDeclinedLate ? { ...form, submitError: new AppError(LATE_DECLINE_ERROR) } : form;
}
