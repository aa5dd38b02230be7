import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { formatPhone, phoneSchema } from '../../domain/contact';
import { createEnumSchema } from '../../domain/fieldSchemas';
import { listShareableFields } from '../../domain/sharedFields';
import { nameSchema } from '../../domain/user';
import { isSent, isSettled } from '../services/requestSubmission';
import { useAccidents } from './useAccidents';
import { useFormDraft } from './useFormDraft';
import { useSubmitRequestsMutation } from './useRequests';
import { useUser } from './useUser';

export const contactSchema = z.object({ name: nameSchema, phone: phoneSchema });

/** Returns the non-empty `values` that `type` may share, in display order. */
function pickShareableValues(type, values) {
  const fields = listShareableFields(type).filter((field) => values[field]);
  return Object.fromEntries(fields.map((field) => [field, values[field]]));
}

function useRequestDraft({ draftKey, schema, defaultValues, accidentId, accidents }) {
  const user = useUser();
  const defaultAccidentId = accidentId ?? accidents[0]?.id ?? '';
  const name = user.name ?? '';
  const phone = formatPhone(user.contactPhone ?? user.phone ?? '');
  const savedValues = useMemo(
    () => ({ ...defaultValues, accidentId: defaultAccidentId, name, phone }),
    [defaultValues, defaultAccidentId, name, phone],
  );
  const pinnedFields = useMemo(
    () => ['accidentId', ...Object.keys(defaultValues)],
    [defaultValues],
  );
  const accidentIdSchema = createEnumSchema(accidents.map(({ id }) => id));

  return useFormDraft({
    // A form that is opened from an accident must not resume another accident's draft.
    draftKey: accidentId ? `${draftKey}:${accidentId}` : draftKey,
    schema: contactSchema.extend({ accidentId: accidentIdSchema }).and(schema),
    savedValues,
    pinnedFields,
  });
}

/**
 * Takes a partner request from its form through consent to the server; RequestFormScreen renders it.
 * `schema` and the memoized `defaultValues` cover the form's own fields, to which this adds
 * `accidentId`, `name` and `phone`. `buildRequest(values)` returns `{ types, partner, details }`.
 */
export function useRequestFlow({ buildRequest, ...draftOptions }) {
  const accidents = useAccidents();
  const draft = useRequestDraft({ ...draftOptions, accidents });
  const { form } = draft;
  const selectedAccidentId = useWatch({ control: form.control, name: 'accidentId' });
  const accident = accidents.find(({ id }) => id === selectedAccidentId) ?? null;

  const mutation = useSubmitRequestsMutation();
  // A snapshot, so that a sync cannot change the values between showing and sending them.
  const [submission, setSubmission] = useState(null);
  const [outcomes, setOutcomes] = useState([]);

  const openConsent = form.handleSubmit((values) => {
    const { types, partner = null, details } = buildRequest(values);
    const allDetails = pickShareableValues(types[0], {
      name: values.name,
      phone: values.phone,
      accidentDate: accident.date,
      injuryGrade: accident.injury?.grade,
      ...details,
    });
    setSubmission({ accidentId: accident.id, types, partner, details: allDetails });
  });

  function closeConsent() {
    if (mutation.isPending) return;
    setSubmission(null);
    setOutcomes([]);
  }

  async function sendSubmission(consentedSubmission) {
    const nextOutcomes = await mutation.mutateAsync({
      submission: consentedSubmission,
      previousOutcomes: outcomes,
    });
    setSubmission(consentedSubmission);
    setOutcomes(nextOutcomes);
    if (nextOutcomes.some(isSent) && nextOutcomes.every(isSettled)) draft.deleteDraft();
  }

  return {
    form,
    draft,
    accident,
    submission,
    outcomes,
    isSent: outcomes.some(isSent),
    isSending: mutation.isPending,
    openConsent,
    closeConsent,
    confirmConsent: (details) =>
      sendSubmission({ ...submission, details, consentAt: new Date().toISOString() }),
    retrySubmission: () => sendSubmission(submission),
  };
}
