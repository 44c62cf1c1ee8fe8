import { useState, type ReactElement } from 'react';
import type { ClosetItem, Shoe, Willingness } from '../../../core/api/generated/types';
import { Button } from '../../../ui/components/Button';
import { Row, Section } from '../../../ui/components/Layout';
import { ErrorNotice, OfflineNote } from '../../../ui/components/Notice';
import { Pill } from '../../../ui/components/Pill';
import { Sheet, type SheetController } from '../../../ui/components/Sheet';
import { FieldMessage } from '../../../ui/components/TextField';
import { useCurrentUser } from '../../account/useAccount';
import { SIZE_SCALE_LABELS } from '../../catalogue/sizes';
import { CONDITION_LABELS, describeBox, MISSING_SIZE_MESSAGE } from '../closet.messages';
import { createDefaultValues, type PairFormValues } from '../pairForm';
import { useAddPair } from '../useClosetMutations';
import { ShoeHeading } from './ShoeHeading';
import { SizeScroller } from './SizeScroller';
import { WillingnessField } from './WillingnessField';

interface QuickAddChoices {
  sizeUS?: number;
  willingness?: Willingness;
}

/** The choices that the full form starts with. */
export interface PairPreset extends QuickAddChoices {
  shoeId: string;
}

interface QuickAddFieldsProps {
  shoe: Shoe;
  values: PairFormValues;
  onChange(choices: QuickAddChoices): void;
}

function QuickAddFields({ shoe, values, onChange }: QuickAddFieldsProps): ReactElement {
  const fixedLabels = [
    CONDITION_LABELS[values.condition],
    describeBox(values.hasBox),
    'Stock photo',
  ];
  return (
    <>
      <ShoeHeading shoe={shoe} overline="Quick add" />
      <Section title={`Size · ${SIZE_SCALE_LABELS[shoe.sizeCategory]}`} gap={8}>
        <SizeScroller
          sizeCategory={shoe.sizeCategory}
          value={values.sizeUS}
          onChange={sizeUS => onChange({ sizeUS })}
        />
        {values.sizeUS === null && <FieldMessage hint={MISSING_SIZE_MESSAGE} />}
      </Section>
      <WillingnessField
        value={values.willingness}
        onChange={willingness => onChange({ willingness })}
      />
      <Row wraps gap={8}>
        {fixedLabels.map(label => (
          <Pill key={label} icon="check" label={label} />
        ))}
      </Row>
    </>
  );
}

interface QuickAddSheetProps {
  controller: SheetController<Shoe>;
  /** Replaces the member's own size. */
  initialSizeUS?: number;
  onAdded?(item: ClosetItem): void;
  onOpenFullForm(preset: PairPreset): void;
}

/** Adds a deadstock pair of the shoe that `controller` opened with. Every field is pre-filled. */
export function QuickAddSheet({
  controller,
  initialSizeUS,
  onAdded,
  onOpenFullForm,
}: QuickAddSheetProps): ReactElement {
  const user = useCurrentUser();
  const [choices, setChoices] = useState<QuickAddChoices>({});
  const addPair = useAddPair(item => controller.closeSheet().then(() => onAdded?.(item)));
  const shoe = controller.value;

  function resetSheet(): void {
    setChoices({});
    if (addPair.error) {
      addPair.reset();
    }
  }

  if (!shoe) {
    return <Sheet controller={controller} />;
  }
  const values = createDefaultValues(user, shoe, { sizeUS: initialSizeUS, ...choices });
  const { sizeUS, willingness } = values;
  const preset = { shoeId: shoe.id, sizeUS: sizeUS ?? undefined, willingness };

  const actions = (
    <>
      <ErrorNotice error={addPair.error} />
      <OfflineNote action="add this pair" />
      <Button
        label="Add to Closet"
        disabled={sizeUS === null}
        isLoading={addPair.isPending}
        requiresNetwork
        onPress={() =>
          sizeUS && addPair.mutate({ ...values, sizeUS, shoeId: shoe.id, photoUrls: [] })
        }
      />
      <Button
        label="Add photos or change details"
        variant="plain"
        disabled={addPair.isPending}
        onPress={() => controller.closeSheet().then(() => onOpenFullForm(preset))}
      />
    </>
  );
  return (
    <Sheet controller={controller} footer={actions} onClose={resetSheet}>
      <QuickAddFields
        shoe={shoe}
        values={values}
        onChange={changes => setChoices({ ...choices, ...changes })}
      />
    </Sheet>
  );
}
