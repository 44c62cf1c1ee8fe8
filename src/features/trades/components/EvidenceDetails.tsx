import type { ReactElement } from 'react';
import type { FailEvidence, Review } from '../../../core/api/generated/types';
import { Column, Section } from '../../../ui/components/Layout';
import { Text } from '../../../ui/components/Text';
import { PhotoStrip } from '../../media/components/PhotoStrip';

interface EvidenceDetailsProps {
  evidence: FailEvidence;
  review: Review | null;
}

export function EvidenceDetails({ evidence, review }: EvidenceDetailsProps): ReactElement {
  const isOverturned = review?.status === 'overturned';
  return (
    <Column gap={10}>
      <Section title={isOverturned ? 'First result, now overturned' : 'Reason'} gap={3}>
        <Text variant="bodyStrong">{evidence.reasonLabel}</Text>
        <Text colour="secondaryText">{evidence.note}</Text>
      </Section>
      <PhotoStrip urls={evidence.photoUrls} label="Inspection photo" size={62} isPrivate />
    </Column>
  );
}
