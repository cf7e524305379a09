import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { DomainError } from '@vintem/domain';

import { createPasswordToken } from '@/services/auth';

import { useAppServices } from './useAppServices';
import { useSession } from './useSession';

/** Takes the signed-in user's password and gives a `passwordToken`, or fails with `wrongPassword`. */
export function usePasswordCheck(): UseMutationResult<string, DomainError, string> {
  const services = useAppServices();
  const { user } = useSession();

  return useMutation({ mutationFn: (password) => createPasswordToken(services, { email: user.email, password }) });
}
