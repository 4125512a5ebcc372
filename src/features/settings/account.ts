import type { BodyOf, Schemas } from '@senda/api-client';
import { currentPasswordSchema, newPasswordSchema, type Language } from '@senda/domain';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { z } from 'zod';
import { useApi, useEnqueueOperation, useOptionalPatient } from '../sync/hooks';
import { useLanguagePreference } from './preferences';

export type SignedInDevice = Schemas['SignedInDevice'];

export const DEVICES_QUERY_KEY = ['account', 'sessions'];

export const passwordChangeFormSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});

export function useChangePassword(): UseMutationResult<
  unknown,
  Error,
  BodyOf<'put', '/account/password'>
> {
  const api = useApi();
  return useMutation({ mutationFn: body => api.put('/account/password', { body }) });
}

export function useSignedInDevices(): UseQueryResult<SignedInDevice[]> {
  const api = useApi();
  return useQuery({
    queryKey: DEVICES_QUERY_KEY,
    queryFn: async () => (await api.get('/account/sessions')).items,
  });
}

export function useSignOutDevice(): (sessionId: string) => Promise<void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return async sessionId => {
    await api.delete('/account/sessions/{sessionId}', { params: { sessionId } });
    await queryClient.invalidateQueries({ queryKey: DEVICES_QUERY_KEY });
  };
}

/** Also stores a patient's choice in their record, so that the team writes in that language. */
export function useChangeLanguage(): (language: Language) => Promise<void> {
  const { setValue: setLanguage } = useLanguagePreference();
  const enqueueOperation = useEnqueueOperation();
  const patient = useOptionalPatient();
  return async language => {
    await setLanguage(language);
    if (patient && patient.language !== language) {
      await enqueueOperation('patient.setLanguage', { language });
    }
  };
}
