import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_FLAW_NOTE_LENGTH } from '../../../core/api/generated/constants';
import type { Condition, Shoe } from '../../../core/api/generated/types';
import { Button } from '../../../ui/components/Button';
import { Column, Row, Section } from '../../../ui/components/Layout';
import { ErrorNotice, OfflineNote } from '../../../ui/components/Notice';
import { OptionSheet } from '../../../ui/components/OptionSheet';
import { PickerField } from '../../../ui/components/PickerField';
import { Footer, ScrollBody } from '../../../ui/components/Screen';
import { SegmentedControl } from '../../../ui/components/SegmentedControl';
import { useSheet } from '../../../ui/components/Sheet';
import { Skeleton, SkeletonBlock } from '../../../ui/components/Skeleton';
import { Text } from '../../../ui/components/Text';
import { TextField } from '../../../ui/components/TextField';
import { useIsNarrowLayout } from '../../../ui/hooks/useIsNarrowLayout';
import { CONTROL_HEIGHT } from '../../../ui/tokens';
import { SizeField } from '../../catalogue/components/SizeField';
import { PhotoField } from '../../media/components/PhotoField';
import {
  CONDITION_LABELS,
  CONDITION_OPTIONS,
  describeBox,
  WILLINGNESS_DETAILS,
} from '../closet.messages';
import type { PairFormState } from '../usePairForm';
import { ShoeHeading } from './ShoeHeading';
import { WillingnessField } from './WillingnessField';

const MIN_WIDTH_FOR_TWO_FIELDS = 310;
const BOX_SEGMENTS = [true, false].map(value => ({ value, label: describeBox(value) }));

const PHOTO_MESSAGES: Record<Condition, { hint: string; deniedMessage: string }> = {
  deadstock: {
    hint: 'Optional for deadstock. Without your own, we show the stock photo.',
    deniedMessage: 'Allow access in Settings, or save this pair with the stock photo.',
  },
  used: {
    hint: 'Show both sides, the soles, the size tag and any flaws.',
    deniedMessage:
      'A used pair needs at least one photo, so collectors can see its condition. Allow access in Settings.',
  },
};

interface PairFormProps {
  shoe: Shoe;
  state: PairFormState;
  submitLabel: string;
  /** The write that a submission starts. */
  mutation: { isPending: boolean; error: Error | null };
  /** An imported pair can be edited before it has photos. */
  allowsMissingPhotos?: boolean;
}

/** Children go between the shoe and the fields. */
export function PairForm({
  shoe,
  state: { form, uploads },
  submitLabel,
  mutation,
  allowsMissingPhotos,
  children,
}: PropsWithChildren<PairFormProps>): ReactElement {
  const conditionSheet = useSheet();
  const isNarrow = useIsNarrowLayout(MIN_WIDTH_FOR_TWO_FIELDS);
  const { sizeUS, condition, hasBox, willingness } = form.values;
  const isPhotoMissing =
    condition === 'used' && uploads.photos.length === 0 && !allowsMissingPhotos;
  const blockingMessage = isPhotoMissing
    ? 'Add at least one photo of a used pair.'
    : uploads.unfinishedMessage;

  return (
    <>
      <ScrollBody gap={20}>
        <ShoeHeading shoe={shoe} overline={shoe.brand} />
        {children}
        <Row wraps gap={10} align="flex-start">
          <Column style={isNarrow ? styles.fullWidth : styles.size}>
            <SizeField
              label="Size"
              sizeCategory={shoe.sizeCategory}
              value={sizeUS}
              error={form.getFieldError('sizeUS')}
              onChange={value => form.setValue('sizeUS', value)}
            />
          </Column>
          <Column style={isNarrow ? styles.fullWidth : styles.condition}>
            <PickerField
              label="Condition"
              valueLabel={CONDITION_LABELS[condition]}
              placeholder="Choose a condition"
              onPress={conditionSheet.openSheet}
            />
          </Column>
        </Row>
        <PhotoField uploads={uploads} hasCover {...PHOTO_MESSAGES[condition]} />
        <Section title="Original box" gap={8}>
          <SegmentedControl
            role="radio"
            label="Original box"
            segments={BOX_SEGMENTS}
            value={hasBox}
            onChange={value => form.setValue('hasBox', value)}
          />
        </Section>
        <WillingnessField
          value={willingness}
          hint={WILLINGNESS_DETAILS[willingness]}
          onChange={value => form.setValue('willingness', value)}
        />
        <TextField
          label="Flaws (optional)"
          placeholder="Light creasing on the left toe, torn box lid…"
          hint="Our centre checks the pair against its listing, so mention anything it would notice."
          multiline
          maxLength={MAX_FLAW_NOTE_LENGTH}
          {...form.bindTextField('flawNote')}
        />
      </ScrollBody>
      <Footer>
        <ErrorNotice error={mutation.error} />
        <OfflineNote action="save this pair" />
        {blockingMessage !== undefined && (
          <Text aria-live="polite" variant="caption" colour="secondaryText" align="center">
            {blockingMessage}
          </Text>
        )}
        <Button
          label={submitLabel}
          isLoading={mutation.isPending}
          disabled={blockingMessage !== undefined}
          requiresNetwork
          onPress={form.submitForm}
        />
      </Footer>
      <OptionSheet
        controller={conditionSheet}
        title="Condition"
        options={CONDITION_OPTIONS}
        value={condition}
        onChange={value => form.setValue('condition', value)}
      />
    </>
  );
}

export function PairFormSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Row gap={14}>
        <SkeletonBlock width={100} height={100} />
        <Column flex={1} gap={10}>
          <SkeletonBlock height={22} />
          <SkeletonBlock width="55%" />
        </Column>
      </Row>
      <SkeletonBlock height={CONTROL_HEIGHT} />
      <SkeletonBlock width="66%" height={112} />
      <SkeletonBlock height={CONTROL_HEIGHT} />
      <SkeletonBlock height={CONTROL_HEIGHT} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  fullWidth: { width: '100%' },
  size: { flex: 1 },
  condition: { flex: 1.15 },
});
