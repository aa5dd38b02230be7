import { useNavigation } from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { Footnote } from '../../components/Footnote';
import { ErrorNotice } from '../../components/Notice';
import { useAccidentStatus } from '../../hooks/useAccidents';
import { useSyncError } from '../../hooks/useConnection';

/** Says when the accident is only on this phone. A sync that is simply under way shows nothing. */
export function SyncNotice({ accident }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDraft, refusal } = useAccidentStatus(accident);
  const syncError = useSyncError();

  if (refusal) {
    return (
      <ErrorNotice
        error={refusal}
        title={t('accident.refusedTitle')}
        actionLabel={t('accident.editTitle')}
        onAction={() => navigation.navigate('AccidentForm', { accidentId: accident.id })}
      />
    );
  }
  return isDraft && syncError && <Footnote icon={CloudUpload}>{t('accident.draftNote')}</Footnote>;
}
