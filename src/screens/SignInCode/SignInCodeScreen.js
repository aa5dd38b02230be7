import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatPhone } from '../../../domain/contact';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '../../../domain/limits';
import { AppText, SecondaryText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Footer } from '../../components/Footer';
import { Field } from '../../components/form/Field';
import { HealthDataConsent } from '../../components/HealthDataConsent';
import { Input } from '../../components/Input';
import { ErrorNotice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollBody } from '../../components/ScrollBody';
import { useSignInMutation } from '../../hooks/useSession';
import { spacing, typography } from '../../styles/theme';
import { ResendButton } from './ResendButton';

const STANDALONE_CODE_PATTERN = new RegExp(`\\b\\d{${SIGN_IN_CODE_LENGTH}}\\b`);

/** Accepts typed digits, "123 456", or a whole pasted message. */
function extractCode(text) {
  const normalizedText = text.normalize('NFKC');
  const code = STANDALONE_CODE_PATTERN.exec(normalizedText)?.[0];
  return code ?? normalizedText.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}

export function SignInCodeScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { contact } = route.params;
  const signIn = useSignInMutation();
  const [code, setCode] = useState('');
  const [healthDataConsent, setHealthDataConsent] = useState(route.params.healthDataConsent);
  const [isConsentShown, setIsConsentShown] = useState(false);

  function submitCode(submittedCode) {
    if (submittedCode.length < SIGN_IN_CODE_LENGTH || signIn.isPending) return;
    signIn.mutate(
      { ...contact, code: submittedCode, healthDataConsent },
      {
        onError(error) {
          if (error.code === 'HEALTH_DATA_CONSENT_REQUIRED') setIsConsentShown(true);
        },
      },
    );
  }

  function changeCode(text) {
    // A whole code that is pasted or autofilled after a wrong one replaces it.
    const isAppendedCode =
      text.startsWith(code) && text.length >= code.length + SIGN_IN_CODE_LENGTH;
    const nextCode = extractCode(isAppendedCode ? text.slice(code.length) : text);
    if (nextCode === code) return;
    setCode(nextCode);
    submitCode(nextCode);
  }

  return (
    <Screen header={<ScreenHeader title={t('signIn.codeTitle')} />} hasOfflineBanner={false}>
      <ScrollBody>
        <Card>
          <AppText variant="heading">{contact.email ?? formatPhone(contact.phone)}</AppText>
          <SecondaryText style={styles.explanation}>
            {t('signIn.codeSent', { minutes: SIGN_IN_CODE_LIFETIME_MINUTES })}
          </SecondaryText>
          <Field label={t('signIn.codeLabel')}>
            <Input
              aria-label={t('signIn.codeLabel')}
              value={code}
              onChangeText={changeCode}
              hasError={signIn.error?.code === 'INVALID_CODE'}
              autoFocus
              inputMode="numeric"
              autoComplete="one-time-code"
              maxFontSizeMultiplier={1}
              style={styles.codeInput}
            />
          </Field>
          <ErrorNotice error={signIn.error} />
          {isConsentShown && (
            <HealthDataConsent isChecked={healthDataConsent} onChange={setHealthDataConsent} />
          )}
        </Card>
        <ResendButton contact={contact} onResent={() => setCode('')} />
        <Button
          label={t('signIn.changeContact')}
          variant="text"
          isCompact
          onPress={navigation.goBack}
        />
      </ScrollBody>
      <Footer>
        <Button
          label={t('signIn.signIn')}
          isDisabled={code.length < SIGN_IN_CODE_LENGTH}
          isBusy={signIn.isPending}
          onPress={() => submitCode(code)}
        />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  explanation: { marginTop: -spacing.sm },
  codeInput: {
    textAlign: 'center',
    fontFamily: typography.title.fontFamily,
    fontSize: typography.title.fontSize,
    letterSpacing: spacing.sm,
  },
});
