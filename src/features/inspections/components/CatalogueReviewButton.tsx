import type { ReactElement } from 'react';
import { IconButton } from '../../../ui/components/IconButton';
import { joinDetails } from '../../../ui/format/text';
import { useSubmissionCount } from '../useQueues';

export function CatalogueReviewButton({ onPress }: { onPress(): void }): ReactElement {
  const submissionCount = useSubmissionCount();
  return (
    <IconButton
      icon="shoe-sneaker"
      label={joinDetails('Unlisted shoes', submissionCount > 0 && `${submissionCount} to review`)}
      variant="header"
      badgeCount={submissionCount}
      onPress={onPress}
    />
  );
}
