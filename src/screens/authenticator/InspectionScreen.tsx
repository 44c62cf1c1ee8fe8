import type { ReactElement } from 'react';
import { InspectionQueryView } from '../../features/inspections/components/InspectionQueryView';
import { InspectionView } from '../../features/inspections/components/InspectionView';
import { IconButton } from '../../ui/components/IconButton';
import { Screen } from '../../ui/components/Screen';
import type { AuthenticatorScreenProps } from './routes';

export function InspectionScreen({
  navigation,
  route,
}: AuthenticatorScreenProps<'Inspection'>): ReactElement {
  const { tradeId, userId } = route.params;
  const openScanner = (): void => navigation.replace('Scanner');
  return (
    <Screen
      title="Inspect"
      onBack={navigation.goBack}
      actions={<IconButton icon="qrcode-scan" label="Open scanner" onPress={openScanner} />}
    >
      <InspectionQueryView key={tradeId} tradeId={tradeId}>
        {(inspection, refetch) => (
          <InspectionView
            inspection={inspection}
            initialUserId={userId}
            onRefresh={refetch}
            onScan={openScanner}
            onDispatch={senderId => navigation.navigate('Dispatch', { tradeId, senderId })}
            onEnterAddress={senderId =>
              navigation.navigate('HeldParcelAddress', { tradeId, senderId })
            }
          />
        )}
      </InspectionQueryView>
    </Screen>
  );
}
