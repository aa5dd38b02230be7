import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ROUNDING_UNIT } from '../../../../domain/estimate';
import { AppText, SecondaryText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { radii, spacing, tones } from '../../../styles/theme';
import { useCaseText } from './useCaseText';

function BinRow({ bin: { from, to, count, hasUserTotal } }) {
  const { t } = useTranslation();
  const { formatCount, formatRange } = useCaseText();
  // Totals are multiples of ROUNDING_UNIT, so this is the highest one that the bin can hold.
  const maxTotal = Math.max(to - (to % ROUNDING_UNIT), from);
  return (
    <View accessible role="listitem" style={[styles.row, hasUserTotal && styles.userRow]}>
      <View style={styles.range}>
        <SecondaryText variant="caption" isNumeric>
          {formatRange(from, maxTotal)}
        </SecondaryText>
        {hasUserTotal && <AppText variant="captionStrong">{t('cases.userBin')}</AppText>}
      </View>
      <AppText variant="captionStrong" isNumeric>
        {formatCount(count)}
      </AppText>
    </View>
  );
}

/** The histogram's text equivalent, collapsed at first. */
export function BinTable({ bins }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View style={styles.table}>
      <Button
        label={t('cases.binTable')}
        icon={isExpanded ? ChevronUp : ChevronDown}
        variant="text"
        isCompact
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View role="list" style={styles.rows}>
          {bins.map((bin) => (
            <BinRow key={bin.from} bin={bin} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { marginVertical: -spacing.sm },
  rows: { marginHorizontal: -spacing.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.checkbox,
  },
  range: { flexShrink: 1 },
  userRow: { backgroundColor: tones.warning.fill },
});
