/** @import { User } from '../api/schema' */
import { useMutation } from '@tanstack/react-query';
import { useServices } from './useServices';
import { useUserValue } from './useUserValue';

/** @returns {User} */
export function useUser() {
  const [user] = useUserValue('user');
  return user;
}

/** Takes any of `{ name, contactPhone, locationConsent }`. */
export function useUpdateUserMutation() {
  const { api, userValues } = useServices();
  return useMutation({
    mutationFn: async (body) => userValues.setValue('user', await api.patch('/me', { body })),
  });
}
