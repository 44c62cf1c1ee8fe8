import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import type { AuthStackParams } from '../screens/auth/routes';
import { VerifyCodeScreen } from '../screens/auth/VerifyCodeScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { NavigationRoot, STACK_OPTIONS } from './NavigationRoot';

const Stack = createNativeStackNavigator<AuthStackParams>();

export function AuthStack(): ReactElement {
  return (
    <NavigationRoot>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
      </Stack.Navigator>
    </NavigationRoot>
  );
}
