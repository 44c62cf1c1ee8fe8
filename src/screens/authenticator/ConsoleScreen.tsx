import { useCallback, type ReactElement } from 'react';
import type { ParcelLookup } from '../../core/api/generated/types';
import { SignOutSheet } from '../../features/auth/components/SignOutRows';
import { CatalogueReviewButton } from '../../features/inspections/components/CatalogueReviewButton';
import { ConsoleHome } from '../../features/inspections/components/ConsoleHome';
import { IconButton } from '../../ui/components/IconButton';
import { TabScreen } from '../../ui/components/Screen';
import { useSheet } from '../../ui/components/Sheet';
import type { AuthenticatorScreenProps } from './routes';

export function ConsoleScreen({ navigation }: AuthenticatorScreenProps<'Console'>): ReactElement {
  const signOutSheet = useSheet();
  const openParcel = useCallback(
    (parcel: ParcelLookup) => navigation.navigate('Inspection', parcel),
    [navigation],
  );
  return (
    <TabScreen
      title="Console"
      actions={
        <>
          <CatalogueReviewButton onPress={() => navigation.navigate('CatalogueReview')} />
          <IconButton
            icon="logout"
            label="Sign out"
            variant="header"
            onPress={signOutSheet.openSheet}
          />
        </>
      }
    >
      <ConsoleHome onOpenParcel={openParcel} onScan={() => navigation.navigate('Scanner')} />
      <SignOutSheet controller={signOutSheet} />
    </TabScreen>
  );
}
