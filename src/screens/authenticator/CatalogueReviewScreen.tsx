import type { ReactElement } from 'react';
import { SubmissionQueue } from '../../features/catalogue/components/SubmissionQueue';
import { Screen } from '../../ui/components/Screen';
import type { AuthenticatorScreenProps } from './routes';

export function CatalogueReviewScreen({
  navigation,
}: AuthenticatorScreenProps<'CatalogueReview'>): ReactElement {
  return (
    <Screen title="Unlisted shoes" onBack={navigation.goBack}>
      <SubmissionQueue
        onOpenSubmission={submission => navigation.navigate('ApproveShoe', { submission })}
      />
    </Screen>
  );
}
