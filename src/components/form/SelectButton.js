import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet } from 'react-native';
import { colors, sizes, spacing } from '../../styles/theme';
import { AppText } from '../AppText';
import { getInputBoxStyle } from '../Input';
import { Touchable } from '../Touchable';

/** Looks like an input and opens a picker. */
export function SelectButton({ label, valueText, placeholder, icon: Icon, hasError, onPress }) {
  return (
    <Touchable
      aria-label={`${label}, ${valueText || placeholder}`}
      onPress={onPress}
      style={getInputBoxStyle({ hasError })}
    >
      {Icon && <Icon size={sizes.icon} color={colors.primary} />}
      <AppText
        variant={valueText ? 'bodyStrong' : 'body'}
        color={valueText ? colors.text : colors.textSecondary}
        style={styles.text}
      >
        {valueText || placeholder}
      </AppText>
      <ChevronDown size={sizes.icon} color={colors.textSecondary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, paddingVertical: spacing.sm },
});
