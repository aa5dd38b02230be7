import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ListBody } from '../../components/ScrollBody';
import { useAccidents } from '../../hooks/useAccidents';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { MAX_BAR_FONT_SCALE, spacing } from '../../styles/theme';
import { AccidentCard } from './AccidentCard';
import { DeadlineReminder } from './DeadlineReminder';
import { DeletedAccidentsNotice } from './DeletedAccidentsNotice';
import { NoAccidents } from './NoAccidents';
import { Shortcuts } from './Shortcuts';

const INITIAL_CARD_COUNT = 4;

export function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const accidents = useAccidents();
  const isNarrow = useIsNarrowScreen();
  const addAccident = () => navigation.navigate('AccidentForm');

  const addButton = accidents.length > 0 && (
    <Button
      label={t('home.addAccident')}
      icon={isNarrow ? null : Plus}
      variant="accent"
      isCompact
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      onPress={addAccident}
    />
  );

  // The reminder follows the first card, so that it stays on screen however long the list is.
  function renderAccident({ item, index }) {
    return (
      <View style={styles.item}>
        {index === 0 && <DeletedAccidentsNotice />}
        <AccidentCard accident={item} />
        {index === 0 && <DeadlineReminder accidents={accidents} />}
      </View>
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader isRoot overline={<Logo />} title={t('home.title')} action={addButton} />
      }
    >
      <ListBody
        data={accidents}
        renderItem={renderAccident}
        initialNumToRender={INITIAL_CARD_COUNT}
        ListEmptyComponent={
          <View style={styles.item}>
            <DeletedAccidentsNotice />
            <NoAccidents onAdd={addAccident} />
          </View>
        }
        ListFooterComponent={<Shortcuts />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.md },
});
