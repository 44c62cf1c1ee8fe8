import { useEffect, useRef, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import type { Trade } from '../../../core/api/generated/types';
import type { Form } from '../../../core/forms/useForm';
import { Button } from '../../../ui/components/Button';
import { DiscardGuard } from '../../../ui/components/DiscardGuard';
import { ErrorNotice, Notice, OfflineNote } from '../../../ui/components/Notice';
import { Footer, ScrollBody } from '../../../ui/components/Screen';
import { formatExactAmount } from '../../../ui/format/money';
import { useIsKeyboardVisible } from '../../../ui/hooks/useIsKeyboardVisible';
import { useCurrentUser } from '../../account/useAccount';
import { AddressCard } from '../../trades/components/AddressCard';
import { DeadlineBanner } from '../../trades/components/DeadlineBanner';
import { ChargeCard } from '../../trades/components/MoneyCards';
import type { CardValues } from '../cardForm';
import { CardFields } from './CardFields';
import { CheckoutSummary } from './CheckoutSummary';

interface CheckoutFormProps {
  trade: Trade;
  form: Form<CardValues>;
  onEditAddress(): void;
}

export function CheckoutForm({ trade, form, onEditAddress }: CheckoutFormProps): ReactElement {
  const { address } = useCurrentUser();
  const scrollView = useRef<ScrollView>(null);
  const isKeyboardVisible = useIsKeyboardVisible();

  // The card fields are last while the keyboard is open, so this keeps all three above it.
  useEffect(() => {
    if (isKeyboardVisible) {
      scrollView.current?.scrollToEnd();
    }
  }, [isKeyboardVisible]);

  return (
    <>
      <ScrollBody ref={scrollView} gap={12}>
        <DeadlineBanner deadline={trade.deadline} />
        <CheckoutSummary trade={trade} />
        <ChargeCard charge={trade.charge} />
        {address ? (
          <AddressCard address={address} onChange={onEditAddress} />
        ) : (
          <Notice
            icon="map-marker-outline"
            title="We need your address first"
            message="It goes on your prepaid label. The other trader never sees it."
          />
        )}
        <CardFields form={form} />
        {!isKeyboardVisible && (
          <Notice
            icon="shield-check-outline"
            message="If their side doesn’t pass inspection, you’re refunded in full. We never see your card number."
          />
        )}
      </ScrollBody>
      <Footer>
        <ErrorNotice error={form.submitError} />
        <OfflineNote action="pay" />
        {address ? (
          <Button
            label={`Pay ${formatExactAmount(trade.charge.amountCents)}`}
            icon="lock-outline"
            isLoading={form.isSubmitting}
            requiresNetwork
            onPress={form.submitForm}
          />
        ) : (
          <Button label="Add shipping address" onPress={onEditAddress} />
        )}
      </Footer>
      <DiscardGuard hasUnsavedChanges={form.isDirty && !form.isSubmitting} />
    </>
  );
}
