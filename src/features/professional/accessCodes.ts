import { useNavigation } from '@react-navigation/native';
import type { ResponseOf, Schemas } from '@senda/api-client';
import {
  getNextCodeKind,
  patientInputSchema,
  type CodeStatus,
  type NewPatient,
} from '@senda/domain';
import {
  useMutation,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import { typedDateSchema } from '../auth/formSchemas';
import { useApi } from '../sync/hooks';
import { useRefetchPatient } from './queryKeys';
import { useWorklist } from './useWorklist';

export type AccessCode = Schemas['AccessCode'];
type CodeOwner = Pick<AccessCode['patient'], 'id' | 'name' | 'isActivated'>;

export const newPatientFormSchema = patientInputSchema.extend({ birthDate: typedDateSchema });

export function useAccessCodes(
  status: CodeStatus | undefined,
  searchQuery: string,
): UseInfiniteQueryResult<AccessCode[]> {
  const api = useApi();
  return useWorklist(['accessCodes', status, searchQuery], (page, signal) =>
    api.get('/access-codes', { query: { ...page, status, q: searchQuery }, signal }),
  );
}

/** Issues the patient's next code and opens the screen that shows it. */
export function useIssueCode(): (patient: CodeOwner) => Promise<void> {
  const api = useApi();
  const navigation = useNavigation();
  const refetchPatient = useRefetchPatient();
  return async patient => {
    const kind = getNextCodeKind(patient);
    const issuedCode = await api.post('/patients/{patientId}/codes', {
      params: { patientId: patient.id },
      body: { kind },
    });
    navigation.navigate('IssuedCode', { ...issuedCode, kind, patientName: patient.name });
    void refetchPatient(patient.id);
  };
}

export function useRevokeCode(): (code: AccessCode) => Promise<void> {
  const api = useApi();
  const refetchPatient = useRefetchPatient();
  return async ({ id: codeId, patient: { id: patientId } }) => {
    await api.delete('/patients/{patientId}/codes/{codeId}', { params: { patientId, codeId } });
    await refetchPatient(patientId);
  };
}

export function useCreatePatient(): UseMutationResult<
  ResponseOf<'post', '/patients'>,
  Error,
  NewPatient
> {
  const api = useApi();
  const refetchPatient = useRefetchPatient();
  return useMutation({
    mutationFn: body => api.post('/patients', { body }),
    onSuccess: ({ patient }) => void refetchPatient(patient.id),
  });
}
