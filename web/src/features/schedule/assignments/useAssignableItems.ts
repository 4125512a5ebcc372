import { MEASUREMENT_NAMES, MEASUREMENT_TYPES, type Assignment } from '@senda/domain';
import { useQuery } from '@tanstack/react-query';
import { api, queryKeys } from '../../../shared/api';
import { useFormat } from '../../../shared/format';

interface AssignableItems {
  /** `value` is an assignment's `refId`. */
  options: Record<Assignment['kind'], { value: string; label: string }[]>;
  error: Error | null;
}

export function useAssignableItems(): AssignableItems {
  const { localize } = useFormat();
  const { data: questionnaires = [], error } = useQuery({
    queryKey: queryKeys.content('assignableQuestionnaires'),
    queryFn: async ({ signal }) =>
      (await api.get('/published-content/questionnaire', { signal })).items,
  });
  return {
    error,
    options: {
      measure: MEASUREMENT_TYPES.map(value => ({
        value,
        label: localize(MEASUREMENT_NAMES[value]),
      })),
      questionnaire: questionnaires
        .filter(content => !content.isWithdrawn)
        .map(({ key, body }) => ({
          value: key,
          label: localize(body.title),
        })),
    },
  };
}
