import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { api, useErrorMessage } from '../../shared/api';

interface ColleagueSelectProps {
  data: { value: string; label: string }[];
  searchable: true;
  nothingFoundMessage: string;
}

/** The props that make a Select or MultiSelect offer the centre's active professionals. */
export function useColleagueSelect(excludedIds: string[]): ColleagueSelectProps {
  const { t } = useTranslation(['common', 'staff']);
  const getErrorMessage = useErrorMessage();
  const { data, error } = useQuery({
    queryKey: ['colleagues'],
    queryFn: () => api.get('/colleagues'),
  });
  const colleagues = data?.items.filter(({ id }) => !excludedIds.includes(id)) ?? [];

  return {
    data: colleagues.map(({ id, name, role }) => ({
      value: id,
      label: `${name} · ${t(`roles.${role}`)}`,
    })),
    searchable: true,
    nothingFoundMessage: error
      ? getErrorMessage(error)
      : t(data ? 'staff:noColleagues' : 'states.loading'),
  };
}
