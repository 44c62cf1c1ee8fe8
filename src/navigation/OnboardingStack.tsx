import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ProfileSetupScreen } from '../screens/auth/ProfileSetupScreen';
import { NavigationRoot, STACK_OPTIONS } from './NavigationRoot';

const Stack = createNativeStackNavigator<{ ProfileSetup: undefined }>();

export function OnboardingStack(): ReactElement {
  return (
    <NavigationRoot>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
      </Stack.Navigator>
    </NavigationRoot>
  );
}
