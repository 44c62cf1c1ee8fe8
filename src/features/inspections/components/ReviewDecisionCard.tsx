import type { ReactElement } from 'react';
import * as z from 'zod/mini';
import { MAX_INSPECTION_NOTE_LENGTH } from '../../../core/api/generated/constants';
import type { Review } from '../../../core/api/generated/types';
import { useForm } from '../../../core/forms/useForm';
import { Button, ButtonRow } from '../../../ui/components/Button';
import { ConfirmSheet } from '../../../ui/components/ConfirmSheet';
import { DiscardGuard } from '../../../ui/components/DiscardGuard';
import { Card } from '../../../ui/components/Layout';
import { useSheet } from '../../../ui/components/Sheet';
import { TextField } from '../../../ui/components/TextField';
import { CardHeading } from '../../trades/components/CardHeading';
import { ReviewNotes } from '../../trades/components/ReviewNotes';
import { decideReview, type ReviewDecision } from '../inspections.service';
import type { SideProps } from '../inspectionSides';
import { useInspectionMutation } from '../useInspection';

const OUTCOMES = [
  {
    value: 'upheld',
    verb: 'Uphold',
    consequence: 'The fail stays on the sender’s record. They can’t ask for another review.',
  },
  {
    value: 'overturned',
    verb: 'Overturn',
    consequence:
      'The sender’s record is cleared and their fee is refunded. The trade stays closed.',
  },
] as const;

const decisionSchema = z.object({
  note: z.string().check(z.trim(), z.minLength(1, 'Tell the sender how you decided.')),
});

export function ReviewDecisionCard({
  inspection,
  side,
  review,
}: SideProps & { review: Review }): ReactElement {
  const sheet = useSheet<(typeof OUTCOMES)[number]>();
  const outcome = sheet.value ?? OUTCOMES[0];
  const canDecide = side.allowedActions.includes('decide_review');
  const decide = useInspectionMutation({
    mutationFn: (api, decision: ReviewDecision) =>
      decideReview(api, { tradeId: inspection.id, userId: side.userId }, decision),
    successMessage: 'Review decided',
    errorDisplay: 'inline',
  });
  const form = useForm({
    initialValues: { note: '' },
    schema: decisionSchema,
    onSubmit: ({ note }) =>
      decide.mutateAsync({ outcome: outcome.value, note }).then(sheet.closeSheet),
  });

  return (
    <>
      <Card gap={10}>
        <CardHeading title="Second opinion" statusPill={review.statusPill} />
        <ReviewNotes review={review} senderName="The sender" />
        {canDecide && (
          <ButtonRow>
            {OUTCOMES.map(option => (
              <Button
                key={option.value}
                label={option.verb}
                variant="muted"
                requiresNetwork
                onPress={() => sheet.openSheet(option)}
              />
            ))}
          </ButtonRow>
        )}
      </Card>
      <ConfirmSheet
        controller={sheet}
        title={`${outcome.verb} this result?`}
        message={outcome.consequence}
        confirmLabel={`${outcome.verb} result`}
        mutation={decide}
        onConfirm={form.submitForm}
      >
        <TextField
          label="Note for the sender"
          multiline
          maxLength={MAX_INSPECTION_NOTE_LENGTH}
          {...form.bindTextField('note')}
        />
      </ConfirmSheet>
      <DiscardGuard hasUnsavedChanges={canDecide && form.isDirty} />
    </>
  );
}
