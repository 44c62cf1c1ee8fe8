import type { ReactElement } from 'react';
import type { Trade } from '../../../core/api/generated/types';
import { Button } from '../../../ui/components/Button';
import { EmptyState } from '../../../ui/components/EmptyState';
import { describeClosedCheckout } from '../checkout.messages';
import { useCheckoutForm } from '../useCheckoutForm';
import { CheckoutForm } from './CheckoutForm';

interface CheckoutViewProps {
  trade: Trade;
  onEditAddress(): void;
  onOpenTrade(): void;
}

/** Owns the form state, so that a charge that is processing and then declined keeps its error. */
export function CheckoutView({
  trade,
  onEditAddress,
  onOpenTrade,
}: CheckoutViewProps): ReactElement {
  const form = useCheckoutForm(trade);
  return trade.allowedActions.includes('pay') ? (
    <CheckoutForm trade={trade} form={form} onEditAddress={onEditAddress} />
  ) : (
    <EmptyState icon="credit-card-clock-outline" {...describeClosedCheckout(trade)}>
      <Button label="View the trade" onPress={onOpenTrade} />
    </EmptyState>
  );
}
