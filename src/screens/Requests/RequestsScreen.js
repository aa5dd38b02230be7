import { useTranslation } from 'react-i18next';
import { RequestList } from '../../components/requests/RequestList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function RequestsScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader isRoot title={t('requests.title')} />}>
      <RequestList />
    </Screen>
  );
}
