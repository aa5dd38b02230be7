import FileX from 'lucide-react-native/icons/file-x';
import { useTranslation } from 'react-i18next';
import { useAccident } from '../hooks/useAccidents';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { ScrollBody } from './ScrollBody';
import { useNavigation } from '@react-navigation/native';

/** Calls `children(accident)`, or says that the accident was deleted while its screen was open. */
export function AccidentGuard({ accidentId, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const accident = useAccident(accidentId);
  if (accident) return children(accident);

  return (
    <Screen header={<ScreenHeader title={t('common.appName')} />}>
      <ScrollBody>
        <EmptyState icon={FileX} tone="neutral" title={t('accident.missingTitle')}>
          <Button
            label={t('accident.goHome')}
            onPress={() => navigation.popTo('Main', { screen: 'Home' })}
          />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
