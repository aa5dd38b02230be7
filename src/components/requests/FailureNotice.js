import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { isDuplicate } from '../../services/requestSubmission';
import { ErrorNotice } from '../Notice';

/** Says why one type of a submission was not sent. `onLeave` runs before a link is followed. */
export function FailureNotice({ outcome, onLeave }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { type, error } = outcome;
  const title = t(`requests.types.${type}`);
  if (!isDuplicate(outcome)) return <ErrorNotice error={error} title={title} />;

  function openExistingRequest() {
    onLeave?.();
    navigation.push('RequestDetail', { requestId: error.fields.requestId });
  }

  return (
    <ErrorNotice
      error={error}
      tone="warning"
      title={title}
      actionLabel={t('requests.failure.viewExisting')}
      onAction={openExistingRequest}
    />
  );
}
