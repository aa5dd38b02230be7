import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useStore } from 'zustand';
import { useServices } from './useServices';

/**
 * A react-hook-form whose typed values survive leaving the screen or closing the app. Only edited
 * fields are stored, so the other fields follow `savedValues` when a sync changes them.
 * @param {string} draftKey A useUserValue key.
 */
export function useFormDraft({ draftKey, schema, savedValues }) {
  const { userValues } = useServices();
  const hasDraft = useStore(userValues.store, (values) => draftKey in values);
  const [isDraftRestored, setIsDraftRestored] = useState(hasDraft);
  const form = useForm({
    resolver: zodResolver(schema),
    mode: 'onTouched',
    defaultValues: { ...savedValues, ...userValues.getValue(draftKey) },
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ name, values }) => {
          if (!name) return;
          const draft = { ...userValues.getValue(draftKey), [name]: values[name] };
          if (values[name] === savedValues[name]) delete draft[name];
          userValues.setValue(draftKey, Object.keys(draft).length > 0 ? draft : null);
        },
      }),
    [form, userValues, draftKey, savedValues],
  );

  useEffect(() => {
    const draft = userValues.getValue(draftKey) ?? {};
    for (const [name, value] of Object.entries(savedValues)) {
      if (!(name in draft) && form.getValues(name) !== value) form.setValue(name, value);
    }
  }, [form, userValues, draftKey, savedValues]);

  function deleteDraft() {
    userValues.setValue(draftKey, null);
    setIsDraftRestored(false);
  }

  function discardDraft() {
    deleteDraft();
    form.reset(savedValues);
  }

  return { form, isDraftRestored, hasDraft, deleteDraft, discardDraft };
}
