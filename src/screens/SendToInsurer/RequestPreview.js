import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_FAULT_PCT } from '../../../domain/limits';
import { AppText, Heading, SecondaryText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { DividedList, Divider } from '../../components/Divider';
import { EstimateBreakdown } from '../../components/EstimateBreakdown';
import { Footnote } from '../../components/Footnote';
import { NavyGradient } from '../../components/NavyGradient';
import { useFormat } from '../../hooks/useFormat';
import { colors, sizes, spacing } from '../../styles/theme';

/** Everything that the handler's page shows, in the same order. It takes a SettlementRequest's fields. */
export function RequestPreview({
  snapshot: { estimate, rateTable },
  message,
  createdAt,
  expiresAt,
}) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { injury, faultPct } = estimate.inputs;
  return (
    <Card style={styles.card}>
      <NavyGradient style={styles.letterhead}>
        <Heading color={colors.textOnDark}>{t('share.preview.title')}</Heading>
      </NavyGradient>
      <View style={styles.content}>
        <EstimateBreakdown estimate={estimate} rateTable={rateTable} />
      </View>
      <Divider />
      <View style={styles.facts}>
        <DividedList>
          <DetailRow
            label={t('share.preview.grade')}
            value={t('common.grade', { grade: injury.grade })}
          />
          <DetailRow label={t('share.preview.rateTable')} value={rateTable.version} />
          <DetailRow label={t('share.preview.issuedOn')} value={formatDate(createdAt)} />
          <DetailRow label={t('share.preview.expiresOn')} value={formatDate(expiresAt)} />
          <View>
            <DetailRow
              label={t('share.preview.fault')}
              value={t('share.preview.faultValue', {
                faultPct,
                otherPct: MAX_FAULT_PCT - faultPct,
              })}
            />
            <SecondaryText variant="caption" style={styles.faultNote}>
              {t('share.preview.faultNote')}
            </SecondaryText>
          </View>
          {Boolean(message) && (
            <View accessible style={styles.block}>
              <SecondaryText>{t('share.preview.message')}</SecondaryText>
              <AppText>{message}</AppText>
            </View>
          )}
          <View style={styles.block}>
            <Footnote>{t('share.preview.notice')}</Footnote>
          </View>
        </DividedList>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  letterhead: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderBottomWidth: sizes.borderStrong,
    borderBottomColor: colors.accent,
  },
  content: { padding: spacing.lg },
  facts: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  faultNote: { marginTop: -spacing.sm, marginBottom: spacing.md },
  block: { gap: spacing.xs, paddingVertical: spacing.md },
});
