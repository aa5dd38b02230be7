import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useSession } from '../hooks/useSession';
import { colors } from '../styles/theme';
import { SignedInStack } from './SignedInStack';
import { SignedOutStack } from './SignedOutStack';

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.background },
};

export function RootNavigator() {
  const { status } = useSession();
  // The key discards the previous session's routes along with their parameters.
  return (
    <NavigationContainer key={status} theme={NAVIGATION_THEME} documentTitle={{ enabled: false }}>
      {status === 'signedIn' ? <SignedInStack /> : <SignedOutStack />}
    </NavigationContainer>
  );
}
