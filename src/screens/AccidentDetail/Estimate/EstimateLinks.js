import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isMinorInjury } from '../../../../domain/accident';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { useFormat } from '../../../hooks/useFormat';
import { useOfferCheck } from '../../../hooks/useOfferCheck';
import { radii, sizes, spacing, tones } from '../../../styles/theme';

function LinkRow({ tone, title, text, onPress }) {
  const { color, fill } = tones[tone];
  return (
    <Touchable onPress={onPress} style={[styles.row, { backgroundColor: fill }]}>
      <View style={styles.texts}>
        <AppText variant="secondaryStrong" color={color}>
          {title}
        </AppText>
        <AppText variant="caption" color={color}>
          {text}
        </AppText>
      </View>
      <ChevronRight size={sizes.icon} color={color} />
    </Touchable>
  );
}

/** Says beside the total how far the real figure may lie below or above it. */
export function EstimateLinks({ accident, estimate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatWon } = useFormat();
  const { lowerBoundTotal } = useOfferCheck(accident);
  const textKey = lowerBoundTotal < estimate.total ? 'estimate.lowFigure' : 'estimate.sameFigure';
  const accidentId = accident.id;

  return (
    <View style={styles.links}>
      <LinkRow
        tone="warning"
        title={t('offerCheck.title')}
        text={t(textKey, { amount: formatWon(lowerBoundTotal) })}
        onPress={() => navigation.navigate('OfferCheck', { accidentId })}
      />
      {!isMinorInjury(accident.injury.grade) && (
        <LinkRow
          tone="info"
          title={t('estimate.seriousTitle')}
          text={t('estimate.seriousText')}
          onPress={() => navigation.navigate('Adjuster', { accidentId })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { gap: spacing.sm, marginTop: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.control,
  },
  texts: { flex: 1 },
});
