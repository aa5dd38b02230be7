import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';
import { useCancelRequestMutation } from '../../hooks/useRequests';
import { useToast } from '../../hooks/useToast';
import { Card } from '../Card';
import { ConfirmSheet } from '../ConfirmSheet';
import { Notice } from '../Notice';
import { RequestSummary } from './RequestSummary';

export function CancelRequestSheet({ request, onClose }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const mutation = useCancelRequestMutation();

  function cancelRequest() {
    mutation.mutate(request.id, {
      onSuccess: () => {
        onClose();
        showToast(t('requests.cancel.done'));
      },
    });
  }

  // The refetch that follows a lost response can show that the cancellation did arrive.
  if (request.status === 'cancelled') return null;

  const isAnswered = request.status !== 'pending';
  return (
    <ConfirmSheet
      icon={Ban}
      title={t('requests.cancel.title')}
      subtitle={isAnswered ? null : t('requests.cancel.text')}
      confirmLabel={t('requests.cancel.confirm')}
      cancelLabel={t(isAnswered ? 'common.close' : 'requests.cancel.keep')}
      isDisabled={isAnswered}
      mutation={mutation}
      onConfirm={cancelRequest}
      onClose={onClose}
    >
      <Card>
        <RequestSummary request={request} />
      </Card>
      {isAnswered && !mutation.isError && <Notice text={t('errors.REQUEST_NOT_PENDING')} />}
    </ConfirmSheet>
  );
}
