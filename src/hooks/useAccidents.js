import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { getNextClaimStep } from '../../domain/claimProgress';
import { hasEstimate, isDraft } from '../services/localAccidents';
import { useServices } from './useServices';

// The useFormDraft keys of the forms that edit an accident's own records.
const RECORD_DRAFT_KEY_PATTERN = /^(?:accident|injury|offer)Draft:(.+)$/;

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

/** Counts the accidents with work that only this phone has: saved drafts or unsaved form values. */
export function useUnsyncedCount() {
  const valueKeys = Object.keys(useStore(useServices().userValues.store));
  const typedIds = valueKeys.map((key) => RECORD_DRAFT_KEY_PATTERN.exec(key)?.[1]).filter(Boolean);
  const draftIds = useAccidents()
    .filter(isDraft)
    .map(({ id }) => id);
  return new Set([...typedIds, ...draftIds]).size;
}

/** Each action writes to SQLite, starts a sync and returns without waiting for it. */
export function useAccidentActions() {
  const { localAccidents, sync } = useServices();
  return useMemo(() => {
    function addSync(writeLocally) {
      return (...parameters) => {
        const result = writeLocally(...parameters);
        sync.syncRecords();
        return result;
      };
    }
    return {
      createAccident: addSync(localAccidents.createAccident),
      saveFields: addSync(localAccidents.saveFields),
      saveInjury: addSync(localAccidents.saveInjury),
      requestEstimate: addSync(localAccidents.requestEstimate),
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
