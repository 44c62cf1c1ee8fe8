import type { ReactElement } from 'react';
import { ApprovalForm } from '../../features/catalogue/components/ApprovalForm';
import { Screen } from '../../ui/components/Screen';
import type { AuthenticatorScreenProps } from './routes';

export function ApproveShoeScreen({
  navigation,
  route,
}: AuthenticatorScreenProps<'ApproveShoe'>): ReactElement {
  const { submission } = route.params;
  return (
    <Screen title="Review shoe" onBack={navigation.goBack}>
      <ApprovalForm
        submission={submission}
        onSearchCatalogue={() => navigation.navigate('MergeShoe', { shoe: submission.shoe })}
        onReviewed={navigation.goBack}
      />
    </Screen>
  );
}
