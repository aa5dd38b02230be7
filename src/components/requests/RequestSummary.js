import { StyleSheet, View } from 'react-native';
import { useColumnWidth } from '../../hooks/useColumnWidth';
import { useRequestText } from '../../hooks/useRequestText';
import { spacing } from '../../styles/theme';
import { AppText, SecondaryText } from '../AppText';
import { IconTile } from '../IconTile';
import { StatusChip } from './StatusChip';
import { TYPE_APPEARANCES } from './typeAppearances';

/** A request's icon, name, time and status. The chip moves below the name when space is short. */
export function RequestSummary({ request, caption }) {
  const { formatTitle, formatSubtitle } = useRequestText();
  const flexBasis = useColumnWidth();
  return (
    <View style={styles.summary}>
      <IconTile {...TYPE_APPEARANCES[request.type]} />
      <View style={styles.content}>
        <View style={[styles.texts, { flexBasis }]}>
          <AppText variant="bodyStrong">{formatTitle(request)}</AppText>
          <SecondaryText>{formatSubtitle(request)}</SecondaryText>
          {caption && <SecondaryText variant="caption">{caption}</SecondaryText>}
        </View>
        <StatusChip status={request.status} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: spacing.md },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
});
