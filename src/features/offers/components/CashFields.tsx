import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_CASH_CENTS } from '../../../core/api/generated/constants';
import type { CashPayer } from '../../../core/api/generated/types';
import { Pill } from '../../../ui/components/Pill';
import { SegmentedControl, type Segment } from '../../../ui/components/SegmentedControl';
import { Text } from '../../../ui/components/Text';
import { TextField } from '../../../ui/components/TextField';
import { Touchable } from '../../../ui/components/Touchable';
import { useIsNarrowLayout } from '../../../ui/hooks/useIsNarrowLayout';
import { MIN_TOUCH_SIZE, typography } from '../../../ui/tokens';
import { describeCash } from '../offers.messages';
import { isSameCash } from '../offerTerms';
import type { OfferDraftEditor } from '../useOfferDraft';

const CASH_PAYER_SEGMENTS: Segment<CashPayer>[] = [
  { value: 'from', label: 'I add cash' },
  { value: 'none', label: 'No cash' },
  { value: 'to', label: 'They add cash' },
];

const SHORT_CASH_PAYER_SEGMENTS: Segment<CashPayer>[] = [
  { value: 'from', label: 'I add' },
  { value: 'none', label: 'No cash' },
  { value: 'to', label: 'They add' },
];

const FULL_SEGMENTS_MIN_WIDTH = 310;
const FULL_SUGGESTION_MIN_WIDTH = 264;
const DIGIT_WIDTH = 14;

function BalanceSuggestion({ editor }: { editor: OfferDraftEditor }): ReactElement | null {
  const { balancingCash, cash } = editor;
  // The suggestion shares the field with the amount, and must never cover a digit of it.
  const isShortened = useIsNarrowLayout(
    FULL_SUGGESTION_MIN_WIDTH + editor.form.values.cash.cashText.length * DIGIT_WIDTH,
  );
  if (!balancingCash) {
    return null;
  }
  // The suggestion stops at the cash limit, where it may not cover the whole difference.
  const isAtLimit = balancingCash.cashCents === MAX_CASH_CENTS;
  if (isSameCash(cash, balancingCash)) {
    return isAtLimit ? <Pill label="Cash limit" /> : <Pill label="Even trade" tone="success" />;
  }
  const suggestion = describeCash(balancingCash.cashCents, balancingCash.cashPayer === 'from');
  const shortLabel = isAtLimit ? 'Closest' : 'Even it';
  const label = `${shortLabel}: ${suggestion.toLowerCase()}`;
  return (
    <Touchable
      aria-label={label}
      onPress={() => editor.setCash(balancingCash)}
      style={styles.suggestion}
    >
      <Pill label={isShortened ? shortLabel : label} tone="accent" />
    </Touchable>
  );
}

export function CashFields({ editor }: { editor: OfferDraftEditor }): ReactElement {
  const { cashPayer, cashText } = editor.form.values.cash;
  const isNarrowLayout = useIsNarrowLayout(FULL_SEGMENTS_MIN_WIDTH);
  return (
    <>
      <SegmentedControl
        label="Who adds cash"
        role="radio"
        segments={isNarrowLayout ? SHORT_CASH_PAYER_SEGMENTS : CASH_PAYER_SEGMENTS}
        value={cashPayer}
        onChange={editor.setCashPayer}
      />
      <TextField
        label="Cash in dollars"
        isLabelHidden
        value={cashText}
        error={editor.cashError}
        onChangeText={editor.setCashText}
        placeholder="0"
        inputMode="decimal"
        returnKeyType="done"
        maxLength={8}
        selectTextOnFocus
        leading={
          <Text
            aria-hidden
            variant="heading"
            colour={cashText ? 'text' : 'secondaryText'}
            style={styles.currency}
          >
            $
          </Text>
        }
        trailing={<BalanceSuggestion editor={editor} />}
        style={styles.amount}
      />
    </>
  );
}

const styles = StyleSheet.create({
  currency: { marginRight: -7 },
  amount: { fontFamily: typography.heading.fontFamily, fontSize: typography.heading.fontSize },
  suggestion: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
