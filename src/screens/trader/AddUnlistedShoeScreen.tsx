import type { ReactElement } from 'react';
import { UnlistedShoeForm } from '../../features/catalogue/components/UnlistedShoeForm';
import { parseSearchQuery } from '../../features/catalogue/shoeForm';
import { Screen } from '../../ui/components/Screen';
import type { TraderScreenProps } from './routes';

export function AddUnlistedShoeScreen({
  navigation,
  route,
}: TraderScreenProps<'AddUnlistedShoe'>): ReactElement {
  return (
    <Screen title="Add an unlisted shoe" onBack={navigation.goBack}>
      <UnlistedShoeForm
        notice="Your pair goes in your Closet now. Others can see it and trade for it once our team has checked these details."
        initialValues={parseSearchQuery(route.params?.query ?? '')}
        onCreated={shoe => navigation.replace('AddPair', { shoeId: shoe.id })}
      />
    </Screen>
  );
}
