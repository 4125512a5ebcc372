import type { RecordPeriod } from '@senda/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useFormatter } from '../../shared/localisation';
import { useServices } from '../../shared/services';
import { useApi } from '../sync/hooks';

/** Fetches the summary of a period, prints it as a PDF and opens the share sheet. */
export function useShareSummary(): UseMutationResult<
  void,
  Error,
  RecordPeriod & { patientId?: string }
> {
  const api = useApi();
  const { fileSharing } = useServices();
  const { language } = useFormatter();
  return useMutation({
    mutationFn: async query => {
      const { html, fileName } = await api.get('/export/summary', {
        query: { ...query, language },
      });
      await fileSharing.shareHtmlAsPdf(html, fileName);
    },
  });
}
