import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../Button';
import { Footer } from '../Footer';
import { Screen } from '../Screen';
import { ScrollBody } from '../ScrollBody';
import { ConsentSheet } from './ConsentSheet';
import { SubmissionResult } from './SubmissionResult';

/** The screen of a useRequestFlow `flow`. `children` are the form's fields. */
export function RequestFormScreen({ flow, header, children }) {
  const { t } = useTranslation();

  if (flow.isSent) {
    return (
      <Screen header={header}>
        <SubmissionResult flow={flow} />
      </Screen>
    );
  }

  function reviewRequest() {
    Keyboard.dismiss();
    flow.openConsent();
  }

  return (
    <Screen header={header}>
      <ScrollBody>{children}</ScrollBody>
      <Footer>
        <Button label={t('requests.form.review')} onPress={reviewRequest} />
      </Footer>
      {flow.submission && <ConsentSheet flow={flow} />}
    </Screen>
  );
}
