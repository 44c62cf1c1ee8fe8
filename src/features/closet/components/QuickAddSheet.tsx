import type { ReactElement } from 'react';
import type { ClosetItem, Shoe, Willingness } from '../../../core/api/generated/types';
import { useForm } from '../../../core/forms/useForm';
import { Button } from '../../../ui/components/Button';
import { Column, Row, Section } from '../../../ui/components/Layout';
import { ErrorNotice, OfflineNote } from '../../../ui/components/Notice';
import { Pill } from '../../../ui/components/Pill';
import { Sheet, type SheetController } from '../../../ui/components/Sheet';
import { FieldMessage } from '../../../ui/components/TextField';
import { useCurrentUser } from '../../account/useAccount';
import { SIZE_SCALE_LABELS } from '../../catalogue/sizes';
import { CONDITION_LABELS, describeBox } from '../closet.messages';
import { createDefaultValues, pairFormSchema } from '../pairForm';
import { useAddPair } from '../useClosetMutations';
import { ShoeHeading } from './ShoeHeading';
import { SizeScroller } from './SizeScroller';
import { WillingnessField } from './WillingnessField';

/** The choices that the full form starts with. */
export interface PairPreset {
  shoeId: string;
  sizeUS?: number;
  willingness?: Willingness;
}

interface QuickAddSheetProps {
  controller: SheetController<Shoe>;
  /** Replaces the member's own size. */
  initialSizeUS?: number | null;
  onAdded?(item: ClosetItem): void;
  onOpenFullForm(preset: PairPreset): void;
}

function QuickAddForm({
  shoe,
  controller,
  initialSizeUS,
  onAdded,
  onOpenFullForm,
}: QuickAddSheetProps & { shoe: Shoe }): ReactElement {
  const defaultValues = createDefaultValues(useCurrentUser(), shoe);
  const addPair = useAddPair();
  const form = useForm({
    initialValues: { ...defaultValues, sizeUS: initialSizeUS ?? defaultValues.sizeUS },
    schema: pairFormSchema,
    async onSubmit(fields) {
      const item = await addPair.mutateAsync({ ...fields, shoeId: shoe.id, photoUrls: [] });
      await controller.closeSheet();
      onAdded?.(item);
    },
  });
  const { sizeUS, willingness, condition, hasBox } = form.values;

  async function openFullForm(): Promise<void> {
    await controller.closeSheet();
    onOpenFullForm({ shoeId: shoe.id, sizeUS: sizeUS ?? undefined, willingness });
  }

  return (
    <>
      <ShoeHeading shoe={shoe} overline="Quick add" />
      <Section title={`Size · ${SIZE_SCALE_LABELS[shoe.sizeCategory]}`} gap={8}>
        <SizeScroller
          sizeCategory={shoe.sizeCategory}
          value={sizeUS}
          onChange={size => form.setValue('sizeUS', size)}
        />
        <FieldMessage error={form.getFieldError('sizeUS')} />
      </Section>
      <WillingnessField
        value={willingness}
        onChange={value => form.setValue('willingness', value)}
      />
      <Row wraps gap={8}>
        {[CONDITION_LABELS[condition], describeBox(hasBox), 'Stock photo'].map(label => (
          <Pill key={label} icon="check" label={label} />
        ))}
      </Row>
      <Column gap={6}>
        <ErrorNotice error={form.submitError} />
        <OfflineNote action="add this pair" />
        <Button
          label="Add to Closet"
          isLoading={form.isSubmitting}
          requiresNetwork
          onPress={form.submitForm}
        />
        <Button label="Add photos or change details" variant="plain" onPress={openFullForm} />
      </Column>
    </>
  );
}

/** Adds a deadstock pair of the shoe that `controller` opened with. Every field is pre-filled. */
export function QuickAddSheet(props: QuickAddSheetProps): ReactElement {
  const shoe = props.controller.value;
  return (
    <Sheet controller={props.controller}>
      {shoe && <QuickAddForm key={shoe.id} shoe={shoe} {...props} />}
    </Sheet>
  );
}
