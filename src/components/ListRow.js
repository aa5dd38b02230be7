import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../styles/theme';
import { AppText, SecondaryText } from './AppText';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

/** An icon, a title and a subtitle. With `onPress` it is a button that ends in a chevron or `trailing`. */
export function ListRow({
  icon,
  tone,
  title,
  subtitle,
  trailing,
  titleColor,
  titleVariant = 'bodyStrong',
  style,
  ...props
}) {
  const Container = props.onPress ? Touchable : View;
  const chevron = props.onPress && <ChevronRight size={sizes.icon} color={colors.textSecondary} />;
  return (
    <Container style={[styles.row, style]} {...props}>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.texts}>
        <AppText variant={titleVariant} color={titleColor}>
          {title}
        </AppText>
        {Boolean(subtitle) && <SecondaryText>{subtitle}</SecondaryText>}
      </View>
      {trailing === undefined ? chevron : trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
});
