import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_FLAW_NOTE_LENGTH, MAX_IMPORT_QUANTITY } from '../../../core/api/generated/constants';
import type { ImportRow } from '../../../core/api/generated/types';
import { IconButton } from '../../../ui/components/IconButton';
import { Row, Section } from '../../../ui/components/Layout';
import { PickerField } from '../../../ui/components/PickerField';
import { Text } from '../../../ui/components/Text';
import { TextField } from '../../../ui/components/TextField';
import { CONTROL_HEIGHT } from '../../../ui/tokens';
import { SizeGrid } from '../../catalogue/components/SizeGrid';
import { formatSizeWithScale } from '../../catalogue/sizes';
import type { RowChanges } from '../corrections';
import { getSizeCategory } from '../rowShoes';
import type { Preview } from '../useImportDraft';
import { PairAttributeFields } from './PairAttributeFields';

function QuantityStepper({
  value,
  onChange,
}: {
  value: number | null;
  onChange(quantity: number): void;
}): ReactElement {
  const quantity = value ?? 0;
  return (
    <Section title="Pairs" gap={8}>
      <Row gap={10} style={styles.stepper}>
        <IconButton
          icon="minus"
          label="Fewer pairs"
          variant="muted"
          disabled={quantity <= 1}
          onPress={() => onChange(quantity - 1)}
        />
        <Text variant="bodyStrong" aria-live="polite">
          {quantity}
        </Text>
        <IconButton
          icon="plus"
          label="More pairs"
          variant="muted"
          disabled={quantity >= MAX_IMPORT_QUANTITY}
          onPress={() => onChange(quantity + 1)}
        />
      </Row>
    </Section>
  );
}

interface RowFieldsProps {
  /** The row with the unsaved changes applied. */
  row: ImportRow;
  shoesById: Preview['shoesById'];
  onChange(changes: RowChanges): void;
}

export function RowFields({ row, shoesById, onChange }: RowFieldsProps): ReactElement {
  const [isPickingSize, setIsPickingSize] = useState(false);
  const sizeCategory = getSizeCategory(row, shoesById);
  const sizeError = row.problems.find(problem => problem.field === 'sizeUS')?.message;

  return (
    <>
      <Row gap={14} align="flex-start">
        <View style={styles.fill}>
          <PickerField
            label="Size"
            valueLabel={
              row.sizeUS === null ? undefined : formatSizeWithScale(row.sizeUS, sizeCategory)
            }
            placeholder={sizeError ? 'Choose a size' : row.source.size}
            error={row.sizeUS === null ? sizeError : undefined}
            onPress={() => setIsPickingSize(!isPickingSize)}
          />
        </View>
        <QuantityStepper value={row.quantity} onChange={quantity => onChange({ quantity })} />
      </Row>
      {isPickingSize && (
        <SizeGrid
          sizeCategory={sizeCategory}
          selectedSizes={[row.sizeUS]}
          onPress={sizeUS => {
            onChange({ sizeUS });
            setIsPickingSize(false);
          }}
        />
      )}
      <PairAttributeFields values={row} onChange={onChange} />
      <TextField
        label="Flaw note"
        placeholder="Optional"
        multiline
        maxLength={MAX_FLAW_NOTE_LENGTH}
        value={row.flawNote}
        error={
          row.flawNote.length > MAX_FLAW_NOTE_LENGTH
            ? `Shorten it to ${MAX_FLAW_NOTE_LENGTH} characters.`
            : undefined
        }
        onChangeText={flawNote => onChange({ flawNote })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  stepper: { minHeight: CONTROL_HEIGHT },
});
