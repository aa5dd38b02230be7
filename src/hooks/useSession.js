import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useServices } from './useServices';

export function useSession() {
  return useStore(useServices().sessionStore);
}

/** Takes `{ phone }` or `{ email }`. */
export function useRequestCodeMutation() {
  const { api } = useServices();
  return useMutation({ mutationFn: (body) => api.post('/auth/request', { body }) });
}

export function useSignInMutation() {
  return useMutation({ mutationFn: useServices().session.signIn });
}

export function useSignOutMutation() {
  return useMutation({ mutationFn: useServices().session.signOut });
}

export function useDeleteAccountMutation() {
  return useMutation({ mutationFn: useServices().session.deleteAccount });
}
