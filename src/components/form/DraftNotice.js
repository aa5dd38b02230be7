import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';
import { Notice } from '../Notice';

/** @param {{ draft: ReturnType<typeof import('../../hooks/useFormDraft').useFormDraft> }} props */
export function DraftNotice({ draft }) {
  const { t } = useTranslation();
  if (!draft.isDraftRestored) return null;
  return (
    <Notice
      icon={History}
      text={t('common.draftRestored')}
      actionLabel={t('common.discardDraft')}
      onAction={draft.discardDraft}
    />
  );
}
