import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { NavyGradient } from '../../components/NavyGradient';
import { ScrollArea } from '../../components/ScrollArea';
import { colors, radii, spacing } from '../../styles/theme';
import { SignInForm } from './SignInForm';
import { WelcomeHero } from './WelcomeHero';

export function WelcomeScreen() {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <NavyGradient style={[styles.gradient, { paddingTop: insets.top }]}>
        <ScrollArea bounces={false} contentContainerStyle={styles.content}>
          <WelcomeHero />
          <View style={[styles.panel, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>
            <SignInForm />
          </View>
        </ScrollArea>
      </NavyGradient>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  gradient: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'space-between' },
  panel: {
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xxl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
});
