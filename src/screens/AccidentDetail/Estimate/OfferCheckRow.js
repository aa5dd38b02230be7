import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { useFormat } from '../../../hooks/useFormat';
import { useOfferCheck } from '../../../hooks/useOfferCheck';
import { radii, sizes, spacing, tones } from '../../../styles/theme';

/** The link to the offer check, with the low figure, so that the estimate is not read as a promise. */
export function OfferCheckRow({ accident, estimate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatWon } = useFormat();
  const { lowerBoundTotal } = useOfferCheck(accident);
  const textKey = lowerBoundTotal < estimate.total ? 'estimate.lowFigure' : 'estimate.sameFigure';

  return (
    <Touchable
      onPress={() => navigation.navigate('OfferCheck', { accidentId: accident.id })}
      style={styles.row}
    >
      <View style={styles.texts}>
        <AppText variant="secondaryStrong" color={tones.warning.color}>
          {t('offerCheck.title')}
        </AppText>
        <AppText variant="caption" color={tones.warning.color}>
          {t(textKey, { amount: formatWon(lowerBoundTotal) })}
        </AppText>
      </View>
      <ChevronRight size={sizes.icon} color={tones.warning.color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: spacing.md,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: tones.warning.fill,
  },
  texts: { flex: 1 },
});
