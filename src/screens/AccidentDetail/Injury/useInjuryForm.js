import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { injurySchema } from '../../../../domain/accident';
import {
  createAmountTextSchema,
  createCountTextSchema,
  formatFieldNumber,
} from '../../../components/form/numberText';
import { useAccidentActions } from '../../../hooks/useAccidents';
import { useFormDraft } from '../../../hooks/useFormDraft';

const { shape } = injurySchema;

export const injuryFormSchema = injurySchema.extend({
  hospitalDays: createCountTextSchema(shape.hospitalDays),
  outpatientVisits: createCountTextSchema(shape.outpatientVisits),
  futureVisits: createCountTextSchema(shape.futureVisits),
  futureCostPerVisit: createAmountTextSchema(shape.futureCostPerVisit, { minAmount: 100 }),
  daysOff: createCountTextSchema(shape.daysOff),
  monthlyIncome: createAmountTextSchema(shape.monthlyIncome, { minAmount: 10_000 }),
});

function toFormValues(injury) {
  return {
    grade: injury?.grade ?? null,
    hospitalDays: formatFieldNumber(injury?.hospitalDays),
    outpatientVisits: formatFieldNumber(injury?.outpatientVisits),
    futureVisits: formatFieldNumber(injury?.futureVisits),
    futureCostPerVisit: formatFieldNumber(injury?.futureCostPerVisit),
    daysOff: formatFieldNumber(injury?.daysOff),
    monthlyIncome: formatFieldNumber(injury?.monthlyIncome),
    employment: injury?.employment ?? 'employed',
  };
}

/** Adds `saveChanges` to the form's draft. Leaving the screen saves valid changes too. */
export function useInjuryForm(accident) {
  const navigation = useNavigation();
  const { saveInjury } = useAccidentActions();
  const savedValues = useMemo(() => toFormValues(accident.injury), [accident.injury]);
  const draft = useFormDraft({
    draftKey: `injuryDraft:${accident.id}`,
    schema: injuryFormSchema,
    savedValues,
  });

  /** Returns false, and shows the errors, when a typed value is invalid. */
  function saveChanges() {
    if (!draft.hasDraft) return true;
    const { success, data } = injuryFormSchema.safeParse(draft.form.getValues());
    if (success) {
      saveInjury(accident.id, data);
      draft.deleteDraft();
    } else {
      draft.form.trigger(undefined, { shouldFocus: true });
    }
    return success;
  }

  useEffect(() => navigation.addListener('beforeRemove', saveChanges));

  return { ...draft, saveChanges };
}
