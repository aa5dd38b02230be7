import Bed from 'lucide-react-native/icons/bed';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { listCareTypes } from '../../../domain/sharedFields';
import { AppText } from '../../components/AppText';
import { Field } from '../../components/form/Field';
import { useFormField } from '../../components/form/useFormField';
import { Touchable } from '../../components/Touchable';
import { useColumnWidth } from '../../hooks/useColumnWidth';
import { colors, radii, sizes, spacing, tones } from '../../styles/theme';

const ICONS = { outpatient: Stethoscope, inpatient: Bed };
const MIN_OPTION_WIDTH = sizes.column - spacing.lg;

function CareTypeOption({ careType, isSelected, onPress }) {
  const { t } = useTranslation();
  const flexBasis = useColumnWidth(MIN_OPTION_WIDTH);
  const Icon = isSelected ? CircleCheck : ICONS[careType];
  const color = isSelected ? colors.primary : colors.textSecondary;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selectedOption, { flexBasis }]}
    >
      <Icon size={sizes.icon} color={color} />
      <AppText variant="bodyStrong" color={color}>
        {t(`requests.careTypes.${careType}`)}
      </AppText>
    </Touchable>
  );
}

export function CareTypeField({ control, hospital }) {
  const { t } = useTranslation();
  const { value, onChange, errorCode, fieldProps } = useFormField({ control, name: 'careType' });
  const careTypes = listCareTypes(hospital);
  const label = t('booking.careType');
  return (
    <Field
      {...fieldProps}
      label={label}
      hint={careTypes.length === 1 && t(`booking.onlyCareType.${careTypes[0]}`)}
      errorText={errorCode && t('booking.chooseCareType')}
    >
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {careTypes.map((careType) => (
          <CareTypeOption
            key={careType}
            careType={careType}
            isSelected={careType === value}
            onPress={() => onChange(careType)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    minHeight: sizes.control,
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.control,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  selectedOption: {
    borderWidth: sizes.borderStrong,
    borderColor: colors.primary,
    backgroundColor: tones.info.fill,
  },
});
