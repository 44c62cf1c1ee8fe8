import type { ReactElement } from 'react';
import type { Review } from '../../../core/api/generated/types';
import { Card, Divider, Section } from '../../../ui/components/Layout';
import { Text } from '../../../ui/components/Text';
import { joinDetails } from '../../../ui/format/text';
import { formatDate } from '../../../ui/format/time';
import { CardHeading } from './CardHeading';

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

export function ReviewCard({ review }: { review: Review }): ReactElement {
  return (
    <Card gap={10}>
      <CardHeading title="Second opinion" statusPill={review.statusPill} />
      <Text variant="bodyStrong">{review.explanation}</Text>
      <ReviewNote title="You wrote" text={review.message} at={review.requestedAt} />
      <ReviewNote title="The reviewer wrote" text={review.decisionNote} at={review.decidedAt} />
    </Card>
  );
}
