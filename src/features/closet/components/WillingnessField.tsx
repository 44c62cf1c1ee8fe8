import type { ReactElement } from 'react';
import type { Willingness } from '../../../core/api/generated/types';
import { Section } from '../../../ui/components/Layout';
import { SegmentedControl } from '../../../ui/components/SegmentedControl';
import { FieldMessage } from '../../../ui/components/TextField';
import { WILLINGNESS_OPTIONS } from '../closet.messages';

const LABEL = 'Willing to trade';
const SEGMENTS = WILLINGNESS_OPTIONS.map(({ value, label }) => ({ value, label }));

interface WillingnessFieldProps {
  value: Willingness;
  onChange(willingness: Willingness): void;
  hint?: string;
  error?: string;
  disabled?: boolean;
}

export function WillingnessField({ hint, error, ...props }: WillingnessFieldProps): ReactElement {
  return (
    <Section title={LABEL} gap={8}>
      <SegmentedControl role="radio" label={LABEL} segments={SEGMENTS} {...props} />
      <FieldMessage hint={hint} error={error} />
    </Section>
  );
}
