import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';

/** Returns `openShareSheet(share)`. The text holds the link only, because messengers keep it. */
export function useShareSheet() {
  const { t } = useTranslation();
  const adapters = useAdapters();
  const showToast = useToast();
  return ({ url }) =>
    adapters.share
      .shareText(t('share.shareText', { url }))
      .catch(() => showToast(t('share.shareSheetFailed')));
}
