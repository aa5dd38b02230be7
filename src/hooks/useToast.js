import { useStore } from 'zustand';
import { useServices } from './useServices';

/** Returns `showToast(text)`, for a brief confirmation. */
export function useToast() {
  return useStore(useServices().toastStore, (state) => state.showToast);
}
