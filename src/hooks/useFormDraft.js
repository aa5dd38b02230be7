import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useStore } from 'zustand';
import { useServices } from './useServices';

const NO_FIELDS = [];

/** A draft key is `<form>Draft`, optionally followed by `:<accident id>`. */
export function isFormDraftKey(key) {
  return /^\w+Draft(:|$)/.test(key);
}

/**
 * A react-hook-form whose typed values survive leaving the screen or closing the app. Only edited
 * fields are stored, so the other fields follow `savedValues` when a sync changes them.
 * `draftKey` is a useUserValue key. The memoized `pinnedFields` are stored along with any edit, for
 * a default that the user accepted and that could be different next time.
 */
export function useFormDraft({ draftKey, schema, savedValues, pinnedFields = NO_FIELDS }) {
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
          const isEdited = Object.keys(draft).length > 0;
          for (const field of pinnedFields) {
            if (values[field]) draft[field] = values[field];
          }
          userValues.setValue(draftKey, isEdited ? draft : null);
        },
      }),
    [form, userValues, draftKey, savedValues, pinnedFields],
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
