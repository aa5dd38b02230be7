import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatRegion } from '../../../domain/regionLookup';
import { AppText, Heading } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useDeviceActions } from '../../hooks/useDeviceActions';
import { useFormat } from '../../hooks/useFormat';
import { useAdapters } from '../../hooks/useServices';
import { radii, sizes } from '../../styles/theme';

/** A still map, so that a drag on it scrolls the screen. The address is its text equivalent. */
function LocationPreview({ hospital }) {
  const { PartnerMap } = useAdapters().map;
  return (
    <View aria-hidden style={styles.mapFrame}>
      <PartnerMap
        partners={[hospital]}
        center={hospital}
        selectedId={hospital.id}
        onSelect={() => {}}
        style={styles.map}
      />
    </View>
  );
}

export function AddressCard({ hospital }) {
  const { t } = useTranslation();
  const { language } = useFormat();
  const { copyText } = useDeviceActions();
  const { map } = useAdapters();
  const { address, region, lat } = hospital;
  return (
    <Card>
      <Heading>{t('hospitals.address')}</Heading>
      {map.isAvailable && lat !== null && <LocationPreview hospital={hospital} />}
      <AppText selectable>{address || formatRegion(region, language)}</AppText>
      {address !== '' && (
        <Button
          label={t('hospitals.copyAddress')}
          icon={Copy}
          variant="secondary"
          isCompact
          onPress={() => copyText(address)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  mapFrame: {
    height: sizes.illustration * 2,
    overflow: 'hidden',
    borderRadius: radii.control,
    pointerEvents: 'none',
  },
  map: { flex: 1 },
});
