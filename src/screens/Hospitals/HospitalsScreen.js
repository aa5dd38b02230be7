import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { SearchAreaButton } from '../../components/location/SearchAreaButton';
import { SearchAreaPrompt } from '../../components/location/SearchAreaPrompt';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollBody } from '../../components/ScrollBody';
import { useSearchArea } from '../../hooks/useSearchArea';
import { useAdapters } from '../../hooks/useServices';
import { MAX_BAR_FONT_SCALE, spacing } from '../../styles/theme';
import { HospitalList } from './HospitalList';
import { hasCoordinates, HospitalMap } from './HospitalMap';
import { useHospitalSearch } from './useHospitalSearch';

export function HospitalsScreen({ navigation }) {
  const { t } = useTranslation();
  const { map } = useAdapters();
  const searchArea = useSearchArea();
  const search = useHospitalSearch(searchArea.area);
  const [isMapChosen, setIsMapChosen] = useState(false);

  const canShowMap = map.isAvailable && Boolean(search.query.data?.some(hasCoordinates));
  const isMapShown = isMapChosen && canShowMap;

  function openHospital({ id, distanceMeters }) {
    navigation.navigate('HospitalDetail', { partnerId: id, distanceMeters });
  }

  // The list also stands in for an empty map. Typing there must not bring the map back mid-word.
  function setListSearchText(text) {
    setIsMapChosen(false);
    search.setSearchText(text);
  }

  function renderBody() {
    if (['firstUse', 'needsRegion'].includes(searchArea.status)) {
      return (
        <ScrollBody>
          <SearchAreaPrompt searchArea={searchArea} partnerType="hospital" />
        </ScrollBody>
      );
    }
    // The key starts each area at its first result.
    const areaKey = searchArea.area?.region;
    if (isMapShown) {
      return (
        <HospitalMap key={areaKey} search={search} searchArea={searchArea} onOpen={openHospital} />
      );
    }
    return (
      <HospitalList
        key={areaKey}
        search={{ ...search, setSearchText: setListSearchText }}
        searchArea={searchArea}
        onOpen={openHospital}
      />
    );
  }

  const viewButton = canShowMap && (
    <Button
      label={t(isMapShown ? 'hospitals.showList' : 'hospitals.showMap')}
      icon={isMapShown ? List : MapIcon}
      variant="textOnDark"
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      onPress={() => setIsMapChosen(!isMapShown)}
      style={styles.viewButton}
    />
  );

  return (
    <Screen
      header={
        <ScreenHeader isRoot title={t('hospitals.title')} action={viewButton}>
          {!isMapShown && <SearchAreaButton searchArea={searchArea} />}
        </ScreenHeader>
      }
    >
      {renderBody()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewButton: { marginVertical: -spacing.sm, marginRight: -spacing.md },
});
