import { useRef, type ReactElement } from 'react';
import { StyleSheet, type ScrollView } from 'react-native';
import { FAIL_REASONS, MAX_INSPECTION_NOTE_LENGTH } from '../../../core/api/generated/constants';
import type { InspectionPair } from '../../../core/api/generated/types';
import { Button } from '../../../ui/components/Button';
import { Chip } from '../../../ui/components/Chip';
import { DiscardGuard } from '../../../ui/components/DiscardGuard';
import { Row, Section } from '../../../ui/components/Layout';
import { Footer, ScrollBody } from '../../../ui/components/Screen';
import { FieldMessage, TextField } from '../../../ui/components/TextField';
import { CONTROL_HEIGHT } from '../../../ui/tokens';
import { PhotoField } from '../../media/components/PhotoField';
import { FooterMessage } from '../../offers/components/FooterMessage';
import { useFailForm, type FailFormOptions } from '../useFailForm';
import { InspectionHeader, type SideSelectionProps } from './InspectionHeader';
import { ListedPairCard } from './ListedPairCard';
import { VerdictButtons } from './VerdictButtons';

interface FailFormProps extends SideSelectionProps, FailFormOptions {
  pair: InspectionPair;
  onPass(): void;
  onClose(): void;
}

export function FailForm({
  pair,
  draft,
  onChange,
  onSubmit,
  onPass,
  onClose,
  ...selection
}: FailFormProps): ReactElement {
  const { uploads, blockingMessage, getFieldError, firstInvalidField, submitForm } = useFailForm({
    draft,
    onChange,
    onSubmit,
  });
  // The draft holds finished uploads only, so closing the form would lose the others.
  const hasUnfinishedUploads = uploads.unfinishedMessage !== undefined;
  const scrollView = useRef<ScrollView>(null);
  const reasonOffset = useRef(0);

  function submitOrShowError(): void {
    submitForm();
    if (firstInvalidField === 'reason') {
      scrollView.current?.scrollTo({ y: reasonOffset.current });
    } else if (firstInvalidField !== undefined) {
      scrollView.current?.scrollToEnd();
    }
  }

  return (
    <>
      <ScrollBody ref={scrollView} gap={10}>
        <InspectionHeader {...selection} disabled={hasUnfinishedUploads} />
        <ListedPairCard pair={pair}>
          <VerdictButtons
            shoeName={pair.shoe.name}
            isFailing
            disabled={hasUnfinishedUploads}
            onPass={onPass}
            onFail={onClose}
          />
        </ListedPairCard>
        <Section
          title="Reason"
          gap={8}
          onLayout={({ nativeEvent }) => {
            reasonOffset.current = nativeEvent.layout.y;
          }}
        >
          <Row role="radiogroup" aria-label="Reason" wraps gap={6}>
            {FAIL_REASONS.map(({ value, label }) => (
              <Chip
                key={value}
                role="radio"
                label={label}
                isSelected={draft.reason === value}
                onPress={() => onChange({ ...draft, reason: value })}
              />
            ))}
          </Row>
          <FieldMessage error={getFieldError('reason')} />
        </Section>
        <TextField
          label="Note for the sender"
          placeholder="Tell the sender what you found, and where"
          isLabelHidden
          multiline
          style={styles.note}
          maxLength={MAX_INSPECTION_NOTE_LENGTH}
          value={draft.note}
          error={getFieldError('note')}
          onChangeText={note => onChange({ ...draft, note })}
        />
        <PhotoField
          uploads={uploads}
          label="Photos for the sender"
          error={getFieldError('photoUrls')}
          deniedMessage="A fail needs a photo. Allow access in Settings. Your note is saved."
        />
        <Button
          label="Decide later"
          variant="plain"
          disabled={hasUnfinishedUploads}
          onPress={onClose}
        />
      </ScrollBody>
      <Footer>
        <FooterMessage
          offlineAction="record this fail"
          message={blockingMessage ?? selection.side.failConsequences.join(' ')}
          isError={blockingMessage !== undefined && !hasUnfinishedUploads}
        />
        <Button
          label="Review and confirm"
          disabled={hasUnfinishedUploads}
          requiresNetwork
          onPress={submitOrShowError}
        />
      </Footer>
      <DiscardGuard hasUnsavedChanges={hasUnfinishedUploads} />
    </>
  );
}

const styles = StyleSheet.create({
  // Starts at one line and grows, which keeps the photo buttons on screen.
  note: { minHeight: CONTROL_HEIGHT },
});
