import CarFront from 'lucide-react-native/icons/car-front';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState, ErrorState } from '../../components/EmptyState';
import { Skeleton, SkeletonBlock, SkeletonCard } from '../../components/Skeleton';
import { useRefreshMutation, useSyncError } from '../../hooks/useConnection';
import { useUserValue } from '../../hooks/useUserValue';
import { sizes } from '../../styles/theme';

/** An empty list means "no accidents" only after the first pull has succeeded. */
export function NoAccidents({ onAdd }) {
  const { t } = useTranslation();
  const [hasPulledAccidents] = useUserValue('hasPulledAccidents');
  const syncError = useSyncError();
  const refresh = useRefreshMutation();
  const addButton = <Button label={t('home.addAccident')} icon={Plus} onPress={onAdd} />;

  if (hasPulledAccidents) {
    return (
      <EmptyState icon={CarFront} title={t('home.emptyTitle')} text={t('home.emptyText')}>
        {addButton}
      </EmptyState>
    );
  }
  return (
    <>
      {syncError ? (
        <ErrorState error={syncError} isRetrying={refresh.isPending} onRetry={refresh.mutate} />
      ) : (
        <Skeleton>
          <SkeletonCard>
            <SkeletonBlock width="60%" height={sizes.iconHero} />
            <SkeletonBlock height={sizes.step} />
          </SkeletonCard>
        </Skeleton>
      )}
      {addButton}
    </>
  );
}
