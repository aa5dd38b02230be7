import { useMemo } from 'react';
import { accidentSchema } from '../../../domain/accident';
import { createCountTextSchema, formatFieldNumber } from '../../components/form/numberText';
import { useFormDraft } from '../../hooks/useFormDraft';

const schema = accidentSchema
  .pick({ date: true, role: true, insurerName: true, description: true })
  .extend({
    faultPct: createCountTextSchema(accidentSchema.shape.faultPct),
    claimNo: accidentSchema.shape.claimNo.transform((claimNo) => claimNo || null),
  });

function toFormValues(accident) {
  return {
    date: accident?.date ?? '',
    role: accident?.role ?? '',
    faultPct: formatFieldNumber(accident?.faultPct),
    insurerName: accident?.insurerName ?? '',
    claimNo: accident?.claimNo ?? '',
    description: accident?.description ?? '',
  };
}

/** `accident` is null for a new one. */
export function useAccidentForm(accident) {
  const savedValues = useMemo(() => toFormValues(accident), [accident]);
  return useFormDraft({ draftKey: `accidentDraft:${accident?.id ?? 'new'}`, schema, savedValues });
}
