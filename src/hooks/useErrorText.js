import { useTranslation } from 'react-i18next';

/** Returns the user's wording for an ApiError, or null when there is no error. */
export function useErrorText(error) {
  const { t } = useTranslation();
  if (!error) return null;
  if (error.retryAfterSeconds && error.status === 429) {
    const minuteCount = Math.ceil(error.retryAfterSeconds / 60);
    return minuteCount > 90
      ? t('errors.retryInHours', { count: Math.ceil(minuteCount / 60) })
      : t('errors.retryInMinutes', { count: minuteCount });
  }
  return t([`errors.${error.code}`, 'errors.unknown']);
}
