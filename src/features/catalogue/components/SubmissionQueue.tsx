import { useCallback, type ReactElement } from 'react';
import type { ShoeSubmission } from '../../../core/api/generated/types';
import { EmptyState } from '../../../ui/components/EmptyState';
import { Divider, Section } from '../../../ui/components/Layout';
import { PagedList } from '../../../ui/components/PagedList';
import type { PillProps } from '../../../ui/components/Pill';
import { ListSkeleton } from '../../../ui/components/Skeleton';
import { describeSubmission } from '../catalogue.messages';
import { useShoeSubmissions } from '../useShoeReview';
import { ShoeRow } from './ShoeRow';

const SIMILAR_PILL: PillProps = { tone: 'accent', label: 'Similar shoes listed' };
const NEW_PILL: PillProps = { label: 'Looks new' };

interface SubmissionQueueProps {
  onOpenSubmission(submission: ShoeSubmission): void;
}

export function SubmissionQueue({ onOpenSubmission }: SubmissionQueueProps): ReactElement {
  const submissions = useShoeSubmissions();
  const renderSubmission = useCallback(
    (submission: ShoeSubmission) => (
      <ShoeRow
        shoe={submission.shoe}
        detail={describeSubmission(submission)}
        pill={submission.similarShoes.length > 0 ? SIMILAR_PILL : NEW_PILL}
        hasChevron
        onPress={() => onOpenSubmission(submission)}
      />
    ),
    [onOpenSubmission],
  );

  return (
    <PagedList
      query={submissions}
      renderItem={renderSubmission}
      getKey={submission => submission.shoe.id}
      Separator={Divider}
      skeleton={<ListSkeleton />}
      header={submissions.data?.length ? <Section title="Waiting · oldest first" /> : undefined}
      emptyState={
        <EmptyState
          icon="check"
          title="Nothing to review"
          message="When a member adds a shoe that isn’t in the catalogue, it waits here."
        />
      }
    />
  );
}
