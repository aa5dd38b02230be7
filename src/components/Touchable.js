import { Pressable, StyleSheet } from 'react-native';
import { opacities } from '../styles/theme';

/** A Pressable with the app's pressed and disabled feedback. */
export function Touchable({ role = 'button', isDisabled = false, style, ...props }) {
  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
