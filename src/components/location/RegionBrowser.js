import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  getProvinceCode,
  getRegionName,
  getShortProvinceName,
  listDistricts,
  listProvinces,
} from '../../../domain/regionLookup';
import { useFormat } from '../../hooks/useFormat';
import { sizes, spacing } from '../../styles/theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { OptionGrid, OptionTile } from '../OptionGrid';

// Romanized names are about twice as wide as Hangul ones.
const MIN_PROVINCE_WIDTHS = { ko: sizes.column * 0.6, en: sizes.column * 0.8 };
const MIN_DISTRICT_WIDTHS = { ko: sizes.column * 0.6, en: sizes.column * 0.95 };

function RegionTile({ isSelected, ...props }) {
  return <OptionTile aria-selected={isSelected} isSelected={isSelected} {...props} />;
}

function ProvinceLevel({ selectedCode, onOpen }) {
  const { t } = useTranslation();
  const { language } = useFormat();
  return (
    <>
      <AppText role="heading" variant="bodyStrong">
        {t('location.provinces')}
      </AppText>
      <OptionGrid minColumnWidth={MIN_PROVINCE_WIDTHS[language]}>
        {listProvinces().map((province) => (
          <RegionTile
            key={province.code}
            label={getShortProvinceName(province, language)}
            isSelected={province.code === getProvinceCode(selectedCode)}
            onPress={() => onOpen(province)}
          />
        ))}
      </OptionGrid>
    </>
  );
}

function DistrictLevel({ province, selectedCode, onSelect, onBack }) {
  const { t } = useTranslation();
  const { language } = useFormat();
  return (
    <>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="bodyStrong">
          {getRegionName(province, language)}
        </AppText>
        <Button
          label={t('location.otherProvinces')}
          icon={ChevronLeft}
          variant="text"
          isCompact
          onPress={onBack}
          style={styles.backButton}
        />
      </View>
      <RegionTile
        label={t('location.wholeProvince', { province: getShortProvinceName(province, language) })}
        isSelected={province.code === selectedCode}
        onPress={() => onSelect(province.code)}
      />
      <OptionGrid minColumnWidth={MIN_DISTRICT_WIDTHS[language]}>
        {listDistricts(province, language).map((district) => (
          <RegionTile
            key={district.code}
            label={getRegionName(district, language)}
            isSelected={district.code === selectedCode}
            onPress={() => onSelect(district.code)}
          />
        ))}
      </OptionGrid>
    </>
  );
}

/** Picks a province, and then all of it or one district. */
export function RegionBrowser({ selectedCode = '', onSelect, onLevelChange }) {
  const [province, setProvince] = useState(null);

  function openProvince(nextProvince) {
    setProvince(nextProvince);
    onLevelChange();
  }

  return (
    <View style={styles.browser}>
      {province ? (
        <DistrictLevel
          province={province}
          selectedCode={selectedCode}
          onSelect={onSelect}
          onBack={() => setProvince(null)}
        />
      ) : (
        <ProvinceLevel selectedCode={selectedCode} onOpen={openProvince} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  browser: { gap: spacing.sm, marginTop: spacing.xs },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -spacing.sm,
  },
  backButton: { gap: spacing.xxs, paddingHorizontal: 0 },
});
