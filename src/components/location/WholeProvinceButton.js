import { useTranslation } from 'react-i18next';
import { findRegion, getShortProvinceName } from '../../../domain/regionLookup';
import { useFormat } from '../../hooks/useFormat';
import { Button } from '../Button';

/** Widens a district's search to its province. Renders nothing for any other area. */
export function WholeProvinceButton({ searchArea: { area, selectRegion } }) {
  const { t } = useTranslation();
  const { language } = useFormat();
  const { province, district } = findRegion(area?.region) ?? {};
  if (!district) return null;
  return (
    <Button
      label={t('location.searchProvince', { province: getShortProvinceName(province, language) })}
      onPress={() => selectRegion(province.code)}
    />
  );
}
