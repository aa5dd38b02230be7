import FileX from 'lucide-react-native/icons/file-x';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import {
  RefreshFailureNotice,
  RequestsPlaceholder,
} from '../../components/requests/RequestQueryStates';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollBody } from '../../components/ScrollBody';
import { useRequestsQuery } from '../../hooks/useRequests';
import { PartnerCard } from './PartnerCard';
import { RequestFooter } from './RequestFooter';
import { SharedFieldsSection } from './SharedFieldsSection';
import { StatusCard } from './StatusCard';

export function RequestDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useRequestsQuery();
  const request = query.data?.find(({ id }) => id === route.params.requestId);

  if (request) {
    const header = (
      <ScreenHeader
        title={t('requests.detail.title')}
        subtitle={t(`requests.types.${request.type}`)}
      />
    );
    return (
      <Screen header={header}>
        <ScrollBody isRefreshable>
          <RefreshFailureNotice query={query} />
          <StatusCard request={request} />
          {request.partner && <PartnerCard partner={request.partner} />}
          <SharedFieldsSection request={request} />
        </ScrollBody>
        <RequestFooter request={request} />
      </Screen>
    );
  }

  // The cached list can lack a request that another phone sent, so only a fresh one is conclusive.
  const isDeleted = query.isSuccess && !query.isFetching;
  return (
    <Screen header={<ScreenHeader title={t('requests.detail.title')} />}>
      {isDeleted ? (
        <ScrollBody>
          <EmptyState
            icon={FileX}
            tone="neutral"
            title={t('requests.detail.missingTitle')}
            text={t('requests.detail.missingText')}
          >
            <Button
              label={t('requests.result.goToRequests')}
              onPress={() => navigation.popTo('Main', { screen: 'Requests' })}
            />
          </EmptyState>
        </ScrollBody>
      ) : (
        <RequestsPlaceholder query={query} />
      )}
    </Screen>
  );
}
