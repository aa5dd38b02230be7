import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { sizes, spacing } from '../../styles/theme';
import { AppText, SecondaryText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Footnote } from '../Footnote';
import { ErrorNotice } from '../Notice';
import { NearbyIllustration } from './NearbyIllustration';
import { RegionPicker } from './RegionPicker';
import { RegionPickerSheet } from './RegionPickerSheet';
import { UseLocationRow } from './UseLocationRow';

// On a shorter screen, or with larger text, the illustration would push the choices out of view.
const MIN_HEIGHT_FOR_ILLUSTRATION = sizes.illustration * 8;

function Introduction({ title, text }) {
  return (
    <View aria-live="polite" style={styles.introduction}>
      <AppText role="heading" variant="subtitle">
        {title}
      </AppText>
      <SecondaryText>{text}</SecondaryText>
    </View>
  );
}

function FirstUseChoice({ searchArea, partnerType }) {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { enableLocation } = searchArea;
  return (
    <Card style={styles.card}>
      {height / fontScale >= MIN_HEIGHT_FOR_ILLUSTRATION && <NearbyIllustration />}
      <Introduction
        title={t(`location.promptTitles.${partnerType}`)}
        text={t('location.promptText')}
      />
      <ErrorNotice error={enableLocation.error} />
      <View style={styles.choices}>
        <Button
          label={t('location.useLocation')}
          icon={LocateFixed}
          variant="secondary"
          isBusy={enableLocation.isPending}
          onPress={enableLocation.mutate}
        />
        <Button
          label={t('location.chooseRegion')}
          icon={MapPin}
          variant="secondary"
          onPress={() => setIsPickerOpen(true)}
        />
      </View>
      <Footnote icon={ShieldCheck}>{t('location.privacyNote')}</Footnote>
      {isPickerOpen && (
        <RegionPickerSheet searchArea={searchArea} onClose={() => setIsPickerOpen(false)} />
      )}
    </Card>
  );
}

function RegionFallback({ searchArea }) {
  const { t } = useTranslation();
  const { fallbackReason, enableLocation, selectRegion } = searchArea;
  const reasonText = fallbackReason ? `${t(`location.fallbackReasons.${fallbackReason}`)}\n` : '';
  return (
    <>
      <Card>
        <Introduction
          title={t('location.chooseRegion')}
          text={reasonText + t('location.regionWorksToo')}
        />
        <RegionPicker onSelect={selectRegion} />
      </Card>
      <Card>
        <UseLocationRow searchArea={searchArea} onPress={() => enableLocation.mutate()} />
        <ErrorNotice error={enableLocation.error} />
      </Card>
    </>
  );
}

/** Asks for a search area while there is none. `partnerType` is 'hospital' or 'adjuster'. */
export function SearchAreaPrompt({ searchArea, partnerType }) {
  if (searchArea.status === 'needsRegion') return <RegionFallback searchArea={searchArea} />;
  if (searchArea.status !== 'firstUse') return null;
  return <FirstUseChoice searchArea={searchArea} partnerType={partnerType} />;
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  introduction: { gap: spacing.xs },
  choices: { gap: spacing.sm },
});
