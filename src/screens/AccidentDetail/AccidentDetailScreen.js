import Pencil from 'lucide-react-native/icons/pencil';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AccidentGuard } from '../../components/AccidentGuard';
import { IconButton } from '../../components/IconButton';
import { RequestList } from '../../components/requests/RequestList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useAccidentText } from '../../hooks/useAccidentText';
import { colors, sizes, spacing } from '../../styles/theme';
import { EstimateTab } from './Estimate/EstimateTab';
import { InjuryTab } from './Injury/InjuryTab';
import { useInjuryForm } from './Injury/useInjuryForm';
import { SimilarCasesTab } from './SimilarCases/SimilarCasesTab';

const TABS = ['injury', 'estimate', 'cases', 'requests'];

function AccidentDetail({ accident, navigation, tab }) {
  const { t } = useTranslation();
  const { formatTitle, formatSummary } = useAccidentText();
  const injuryForm = useInjuryForm(accident);
  const { hasDraft } = injuryForm;

  // Values left unsaved in an earlier visit come first, whichever tab was asked for.
  useEffect(() => {
    if (hasDraft && tab !== 'injury') navigation.setParams({ tab: 'injury' });
  }, [hasDraft, tab, navigation]);

  // Typed values are saved before a tab change, so that the other tabs never show older amounts.
  function selectTab(nextTab) {
    if (injuryForm.saveChanges()) navigation.setParams({ tab: nextTab });
  }

  const editButton = (
    <IconButton
      icon={Pencil}
      size={sizes.icon}
      label={t('accident.editTitle')}
      color={colors.textOnDark}
      onPress={() => navigation.navigate('AccidentForm', { accidentId: accident.id })}
      style={styles.editButton}
    />
  );
  const header = (
    <ScreenHeader
      title={formatTitle(accident)}
      subtitle={formatSummary(accident)}
      action={editButton}
    >
      <SegmentedControl
        options={TABS.map((value) => ({ value, label: t(`accident.tabs.${value}`) }))}
        value={tab}
        onChange={selectTab}
      />
    </ScreenHeader>
  );

  return (
    <Screen header={header}>
      {tab === 'injury' && <InjuryTab accident={accident} injuryForm={injuryForm} />}
      {tab === 'estimate' && <EstimateTab accident={accident} onSelectTab={selectTab} />}
      {tab === 'cases' && <SimilarCasesTab accident={accident} onSelectTab={selectTab} />}
      {tab === 'requests' && <RequestList accidentId={accident.id} />}
    </Screen>
  );
}

export function AccidentDetailScreen({ navigation, route }) {
  const { accidentId, tab = 'injury' } = route.params;
  return (
    <AccidentGuard accidentId={accidentId}>
      {(accident) => <AccidentDetail accident={accident} navigation={navigation} tab={tab} />}
    </AccidentGuard>
  );
}

const styles = StyleSheet.create({
  editButton: { marginRight: -spacing.md },
});
