import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ApproveShoeScreen } from '../screens/authenticator/ApproveShoeScreen';
import { CatalogueReviewScreen } from '../screens/authenticator/CatalogueReviewScreen';
import { ConsoleScreen } from '../screens/authenticator/ConsoleScreen';
import { DispatchScreen } from '../screens/authenticator/DispatchScreen';
import { HeldParcelAddressScreen } from '../screens/authenticator/HeldParcelAddressScreen';
import { InspectionScreen } from '../screens/authenticator/InspectionScreen';
import { MergeShoeScreen } from '../screens/authenticator/MergeShoeScreen';
import type { AuthenticatorStackParams } from '../screens/authenticator/routes';
import { ScannerScreen } from '../screens/authenticator/ScannerScreen';
import { AUTHENTICATOR_LINKS, useLinking } from './linking';
import { NavigationRoot, STACK_OPTIONS } from './NavigationRoot';

const Stack = createNativeStackNavigator<AuthenticatorStackParams>();

export function AuthenticatorStack(): ReactElement {
  const linking = useLinking(AUTHENTICATOR_LINKS);
  return (
    <NavigationRoot linking={linking}>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Console" component={ConsoleScreen} />
        <Stack.Screen name="Scanner" component={ScannerScreen} />
        <Stack.Screen name="Inspection" component={InspectionScreen} />
        <Stack.Screen name="Dispatch" component={DispatchScreen} />
        <Stack.Screen name="HeldParcelAddress" component={HeldParcelAddressScreen} />
        <Stack.Screen name="CatalogueReview" component={CatalogueReviewScreen} />
        <Stack.Screen name="ApproveShoe" component={ApproveShoeScreen} />
        <Stack.Screen name="MergeShoe" component={MergeShoeScreen} />
      </Stack.Navigator>
    </NavigationRoot>
  );
}
