import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { accidentSchema } from '../../../domain/accident';
import { formatNumber } from '../../../domain/money';
import { createAmountTextSchema } from '../../components/form/numberText';
import { useAccidentActions } from '../../hooks/useAccidents';
import { useFormDraft } from '../../hooks/useFormDraft';

const AUTOSAVE_DELAY_MS = 800;
const FIELDS = ['offerAmount', 'paidTreatmentAmount'];

function mapFields(getValue) {
  return Object.fromEntries(FIELDS.map((field) => [field, getValue(field)]));
}

const schema = z.object(
  mapFields((field) =>
    createAmountTextSchema(accidentSchema.shape[field], { emptyAmount: null, minAmount: 10_000 }),
  ),
);

/** `amounts` follows the typing, with null for an empty or invalid field. Valid values save themselves. */
export function useOfferForm(accident) {
  const navigation = useNavigation();
  const { saveFields } = useAccidentActions();
  const savedValues = useMemo(
    () => mapFields((field) => (accident[field] === null ? '' : formatNumber(accident[field]))),
    [accident],
  );
  const { form, hasDraft, deleteDraft } = useFormDraft({
    draftKey: `offerDraft:${accident.id}`,
    schema,
    savedValues,
  });
  const values = useWatch({ control: form.control });

  useEffect(() => {
    if (!hasDraft) return undefined;

    function saveAmounts() {
      const { success, data } = schema.safeParse(values);
      if (!success) return;
      saveFields(accident.id, data);
      deleteDraft();
    }

    const timer = setTimeout(saveAmounts, AUTOSAVE_DELAY_MS);
    const unsubscribe = navigation.addListener('beforeRemove', saveAmounts);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  });

  const amounts = mapFields((field) => schema.shape[field].safeParse(values[field]).data ?? null);
  return { control: form.control, amounts };
}
