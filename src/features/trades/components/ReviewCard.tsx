import type { ReactElement } from 'react';
import type { Review } from '../../../core/api/generated/types';
import { Card } from '../../../ui/components/Layout';
import { Text } from '../../../ui/components/Text';
import { CardHeading } from './CardHeading';
import { ReviewNotes } from './ReviewNotes';

export function ReviewCard({ review }: { review: Review }): ReactElement {
  return (
    <Card gap={10}>
      <CardHeading title="Second opinion" statusPill={review.statusPill} />
      <Text variant="bodyStrong">{review.explanation}</Text>
      <ReviewNotes review={review} senderName="You" />
    </Card>
  );
}
