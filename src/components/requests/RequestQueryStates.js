import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useConnection';
import { sizes } from '../../styles/theme';
import { ErrorState } from '../EmptyState';
import { ErrorNotice } from '../Notice';
import { ScrollBody } from '../ScrollBody';
import { Skeleton, SkeletonBlock, SkeletonCard } from '../Skeleton';

/** The body of a screen whose useRequestsQuery `query` is loading or has failed. */
export function RequestsPlaceholder({ query }) {
  return (
    <ScrollBody>
      {query.isError ? (
        <ErrorState error={query.error} isRetrying={query.isFetching} onRetry={query.refetch} />
      ) : (
        <Skeleton>
          <SkeletonCard>
            <SkeletonBlock height={sizes.touchTarget} />
          </SkeletonCard>
          <SkeletonCard />
          <SkeletonCard />
        </Skeleton>
      )}
    </ScrollBody>
  );
}

/** Marks cached requests whose refetch failed. While offline, the banner already does. */
export function RefreshFailureNotice({ query }) {
  const { t } = useTranslation();
  if (!useIsOnline()) return null;
  return (
    <ErrorNotice
      error={query.error}
      tone="warning"
      title={t('requests.list.refreshFailed')}
      actionLabel={t('common.retry')}
      onAction={query.refetch}
    />
  );
}
