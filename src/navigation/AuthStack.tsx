import { createStackNavigator } from '@react-navigation/stack';

import { ResetScreen } from '../screens/auth/ResetScreen';
import { SetPasswordScreen } from '../screens/auth/SetPasswordScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import type { AuthStackParamList } from './types';
import { useStackOptions } from './useStackOptions';

const Stack = createStackNavigator<AuthStackParamList>();

export function AuthStack() {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Reset" component={ResetScreen} />
      <Stack.Screen name="SetPassword" component={SetPasswordScreen} />
    </Stack.Navigator>
  );
}
