import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { getNextClaimStep } from '../../domain/claimProgress';
import { hasEstimate, isDraft } from '../services/localAccidents';
import { isFormDraftKey } from './useFormDraft';
import { useServices } from './useServices';

function compareNewestFirst(first, second) {
  return second.date.localeCompare(first.date) || second.createdAt.localeCompare(first.createdAt);
}

/** Returns the phone's accidents, drafts included, newest first. */
export function useAccidents() {
  const accidentsById = useStore(useServices().localAccidents.store);
  return useMemo(() => Object.values(accidentsById).sort(compareNewestFirst), [accidentsById]);
}

/** Returns null once the accident has been deleted. */
export function useAccident(id) {
  return useStore(useServices().localAccidents.store, (accidentsById) => accidentsById[id] ?? null);
}

export function useAccidentStatus(accident) {
  return {
    isDraft: isDraft(accident),
    refusal: accident.sync.errorCode && { code: accident.sync.errorCode },
    nextStep: getNextClaimStep({ ...accident, hasEstimate: hasEstimate(accident) }),
  };
}

/** True when only this phone has some work: a saved draft, or values typed into a form. */
export function useHasUnsyncedWork() {
  const hasTypedValues = useStore(useServices().userValues.store, (values) =>
    Object.keys(values).some(isFormDraftKey),
  );
  return useAccidents().some(isDraft) || hasTypedValues;
}

/** Each action writes to SQLite, starts a sync and returns without waiting for it. */
export function useAccidentActions() {
  const { localAccidents, sync } = useServices();
  return useMemo(() => {
    function wrapWithSync(writeLocally) {
      return (...parameters) => {
        const result = writeLocally(...parameters);
        sync.syncRecords();
        return result;
      };
    }
    return {
      createAccident: wrapWithSync(localAccidents.createAccident),
      saveFields: wrapWithSync(localAccidents.saveFields),
      saveInjury: wrapWithSync(localAccidents.saveInjury),
      requestEstimate: wrapWithSync(localAccidents.requestEstimate),
    };
  }, [localAccidents, sync]);
}

/** `onDeleted` runs even though the deletion unmounts the calling screen. */
export function useDeleteAccidentMutation({ onDeleted }) {
  const { sync, queryClient } = useServices();
  return useMutation({
    mutationFn: sync.deleteAccident,
    onSuccess: () => {
      onDeleted();
      queryClient.invalidateQueries();
    },
  });
}
