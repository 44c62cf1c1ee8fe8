import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { CatalogueReviewScreen } from '../screens/authenticator/CatalogueReviewScreen';
import { ConsoleScreen } from '../screens/authenticator/ConsoleScreen';
import type { AuthenticatorStackParams } from '../screens/authenticator/routes';
import { AUTHENTICATOR_LINKS, useLinking } from './linking';
import { NavigationRoot, STACK_OPTIONS } from './NavigationRoot';

const Stack = createNativeStackNavigator<AuthenticatorStackParams>();

export function AuthenticatorStack(): ReactElement {
  const linking = useLinking(AUTHENTICATOR_LINKS);
  return (
    <NavigationRoot linking={linking}>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Console" component={ConsoleScreen} />
        <Stack.Screen name="CatalogueReview" component={CatalogueReviewScreen} />
      </Stack.Navigator>
    </NavigationRoot>
  );
}
