import Check from 'lucide-react-native/icons/check';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, sizes, spacing } from '../../styles/theme';
import { ListRow } from '../ListRow';

/** The region picker's way back to nearby results. */
export function UseLocationRow({ searchArea: { area, permission, enableLocation }, onPress }) {
  const { t } = useTranslation();
  const isSelected = area?.lat !== undefined;

  function renderTrailing() {
    if (enableLocation.isPending) return <ActivityIndicator color={colors.primary} />;
    return isSelected ? <Check size={sizes.icon} color={colors.primary} /> : undefined;
  }

  return (
    <ListRow
      icon={LocateFixed}
      title={t('location.useLocation')}
      subtitle={t(permission === 'blocked' ? 'location.blockedHint' : 'location.useLocationHint')}
      trailing={renderTrailing()}
      aria-selected={isSelected}
      isDisabled={enableLocation.isPending}
      onPress={onPress}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs },
});
