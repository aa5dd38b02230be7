import { useTranslation } from 'react-i18next';
import { useRequestText } from '../../hooks/useRequestText';
import { DetailRow } from '../DetailRow';

/** One entry of a request's `details`, worded the same before and after it is shared. */
export function SharedFieldRow({ field, value }) {
  const { t } = useTranslation();
  const { formatFieldValue } = useRequestText();
  return <DetailRow label={t(`requests.fields.${field}`)} value={formatFieldValue(field, value)} />;
}
