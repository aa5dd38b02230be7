import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';
import { useCancelRequestMutation } from '../../hooks/useRequests';
import { useToast } from '../../hooks/useToast';
import { Card } from '../Card';
import { ConfirmSheet } from '../ConfirmSheet';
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

  return (
    <ConfirmSheet
      icon={Ban}
      title={t('requests.cancel.title')}
      subtitle={t('requests.cancel.text')}
      confirmLabel={t('requests.cancel.confirm')}
      cancelLabel={t(request.status === 'pending' ? 'requests.cancel.keep' : 'common.close')}
      mutation={mutation}
      onConfirm={cancelRequest}
      onClose={onClose}
    >
      <Card>
        <RequestSummary request={request} />
      </Card>
    </ConfirmSheet>
  );
}
