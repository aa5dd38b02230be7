import { StyleSheet } from 'react-native';
import { colors, sizes } from '../styles/theme';
import { Touchable } from './Touchable';

export function IconButton({
  icon: Icon,
  label,
  color = colors.primary,
  size = sizes.iconLarge,
  style,
  ...props
}) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...props}>
      <Icon size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
