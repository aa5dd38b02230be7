import { useNavigation } from '@react-navigation/native';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { isRequestOpen } from '../../../domain/requestStatus';
import { getShareStatus } from '../../../domain/settlementRequest';
import { BulletList } from '../../components/BulletList';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ErrorNotice, Notice } from '../../components/Notice';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { useDeleteAccidentMutation } from '../../hooks/useAccidents';
import { useDeviceActions } from '../../hooks/useDeviceActions';
import { useFormat } from '../../hooks/useFormat';
import { useRequestsQuery } from '../../hooks/useRequests';
import { useRequestText } from '../../hooks/useRequestText';
import { useSharesQuery } from '../../hooks/useShares';
import { useToast } from '../../hooks/useToast';

function AppointmentWarning({ request }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { formatTitle } = useRequestText();
  const { dialPhone } = useDeviceActions();
  const phone = request.partner?.phone;
  return (
    <Notice
      tone="warning"
      title={`${formatTitle(request)} · ${formatDate(request.scheduledAt, 'weekdayDateTime')}`}
      text={t('accident.deleteAppointment')}
      actionLabel={phone && t('common.call')}
      onAction={() => dialPhone(phone)}
    />
  );
}

function AffectedRecords({ shares, requests }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { formatTitle } = useRequestText();
  const items = [
    t('accident.deleteRecords'),
    ...shares.map(({ createdAt }) => t('accident.deleteLink', { date: formatDate(createdAt) })),
    ...requests.map((request) => t('accident.deleteRequest', { title: formatTitle(request) })),
  ];
  return (
    <>
      <BulletList items={items} />
      {requests
        .filter(({ status }) => status === 'scheduled')
        .map((request) => (
          <AppointmentWarning key={request.id} request={request} />
        ))}
    </>
  );
}

export function DeleteAccidentSheet({ accident, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const sharesQuery = useSharesQuery(accident.id);
  const requestsQuery = useRequestsQuery();
  const deletion = useDeleteAccidentMutation({
    onDeleted() {
      navigation.popTo('Main', { screen: 'Home' });
      showToast(t('accident.deleted'));
    },
  });

  // Links and requests exist only for an accident that the server has.
  const queries = accident.sync.creation === 'confirmed' ? [sharesQuery, requestsQuery] : [];
  const loadError = queries.find((query) => query.error)?.error;
  const isLoading = queries.some((query) => query.isFetching);
  const shares = (sharesQuery.data ?? []).filter((share) => getShareStatus(share) === 'active');
  const requests = (requestsQuery.data ?? []).filter(
    (request) => request.accidentId === accident.id && isRequestOpen(request),
  );

  return (
    <ConfirmSheet
      icon={Trash2}
      title={t('accident.deleteTitle')}
      subtitle={t('accident.deleteText')}
      confirmLabel={t('accident.deleteConfirm')}
      isDisabled={isLoading || Boolean(loadError)}
      mutation={deletion}
      onConfirm={() => deletion.mutate(accident.id)}
      onClose={onClose}
    >
      {isLoading ? (
        <Skeleton>
          <SkeletonBlock width="80%" />
        </Skeleton>
      ) : (
        <>
          <AffectedRecords shares={shares} requests={requests} />
          <ErrorNotice
            error={loadError}
            actionLabel={t('common.retry')}
            onAction={() => queries.forEach((query) => query.refetch())}
          />
        </>
      )}
    </ConfirmSheet>
  );
}
