import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import type { Shoe, ShoeSubmission } from '../../../core/api/generated/types';
import { useForm } from '../../../core/forms/useForm';
import { Button, ButtonRow } from '../../../ui/components/Button';
import { DiscardGuard } from '../../../ui/components/DiscardGuard';
import { Card, Column, Section } from '../../../ui/components/Layout';
import { ErrorNotice, OfflineNote } from '../../../ui/components/Notice';
import { Footer, ScrollBody } from '../../../ui/components/Screen';
import { useSheet } from '../../../ui/components/Sheet';
import { Text } from '../../../ui/components/Text';
import { TextField } from '../../../ui/components/TextField';
import { joinDetails } from '../../../ui/format/text';
import { PhotoStrip } from '../../media/components/PhotoStrip';
import { describeSubmission } from '../catalogue.messages';
import { approvalFormSchema, createShoeFormValues } from '../shoeForm';
import { useApproveShoe } from '../useShoeReview';
import { DeclineSheet } from './DeclineSheet';
import { MergeSheet } from './MergeSheet';
import { ShoeFields } from './ShoeFields';
import { ShoeRow } from './ShoeRow';

interface ApprovalFormProps {
  submission: ShoeSubmission;
  onSearchCatalogue(): void;
  /** Must be stable across renders. */
  onReviewed(): void;
}

export function ApprovalForm({
  submission,
  onSearchCatalogue,
  onReviewed,
}: ApprovalFormProps): ReactElement {
  const { shoe, photoUrls, similarShoes } = submission;
  const approveShoe = useApproveShoe(shoe.id);
  const mergeSheet = useSheet<Shoe>();
  const declineSheet = useSheet();
  // A merge on the search screen closes this one from above, where its guard could not ask.
  const isFocused = useIsFocused();
  const [isReviewed, setIsReviewed] = useState(false);
  const finishReview = (): void => setIsReviewed(true);
  const form = useForm({
    initialValues: { ...createShoeFormValues(shoe), valueDollars: '', releaseDate: '' },
    schema: approvalFormSchema,
    async onSubmit({ valueDollars, releaseDate, ...corrections }) {
      await approveShoe.mutateAsync({
        ...corrections,
        estimatedValueCents: valueDollars * 100,
        releaseDate: releaseDate || undefined,
      });
      finishReview();
    },
  });

  // An effect, so that DiscardGuard is off before the screen closes.
  useEffect(() => {
    if (isReviewed) {
      onReviewed();
    }
  }, [isReviewed, onReviewed]);

  return (
    <>
      <ScrollBody>
        <Column gap={4}>
          <Text role="heading" variant="heading">
            {shoe.name}
          </Text>
          <Text>{joinDetails(shoe.sku, shoe.colourway)}</Text>
          <Text variant="caption" colour="secondaryText">
            {describeSubmission(submission)}
          </Text>
        </Column>
        {photoUrls.length > 0 && <PhotoStrip label="Member’s photo" urls={photoUrls} />}
        <Card>
          <Section title="Already listed? Merge it" gap={0}>
            {similarShoes.map(similarShoe => (
              <ShoeRow
                key={similarShoe.id}
                shoe={similarShoe}
                imageSize={56}
                hasChevron
                onPress={() => mergeSheet.openSheet(similarShoe)}
              />
            ))}
          </Section>
          <Button
            label="Search the catalogue"
            icon="magnify"
            variant="muted"
            isCompact
            onPress={onSearchCatalogue}
          />
        </Card>
        <ShoeFields form={form} />
        <TextField
          label="Estimated value"
          hint="A deadstock pair’s resale price. Trades refine it."
          inputMode="numeric"
          leading={<Text colour="secondaryText">$</Text>}
          {...form.bindTextField('valueDollars')}
        />
        <TextField
          label="Release date (optional)"
          placeholder="YYYY-MM-DD"
          keyboardType="numbers-and-punctuation"
          {...form.bindTextField('releaseDate')}
        />
      </ScrollBody>
      <Footer>
        <ErrorNotice error={form.submitError} />
        <OfflineNote action="review this shoe" />
        <ButtonRow>
          <Button
            label="Decline"
            variant="secondary"
            requiresNetwork
            onPress={declineSheet.openSheet}
          />
          <Button
            label="Approve"
            isLoading={form.isSubmitting}
            requiresNetwork
            onPress={form.submitForm}
          />
        </ButtonRow>
      </Footer>
      <MergeSheet controller={mergeSheet} pendingShoe={shoe} onMerged={finishReview} />
      <DeclineSheet controller={declineSheet} shoeId={shoe.id} onDeclined={finishReview} />
      <DiscardGuard hasUnsavedChanges={form.isDirty && isFocused && !isReviewed} />
    </>
  );
}
