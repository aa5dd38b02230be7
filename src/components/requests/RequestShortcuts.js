import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useRequestNavigation } from '../../hooks/useRequestNavigation';
import { Card } from '../Card';
import { DividedList } from '../Divider';
import { ListRow } from '../ListRow';
import { TYPE_APPEARANCES } from './typeAppearances';

/** Links to the three request forms, with `accidentId` preselected when it is given. */
export function RequestShortcuts({ accidentId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openHospitals } = useRequestNavigation();
  return (
    <Card isList>
      <DividedList>
        <ListRow
          {...TYPE_APPEARANCES.hospitalBooking}
          title={t('requests.shortcuts.hospital')}
          subtitle={t('requests.shortcuts.hospitalText')}
          onPress={() => openHospitals(accidentId)}
        />
        <ListRow
          {...TYPE_APPEARANCES.repair}
          title={t('requests.shortcuts.vehicle')}
          subtitle={t('requests.shortcuts.vehicleText')}
          onPress={() => navigation.navigate('RepairRental', { accidentId })}
        />
        <ListRow
          {...TYPE_APPEARANCES.adjuster}
          title={t('requests.shortcuts.adjuster')}
          subtitle={t('requests.shortcuts.adjusterText')}
          onPress={() => navigation.navigate('Adjuster', { accidentId })}
        />
      </DividedList>
    </Card>
  );
}
