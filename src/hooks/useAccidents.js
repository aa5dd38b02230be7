import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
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

export function useDeleteAccidentMutation() {
  const { sync, queryClient } = useServices();
  return useMutation({
    mutationFn: sync.deleteAccident,
    onSuccess: () => {
      queryClient.invalidateQueries();
    },
  });
}
