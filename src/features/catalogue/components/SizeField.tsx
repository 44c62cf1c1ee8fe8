import type { ReactElement } from 'react';
import type { SizeCategory } from '../../../core/api/generated/types';
import { PickerField } from '../../../ui/components/PickerField';
import { Sheet, useSheet, type SheetProps } from '../../../ui/components/Sheet';
import { formatSizeWithScale, SIZE_SCALE_LABELS } from '../sizes';
import { SizeGrid } from './SizeGrid';

interface SizeSelection {
  sizeCategory: SizeCategory;
  value: number | null;
  onChange(sizeUS: number): void;
}

export function SizeSheet({
  controller,
  sizeCategory,
  value,
  onChange,
}: SizeSelection & Pick<SheetProps, 'controller'>): ReactElement {
  return (
    <Sheet controller={controller} title={`Size · ${SIZE_SCALE_LABELS[sizeCategory]}`}>
      <SizeGrid
        sizeCategory={sizeCategory}
        selectedSizes={[value]}
        onPress={sizeUS => {
          onChange(sizeUS);
          controller.closeSheet();
        }}
      />
    </Sheet>
  );
}

interface SizeFieldProps extends SizeSelection {
  label: string;
  error?: string;
  hint?: string;
}

export function SizeField({ label, error, hint, ...selection }: SizeFieldProps): ReactElement {
  const sheet = useSheet();
  const valueLabel =
    selection.value === null
      ? undefined
      : formatSizeWithScale(selection.value, selection.sizeCategory);
  return (
    <>
      <PickerField
        label={label}
        valueLabel={valueLabel}
        placeholder="Choose a size"
        error={error}
        hint={hint}
        onPress={sheet.openSheet}
      />
      <SizeSheet controller={sheet} {...selection} />
    </>
  );
}
