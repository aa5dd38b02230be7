import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Hospital from 'lucide-react-native/icons/hospital';
import House from 'lucide-react-native/icons/house';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { TabList } from '../components/TabList';
import { Touchable } from '../components/Touchable';
import { colors, MAX_BAR_FONT_SCALE, radii, sizes, spacing } from '../styles/theme';

const ICONS = { Home: House, Hospitals: Hospital, Requests: ClipboardList, Settings };

export function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  return (
    <TabList style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? colors.accentOnDark : colors.textSecondaryOnDark;
        const Icon = ICONS[name];
        return (
          <Touchable
            key={key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]} />
            <Icon size={sizes.iconLarge} color={color} />
            <AppText
              variant={isSelected ? 'captionStrong' : 'caption'}
              color={color}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {t(`common.tabs.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </TabList>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', backgroundColor: colors.primaryDark },
  tab: { flex: 1, alignItems: 'center', gap: spacing.xxs },
  indicator: {
    width: spacing.xxxl,
    height: spacing.xs,
    marginBottom: spacing.xs,
    borderBottomLeftRadius: radii.small,
    borderBottomRightRadius: radii.small,
  },
  selectedIndicator: { backgroundColor: colors.accent },
});
