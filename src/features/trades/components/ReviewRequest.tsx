import { useState, type ReactElement } from 'react';
import { MAX_INSPECTION_NOTE_LENGTH } from '../../../core/api/generated/constants';
import type { Trade } from '../../../core/api/generated/types';
import { Button } from '../../../ui/components/Button';
import { ConfirmSheet } from '../../../ui/components/ConfirmSheet';
import { Card, Column } from '../../../ui/components/Layout';
import { useSheet } from '../../../ui/components/Sheet';
import { Text } from '../../../ui/components/Text';
import { TextField } from '../../../ui/components/TextField';
import { formatDateTime } from '../../../ui/format/time';
import { useRequestReview } from '../useTrade';

/** The message is held outside the sheet, so dismissing the sheet keeps it. */
export function ReviewRequest({ trade }: { trade: Trade }): ReactElement {
  const sheet = useSheet();
  const requestReview = useRequestReview(trade.id);
  const [message, setMessage] = useState('');
  return (
    <>
      {trade.allowedActions.includes('request_review') && trade.reviewDeadlineAt !== null && (
        <Card>
          <Column gap={2}>
            <Text variant="bodyStrong">Think we got it wrong?</Text>
            <Text variant="caption" colour="secondaryText">
              A second authenticator can check the result if you ask by{' '}
              {formatDateTime(trade.reviewDeadlineAt)}.
            </Text>
          </Column>
          <Button label="Request a review" variant="muted" isCompact onPress={sheet.openSheet} />
        </Card>
      )}
      <ConfirmSheet
        controller={sheet}
        title="Ask for a second opinion"
        message="A different authenticator reviews the evidence. If they overturn the result, your record is cleared and you pay no fee. You get one review, and it doesn’t delay your return."
        confirmLabel="Send for review"
        mutation={requestReview}
        onConfirm={() => requestReview.mutate(message, { onSuccess: sheet.closeSheet })}
      >
        <TextField
          label="What should they know? (optional)"
          placeholder="Where you bought it, or what we may have missed"
          multiline
          maxLength={MAX_INSPECTION_NOTE_LENGTH}
          value={message}
          onChangeText={setMessage}
        />
      </ConfirmSheet>
    </>
  );
}
