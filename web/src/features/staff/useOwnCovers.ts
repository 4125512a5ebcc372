import type { Schemas } from '@senda/api-client';
import { useQuery } from '@tanstack/react-query';
import { api } from '../../shared/api';
import { useProfessional } from '../../shared/session';
import type { CoverDialogProps } from './CoverModal';

interface OwnCovers {
  /** The viewer, with the cover of their own absence. */
  member: CoverDialogProps['member'];
  providedCovers: Schemas['Cover'][];
}

export function useOwnCovers(): OwnCovers {
  const { professionalId: id, name } = useProfessional();
  const { data } = useQuery({ queryKey: ['covers'], queryFn: () => api.get('/colleagues/cover') });
  const covers = data?.items ?? [];

  return {
    member: { id, name, cover: covers.find(cover => cover.professional.id === id) ?? null },
    providedCovers: covers.filter(cover => cover.successor.id === id),
  };
}
