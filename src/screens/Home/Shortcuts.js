import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Hospital from 'lucide-react-native/icons/hospital';
import Scale from 'lucide-react-native/icons/scale';
import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Section } from '../../components/Section';
import { useColumnWidth } from '../../hooks/useColumnWidth';
import { spacing } from '../../styles/theme';

const SHORTCUTS = [
  { routeName: 'Hospitals', icon: Hospital, tone: 'success' },
  { routeName: 'RepairRental', icon: Wrench, tone: 'warning' },
  { routeName: 'Adjuster', icon: Scale, tone: 'info' },
  { routeName: 'Requests', icon: ClipboardList, tone: 'neutral' },
];

export function Shortcuts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const flexBasis = useColumnWidth();

  return (
    <Section title={t('home.getHelp')}>
      <View style={styles.grid}>
        {SHORTCUTS.map(({ routeName, icon, tone }) => (
          <Card
            key={routeName}
            onPress={() => navigation.navigate(routeName)}
            style={[styles.shortcut, { flexBasis }]}
          >
            <IconTile icon={icon} tone={tone} />
            <AppText variant="bodyStrong" style={[styles.label, { flexBasis: flexBasis * 0.6 }]}>
              {t(`home.shortcuts.${routeName}`)}
            </AppText>
          </Card>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  // On a narrow phone the label wraps below its icon.
  shortcut: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  label: { flexGrow: 1 },
});
