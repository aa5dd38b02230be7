import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useErrorText } from '../hooks/useErrorText';
import { spacing } from '../styles/theme';
import { Heading, SecondaryText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { IconTile } from './IconTile';

/** An icon, one sentence and, as children, the next action. */
export function EmptyState({ icon, tone, title, text, children }) {
  return (
    <Card style={styles.card}>
      <View style={styles.message}>
        <IconTile icon={icon} tone={tone} isLarge />
        <Heading isCentered style={styles.title}>
          {title}
        </Heading>
        {text && <SecondaryText isCentered>{text}</SecondaryText>}
      </View>
      {children}
    </Card>
  );
}

/** Stands in for content that failed to load. */
export function ErrorState({ error, onRetry, isRetrying }) {
  const { t } = useTranslation();
  const text = useErrorText(error);
  return (
    <EmptyState icon={CloudAlert} tone="neutral" title={t('common.loadFailed')} text={text}>
      <Button label={t('common.retry')} variant="secondary" isBusy={isRetrying} onPress={onRetry} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xl, gap: spacing.sm },
  message: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  title: { marginTop: spacing.md },
});
