import EyeOff from 'lucide-react-native/icons/eye-off';
import Share2 from 'lucide-react-native/icons/share-2';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { areEstimatesEqual } from '../../../domain/estimateComparison';
import { MAX_MESSAGE_LENGTH, SHARE_LIFETIME_DAYS } from '../../../domain/limits';
import {
  calculateShareExpiry,
  getShareStatus,
  shareMessageSchema,
} from '../../../domain/settlementRequest';
import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { AgreementField } from '../../components/form/AgreementField';
import { FormCard } from '../../components/form/FormCard';
import { TextField } from '../../components/form/TextField';
import { ErrorNotice, Notice } from '../../components/Notice';
import { ScrollBody } from '../../components/ScrollBody';
import { useFormat } from '../../hooks/useFormat';
import { useFormDraft } from '../../hooks/useFormDraft';
import { useCreateShareMutation } from '../../hooks/useShares';
import { RequestPreview } from './RequestPreview';
import { useShareSheet } from './useShareSheet';

const formSchema = z.object({ message: shareMessageSchema });

/** Previews `snapshot` and creates its link. `previousShare` is the accident's newest link, if any. */
export function ShareForm({ accidentId, snapshot, previousShare, onCancel }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const openShareSheet = useShareSheet();
  const createShare = useCreateShareMutation(accidentId);
  const [openedAt] = useState(() => new Date());
  const [rejectedSubmitCount, setRejectedSubmitCount] = useState(0);

  // Consent covers one estimate, so it lapses when a sync changes the preview.
  const [consentedEstimate, setConsentedEstimate] = useState(null);
  const hasConsent = areEstimatesEqual(consentedEstimate, snapshot.estimate);

  const previousMessage = previousShare?.message ?? '';
  const { form, deleteDraft } = useFormDraft({
    draftKey: `shareDraft:${accidentId}`,
    schema: formSchema,
    savedValues: useMemo(() => ({ message: previousMessage }), [previousMessage]),
  });

  async function submitShare({ message }) {
    if (!hasConsent) {
      setRejectedSubmitCount(rejectedSubmitCount + 1);
      return;
    }
    // The new link unmounts this form, and mutate's callbacks would not run after that.
    const share = await createShare
      .mutateAsync({ estimate: consentedEstimate, message })
      .catch(() => null);
    if (!share) return;
    deleteDraft();
    openShareSheet(share);
  }

  const isReplacing = previousShare && getShareStatus(previousShare) === 'active';
  const submitLabel = isReplacing ? t('share.replaceAndShare') : t('share.createAndShare');
  return (
    <>
      <ScrollBody>
        {isReplacing && (
          <Notice
            tone="warning"
            title={t('share.replaceTitle')}
            text={t('share.replaceText', { date: formatDate(previousShare.createdAt) })}
            actionLabel={t('share.keepLink')}
            onAction={onCancel}
          />
        )}
        <Notice
          tone="success"
          icon={EyeOff}
          title={t('share.privacyTitle')}
          text={t('share.privacyText')}
        />
        <RequestPreview
          snapshot={snapshot}
          createdAt={openedAt}
          expiresAt={calculateShareExpiry(openedAt)}
        />
        <FormCard>
          <TextField
            control={form.control}
            name="message"
            label={t('share.message')}
            hint={t('share.messageHint')}
            placeholder={t('share.messagePlaceholder')}
            maxLength={MAX_MESSAGE_LENGTH}
            isOptional
            multiline
          />
          <AgreementField
            label={t('share.consent')}
            description={t('share.consentDescription', { dayCount: SHARE_LIFETIME_DAYS })}
            requiredText={t('share.consentRequired')}
            isChecked={hasConsent}
            onChange={(isChecked) => setConsentedEstimate(isChecked ? snapshot.estimate : null)}
            rejectedSubmitCount={rejectedSubmitCount}
          />
        </FormCard>
      </ScrollBody>
      <Footer>
        <ErrorNotice error={createShare.error} />
        <Button
          label={createShare.isError && hasConsent ? t('common.retry') : submitLabel}
          icon={Share2}
          isBusy={createShare.isPending}
          onPress={form.handleSubmit(submitShare)}
        />
      </Footer>
    </>
  );
}
