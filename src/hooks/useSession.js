import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from './useServices';

export function useSession() {
  return useStore(useServices().sessionStore);
}

/** Takes `{ phone }` or `{ email }`. The message is sent in the app's language. */
export function useRequestCodeMutation() {
  const { api } = useServices();
  const headers = { 'Accept-Language': useTranslation().i18n.language };
  return useMutation({ mutationFn: (body) => api.post('/auth/request', { body, headers }) });
}

export function useSignInMutation() {
  return useMutation({ mutationFn: useServices().session.signIn });
}

export function useSignOutMutation() {
  return useMutation({ mutationFn: useServices().session.signOut });
}

/** `onDeleted` runs even though the deletion unmounts the calling screen. */
export function useDeleteAccountMutation({ onDeleted }) {
  return useMutation({ mutationFn: useServices().session.deleteAccount, onSuccess: onDeleted });
}
