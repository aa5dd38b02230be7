import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isOptionalField } from '../../../domain/sharedFields';
import { useRequestText } from '../../hooks/useRequestText';
import { colors, sizes, spacing } from '../../styles/theme';
import { AppText, SecondaryText } from '../AppText';
import { CheckboxMark } from '../Checkbox';
import { DividedList } from '../Divider';
import { Touchable } from '../Touchable';
import { SharedFieldRow } from './SharedFieldRow';

function OptionalFieldRow({ field, value, isChecked, onToggle }) {
  const { t } = useTranslation();
  const { formatFieldValue } = useRequestText();
  return (
    <Touchable role="checkbox" aria-checked={isChecked} onPress={onToggle} style={styles.row}>
      <CheckboxMark isChecked={isChecked} />
      <View style={styles.texts}>
        <SecondaryText>{`${t(`requests.fields.${field}`)} (${t('common.optional')})`}</SecondaryText>
        <AppText
          variant={isChecked ? 'bodyStrong' : 'body'}
          color={isChecked ? colors.text : colors.textSecondary}
          style={styles.value}
        >
          {formatFieldValue(field, value)}
        </AppText>
      </View>
    </Touchable>
  );
}

/** Lists each of `details` with its value. An optional field has a tick of its own. */
export function ConsentFields({ type, details, excludedFields, onToggleField }) {
  return (
    <View style={styles.list}>
      <DividedList>
        {Object.entries(details).map(([field, value]) =>
          isOptionalField(type, field) ? (
            <OptionalFieldRow
              key={field}
              field={field}
              value={value}
              isChecked={!excludedFields.includes(field)}
              onToggle={() => onToggleField(field)}
            />
          ) : (
            <SharedFieldRow key={field} field={field} value={value} />
          ),
        )}
      </DividedList>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { borderTopWidth: sizes.border, borderTopColor: colors.divider, marginBottom: -spacing.sm },
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  value: { flexShrink: 1 },
});
