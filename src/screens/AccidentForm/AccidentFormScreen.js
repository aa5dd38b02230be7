import { useTranslation } from 'react-i18next';
import { AccidentGuard } from '../../components/AccidentGuard';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useAccidentActions } from '../../hooks/useAccidents';
import { AccidentForm } from './AccidentForm';

/** Edits `accidentId`, or adds an accident. `shouldReturn` goes back instead of opening the new one. */
export function AccidentFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { accidentId, shouldReturn } = route.params ?? {};
  const { createAccident, saveFields } = useAccidentActions();

  function addAccident(fields) {
    const id = createAccident(fields);
    if (shouldReturn) navigation.goBack();
    else navigation.replace('AccidentDetail', { accidentId: id, tab: 'injury' });
  }

  function updateAccident(fields) {
    saveFields(accidentId, fields);
    navigation.goBack();
  }

  if (!accidentId) {
    return (
      <Screen header={<ScreenHeader title={t('accident.newTitle')} />}>
        <AccidentForm accident={null} onSave={addAccident} />
      </Screen>
    );
  }
  return (
    <AccidentGuard accidentId={accidentId}>
      {(accident) => (
        <Screen header={<ScreenHeader title={t('accident.editTitle')} />}>
          <AccidentForm accident={accident} onSave={updateAccident} />
        </Screen>
      )}
    </AccidentGuard>
  );
}
