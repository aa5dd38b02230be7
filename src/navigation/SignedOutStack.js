import { createStackNavigator } from '@react-navigation/stack';
import { PrivacyScreen } from '../screens/Privacy/PrivacyScreen';
import { SignInCodeScreen } from '../screens/SignInCode/SignInCodeScreen';
import { WelcomeScreen } from '../screens/Welcome/WelcomeScreen';
import { useStackOptions } from './useStackOptions';

const Stack = createStackNavigator();

export function SignedOutStack() {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
    </Stack.Navigator>
  );
}
