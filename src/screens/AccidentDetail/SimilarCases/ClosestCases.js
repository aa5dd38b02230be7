import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Heading, SecondaryText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { DividedList } from '../../../components/Divider';
import { useColumnWidth } from '../../../hooks/useColumnWidth';
import { useFormat } from '../../../hooks/useFormat';
import { sizes, spacing } from '../../../styles/theme';

const COLLAPSED_ROW_COUNT = 5;

function CaseRow({ sample: { grade, hospitalDays, outpatientVisits, total } }) {
  const { t } = useTranslation();
  const { formatWon } = useFormat();
  const flexBasis = useColumnWidth(sizes.illustration);
  return (
    <View accessible role="listitem" style={styles.row}>
      <View style={[styles.facts, { flexBasis }]}>
        <Badge label={t('common.grade', { grade })} />
        <SecondaryText style={styles.treatment}>
          {t('cases.treatment', {
            days: t('common.days', { count: hospitalDays }),
            visits: t('common.visits', { count: outpatientVisits }),
          })}
        </SecondaryText>
      </View>
      <AppText variant="bodyStrong" isNumeric>
        {formatWon(total)}
      </AppText>
    </View>
  );
}

/** `samples` arrive closest first, and have no id. */
export function ClosestCases({ samples }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleSamples = isExpanded ? samples : samples.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <Card isList>
      <DividedList>
        <View style={styles.header}>
          <Heading>{t('cases.closest')}</Heading>
          <SecondaryText variant="caption">{t('cases.closestOrder')}</SecondaryText>
        </View>
        {visibleSamples.map((sample, index) => (
          <CaseRow key={index} sample={sample} />
        ))}
        {visibleSamples.length < samples.length && (
          <Button
            label={t('cases.showClosest', { count: samples.length })}
            variant="text"
            isCompact
            onPress={() => setIsExpanded(true)}
            style={styles.expandButton}
          />
        )}
      </DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: spacing.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  facts: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  treatment: { flexShrink: 1 },
  expandButton: { marginTop: spacing.xs },
});
