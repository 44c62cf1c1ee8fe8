import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Section } from '../../../ui/components/Layout';
import { useSuggestedCollectors } from '../useCollectors';
import { CollectorRow } from './CollectorRow';

interface SuggestedCollectorsProps {
  onOpenMember(userId: string): void;
}

/** A section for the end of another list. It renders nothing until there is a suggestion. */
export function SuggestedCollectors({
  onOpenMember,
}: SuggestedCollectorsProps): ReactElement | null {
  const { data: collectors = [] } = useSuggestedCollectors();
  if (collectors.length === 0) {
    return null;
  }
  return (
    <Section title="Collectors to follow" gap={0} style={styles.section}>
      {collectors.map(collector => (
        <CollectorRow key={collector.id} collector={collector} onOpenMember={onOpenMember} />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: 8 },
});
