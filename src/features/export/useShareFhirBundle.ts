import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useFormatter } from '../../shared/localisation';
import { useServices } from '../../shared/services';
import { useApi } from '../sync/hooks';

/** Years of history make a Bundle of several megabytes. */
const EXPORT_TIMEOUT_MS = 120_000;

/** Fetches all the patient's data as a FHIR Bundle and opens the share sheet. */
export function useShareFhirBundle(): UseMutationResult<void, Error, void> {
  const api = useApi();
  const { fileSharing } = useServices();
  const { language, today } = useFormatter();
  return useMutation({
    mutationFn: async () => {
      const bundle = await api.get('/export/fhir', {
        query: { language },
        timeoutMs: EXPORT_TIMEOUT_MS,
      });
      await fileSharing.shareJson(JSON.stringify(bundle), `senda-fhir-${today}.json`);
    },
  });
}
