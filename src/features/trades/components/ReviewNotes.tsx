import type { ReactElement } from 'react';
import type { Review } from '../../../core/api/generated/types';
import { Divider, Section } from '../../../ui/components/Layout';
import { Text } from '../../../ui/components/Text';
import { joinDetails } from '../../../ui/format/text';
import { formatDate } from '../../../ui/format/time';

interface ReviewNoteProps {
  title: string;
  text: string | null;
  at: string | null;
}

function ReviewNote({ title, text, at }: ReviewNoteProps): ReactElement | null {
  return text ? (
    <>
      <Divider />
      <Section title={joinDetails(title, at && formatDate(at))} gap={3}>
        <Text>{text}</Text>
      </Section>
    </>
  ) : null;
}

interface ReviewNotesProps {
  review: Review;
  senderName: string;
}

/** The sender's message and the reviewer's answer, where they exist. */
export function ReviewNotes({ review, senderName }: ReviewNotesProps): ReactElement {
  return (
    <>
      <ReviewNote title={`${senderName} wrote`} text={review.message} at={review.requestedAt} />
      <ReviewNote title="The reviewer wrote" text={review.decisionNote} at={review.decidedAt} />
    </>
  );
}
