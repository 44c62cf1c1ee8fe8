import type { ReactElement } from 'react';
import { ParcelScanner } from '../../features/inspections/components/ParcelScanner';
import { Screen } from '../../ui/components/Screen';
import type { AuthenticatorScreenProps } from './routes';

/** Scanner and Inspection replace each other, so Back returns to the console after any number of scans. */
export function ScannerScreen({ navigation }: AuthenticatorScreenProps<'Scanner'>): ReactElement {
  return (
    <Screen title="Scan a parcel" onBack={navigation.goBack}>
      <ParcelScanner onOpenParcel={parcel => navigation.replace('Inspection', parcel)} />
    </Screen>
  );
}
