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

/** Returns the fields whose text is a valid amount, or empty, which gives null. */
function parseValidAmounts(values) {
  const results = FIELDS.map((field) => [field, schema.shape[field].safeParse(values[field])]);
  return Object.fromEntries(
    results.filter(([, { success }]) => success).map(([field, { data }]) => [field, data]),
  );
}

/** Saves each valid field shortly after it is typed. `amounts` has those values without the delay. */
export function useOfferForm(accident) {
  const navigation = useNavigation();
  const { saveFields } = useAccidentActions();
  const savedValues = useMemo(
    () => mapFields((field) => (accident[field] === null ? '' : formatNumber(accident[field]))),
    [accident],
  );
  const draftKey = `offerDraft:${accident.id}`;
  const { form, hasDraft, deleteDraft } = useFormDraft({ draftKey, schema, savedValues });
  const validAmounts = parseValidAmounts(useWatch({ control: form.control }));

  useEffect(() => {
    if (!hasDraft) return undefined;

    function saveAmounts() {
      const entries = Object.entries(validAmounts);
      const isChanged = entries.some(([field, amount]) => amount !== accident[field]);
      if (isChanged) saveFields(accident.id, validAmounts);
      if (entries.length === FIELDS.length) deleteDraft();
    }

    const timer = setTimeout(saveAmounts, AUTOSAVE_DELAY_MS);
    const unsubscribe = navigation.addListener('beforeRemove', saveAmounts);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  });

  const amounts = { ...mapFields((field) => accident[field]), ...validAmounts };
  return { control: form.control, amounts };
}
