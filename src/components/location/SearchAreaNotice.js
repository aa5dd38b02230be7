import LocateOff from 'lucide-react-native/icons/locate-off';
import { useTranslation } from 'react-i18next';
import { ErrorNotice, Notice } from '../Notice';

/** Says why the results are those of the remembered region when the user asked for nearby ones. */
export function SearchAreaNotice({ searchArea }) {
  const { t } = useTranslation();
  const { area, fallbackReason, enableLocation, selectRegion } = searchArea;
  if (!area) return null;
  if (enableLocation.error) return <ErrorNotice error={enableLocation.error} />;
  if (!fallbackReason) return null;
  return (
    <Notice
      icon={LocateOff}
      text={`${t(`location.fallbackReasons.${fallbackReason}`)} ${t('location.showingRegion')}`}
      actionLabel={t('location.keepRegion')}
      onAction={() => selectRegion(area.region)}
    />
  );
}
