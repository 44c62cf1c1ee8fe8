import type { ReactElement } from 'react';
import type { Shoe } from '../../core/api/generated/types';
import { MergeSheet } from '../../features/catalogue/components/MergeSheet';
import { ShoeSearchList } from '../../features/catalogue/components/ShoeSearchList';
import { Notice } from '../../ui/components/Notice';
import { Screen } from '../../ui/components/Screen';
import { useSheet } from '../../ui/components/Sheet';
import { joinDetails } from '../../ui/format/text';
import type { AuthenticatorScreenProps } from './routes';

export function MergeShoeScreen({
  navigation,
  route,
}: AuthenticatorScreenProps<'MergeShoe'>): ReactElement {
  const { shoe } = route.params;
  const mergeSheet = useSheet<Shoe>();
  return (
    <Screen title="Merge into a shoe" onBack={navigation.goBack}>
      <ShoeSearchList
        header={
          <Notice
            title="The member entered"
            message={joinDetails(shoe.name, shoe.sku, shoe.colourway)}
          />
        }
        onOpenShoe={mergeSheet.openSheet}
      />
      <MergeSheet
        controller={mergeSheet}
        pendingShoe={shoe}
        onMerged={() => navigation.popTo('CatalogueReview')}
      />
    </Screen>
  );
}
