import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useServices } from './useServices';

/**
 * Like useState, but stored in SQLite until sign-out. The value is null when absent, and setting
 * null deletes it. A key that ends with `:<accident id>` is deleted with that accident.
 */
export function useUserValue(key) {
  const { userValues } = useServices();
  const value = useStore(userValues.store, (values) => values[key] ?? null);
  const setValue = useCallback(
    (nextValue) => userValues.setValue(key, nextValue),
    [userValues, key],
  );
  return [value, setValue];
}
