import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MAX_SEARCH_QUERY_LENGTH } from '../../domain/limits';
import { colors, MAX_BAR_FONT_SCALE, sizes, spacing } from '../styles/theme';
import { IconButton } from './IconButton';
import { Input } from './Input';

export function SearchField({ label, value, onChange, ...props }) {
  const { t } = useTranslation();
  const clearButton = (
    <IconButton
      icon={X}
      size={sizes.icon}
      label={t('common.clearSearch')}
      color={colors.textSecondary}
      onPress={() => onChange('')}
      style={styles.clearButton}
    />
  );
  return (
    <Input
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      maxLength={MAX_SEARCH_QUERY_LENGTH}
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      leading={<Search size={sizes.icon} color={colors.textSecondary} />}
      trailing={value !== '' && clearButton}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  clearButton: { marginRight: -spacing.md },
});
