import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isDuplicate, isRetryable } from '../../services/requestSubmission';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { AgreementField } from '../form/AgreementField';
import { ConsentFields } from './ConsentFields';
import { FailureNotice } from './FailureNotice';

// The grade is health data that the user did not enter for this request, so it is opt-in.
const INITIALLY_EXCLUDED_FIELDS = ['injuryGrade'];

function FailureFooter({ flow }) {
  const { t } = useTranslation();
  const canRetry = flow.outcomes.some(isRetryable);
  return (
    <>
      {canRetry && (
        <Button label={t('common.retry')} isBusy={flow.isSending} onPress={flow.retrySubmission} />
      )}
      <Button
        label={t('requests.failure.backToForm')}
        variant={canRetry ? 'text' : 'secondary'}
        isCompact={canRetry}
        isDisabled={flow.isSending}
        onPress={flow.closeConsent}
      />
    </>
  );
}

/**
 * Asks for consent to the submission of a useRequestFlow `flow`, and reports a send that failed.
 * Both states return a BottomSheet, so it stays mounted: iOS cannot swap one modal for another.
 */
export function ConsentSheet({ flow }) {
  const { t } = useTranslation();
  const { submission, outcomes, isSending } = flow;
  const { types, partner, details } = submission;
  const [excludedFields, setExcludedFields] = useState(INITIALLY_EXCLUDED_FIELDS);
  const [isAgreed, setIsAgreed] = useState(false);
  const [rejectedSubmitCount, setRejectedSubmitCount] = useState(0);

  if (outcomes.length > 0) {
    const isAlreadyRequested = outcomes.every(isDuplicate);
    return (
      <BottomSheet
        icon={isAlreadyRequested ? ClipboardList : CloudAlert}
        tone={isAlreadyRequested ? 'warning' : 'danger'}
        title={t(isAlreadyRequested ? 'requests.failure.duplicateTitle' : 'requests.failure.title')}
        subtitle={t(
          isAlreadyRequested ? 'requests.failure.duplicateText' : 'requests.failure.text',
        )}
        footer={<FailureFooter flow={flow} />}
        onClose={flow.closeConsent}
      >
        {outcomes.map((outcome) => (
          <FailureNotice key={outcome.type} outcome={outcome} onLeave={flow.closeConsent} />
        ))}
      </BottomSheet>
    );
  }

  function toggleField(field) {
    if (isSending) return;
    setExcludedFields((fields) =>
      fields.includes(field) ? fields.filter((other) => other !== field) : [...fields, field],
    );
  }

  function confirmConsent() {
    if (!isAgreed) {
      setRejectedSubmitCount((count) => count + 1);
      return;
    }
    const entries = Object.entries(details).filter(([field]) => !excludedFields.includes(field));
    flow.confirmConsent(Object.fromEntries(entries));
  }

  const textKey = types.join('_');
  return (
    <BottomSheet
      icon={ShieldCheck}
      tone="success"
      title={
        partner
          ? t('requests.consent.title', { name: partner.name })
          : t(`requests.consent.unassignedTitle.${textKey}`)
      }
      subtitle={t(`requests.consent.purpose.${textKey}`)}
      footer={
        <Button
          label={t(`requests.consent.submit.${textKey}`)}
          isBusy={isSending}
          onPress={confirmConsent}
        />
      }
      onClose={flow.closeConsent}
    >
      <ConsentFields
        type={types[0]}
        details={details}
        excludedFields={excludedFields}
        onToggleField={toggleField}
      />
      {/* After the fields, so that a small screen cannot hide some of them from a user who agrees. */}
      <AgreementField
        label={t('requests.consent.agree')}
        requiredText={t('requests.consent.agreementRequired')}
        isChecked={isAgreed || isSending}
        onChange={setIsAgreed}
        rejectedSubmitCount={rejectedSubmitCount}
      />
    </BottomSheet>
  );
}
