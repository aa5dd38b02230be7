import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MAX_NAME_LENGTH, MAX_PHONE_LENGTH } from '../../../domain/limits';
import { contactSchema } from '../../hooks/useRequestFlow';
import { colors } from '../../styles/theme';
import { AppText } from '../AppText';
import { Field } from '../form/Field';
import { TextField } from '../form/TextField';
import { ListRow } from '../ListRow';

/** The `name` and `phone` of a useRequestFlow form: a summary when known, and inputs otherwise. */
export function ContactFields({ control }) {
  const { t } = useTranslation();
  const [name, phone] = useWatch({ control, name: ['name', 'phone'] });
  const [isEditing, setIsEditing] = useState(false);
  // Once shown, the inputs stay, so that they do not collapse at the last digit typed.
  if (!isEditing && !contactSchema.safeParse({ name, phone }).success) setIsEditing(true);

  if (!isEditing) {
    return (
      <Field label={t('requests.contact.label')}>
        <ListRow
          icon={UserRound}
          title={name}
          subtitle={phone}
          trailing={
            <AppText variant="secondaryStrong" color={colors.primary} style={styles.changeLabel}>
              {t('common.change')}
            </AppText>
          }
          onPress={() => setIsEditing(true)}
          style={styles.summary}
        />
      </Field>
    );
  }

  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('requests.contact.name')}
        maxLength={MAX_NAME_LENGTH}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="phone"
        label={t('requests.contact.phone')}
        hint={t('requests.contact.hint')}
        placeholder="010-0000-0000"
        maxLength={MAX_PHONE_LENGTH}
        inputMode="tel"
        autoComplete="tel"
      />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { paddingVertical: 0 },
  changeLabel: { textDecorationLine: 'underline' },
});
