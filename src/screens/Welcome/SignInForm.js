import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { emailSchema, mobilePhoneSchema } from '../../../domain/contact';
import { MAX_EMAIL_LENGTH } from '../../../domain/limits';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/TextField';
import { HealthDataConsent } from '../../components/HealthDataConsent';
import { ErrorNotice, Notice } from '../../components/Notice';
import { useRequestCodeMutation, useSession } from '../../hooks/useSession';
import { spacing } from '../../styles/theme';

/** Turns the one text field into `{ email }` or `{ phone }`. */
function parseContact(text, context) {
  const isEmail = /[@a-z]/i.test(text.normalize('NFKC'));
  const result = (isEmail ? emailSchema : mobilePhoneSchema).safeParse(text);
  if (result.success) return isEmail ? { email: result.data } : { phone: result.data };

  const code = result.error.issues[0].message;
  context.addIssue(code === 'TOO_LONG' && !isEmail ? 'INVALID_PHONE' : code);
  return z.NEVER;
}

const formSchema = z.object({ contact: z.string().transform(parseContact) });

export function SignInForm() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isExpired } = useSession();
  const requestCode = useRequestCodeMutation();
  const [healthDataConsent, setHealthDataConsent] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { contact: '' },
  });

  const submitContact = handleSubmit(({ contact }) => {
    if (requestCode.isPending) return;
    requestCode.mutate(contact, {
      onSuccess: () => navigation.navigate('SignInCode', { contact, healthDataConsent }),
    });
  });

  return (
    <View style={styles.form}>
      {isExpired && <Notice text={t('signIn.expired')} />}
      <TextField
        control={control}
        name="contact"
        label={t('signIn.contactLabel')}
        placeholder="010-0000-0000"
        maxLength={MAX_EMAIL_LENGTH}
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => submitContact()}
      />
      <HealthDataConsent isChecked={healthDataConsent} onChange={setHealthDataConsent} />
      <ErrorNotice
        error={requestCode.error}
        actionLabel={t('common.retry')}
        onAction={submitContact}
      />
      <View>
        <Button
          label={t('signIn.sendCode')}
          isBusy={requestCode.isPending}
          onPress={submitContact}
        />
        <Button
          label={t('signIn.privacyLink')}
          variant="text"
          isCompact
          onPress={() => navigation.navigate('Privacy')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
});
