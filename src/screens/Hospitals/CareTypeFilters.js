import { useTranslation } from 'react-i18next';
import { CARE_TYPES } from '../../../domain/sharedFields';
import { Chip } from '../../components/Chip';

export function CareTypeFilters({ search }) {
  const { t } = useTranslation();
  return CARE_TYPES.map((careType) => (
    <Chip
      key={careType}
      role="checkbox"
      label={t(`requests.careTypes.${careType}`)}
      isSelected={search.careTypes.includes(careType)}
      onPress={() => search.toggleCareType(careType)}
    />
  ));
}
