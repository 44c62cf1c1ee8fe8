import type { ReactElement } from 'react';
import type { ImportDefaults, ImportRow } from '../../../core/api/generated/types';
import { Section } from '../../../ui/components/Layout';
import { SegmentedControl } from '../../../ui/components/SegmentedControl';
import { ATTRIBUTE_CHOICES } from '../imports.messages';

const FIELDS = ['condition', 'hasBox', 'willingness'] as const;

interface PairAttributeFieldsProps {
  values: Partial<Pick<ImportRow, keyof ImportDefaults>>;
  onChange(changes: ImportDefaults): void;
}

export function PairAttributeFields({
  values,
  onChange,
}: PairAttributeFieldsProps): ReactElement[] {
  return FIELDS.map(field => {
    const { label, options } = ATTRIBUTE_CHOICES[field];
    return (
      <Section key={field} title={label} gap={8}>
        <SegmentedControl<ImportDefaults[typeof field]>
          role="radio"
          label={label}
          segments={options.map(option => ({ value: option.value, label: option.label }))}
          value={values[field] ?? null}
          onChange={value => onChange({ [field]: value })}
        />
      </Section>
    );
  });
}
