import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { useAdapters } from '../../hooks/useServices';
import { spacing } from '../../styles/theme';
import { HospitalCarousel } from './HospitalCarousel';
import { MapFilterBar } from './MapFilterBar';

export function hasCoordinates(hospital) {
  return hospital.lat !== null;
}

/** The results as pins above their cards. At least one result must have coordinates. */
export function HospitalMap({ search, searchArea, onOpen }) {
  const { t } = useTranslation();
  const { PartnerMap } = useAdapters().map;
  const [selectedId, setSelectedId] = useState(null);
  const results = search.query.data;
  const hospitals = useMemo(() => results.filter(hasCoordinates), [results]);
  const unmappedCount = results.length - hospitals.length;
  // The first result is selected until the user selects another one that the filters keep.
  const selectedIndex = Math.max(
    hospitals.findIndex(({ id }) => id === selectedId),
    0,
  );

  return (
    <>
      <MapFilterBar search={search} searchArea={searchArea} />
      <View style={styles.fill}>
        <PartnerMap
          partners={hospitals}
          center={hospitals[0]}
          selectedId={hospitals[selectedIndex].id}
          onSelect={setSelectedId}
          style={styles.fill}
        />
        {unmappedCount > 0 && (
          <View style={styles.note}>
            <Badge icon={MapPinOff} label={t('hospitals.listOnly', { count: unmappedCount })} />
          </View>
        )}
      </View>
      <HospitalCarousel
        hospitals={hospitals}
        selectedIndex={selectedIndex}
        onSelect={setSelectedId}
        onOpen={onOpen}
        onEndReached={search.loadNextPage}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // The bottom left corner holds the map provider's attribution.
  note: { position: 'absolute', right: spacing.md, bottom: spacing.xxxl, pointerEvents: 'none' },
});
