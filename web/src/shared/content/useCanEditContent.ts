import type { ContentKind } from '@senda/domain';
import { useProfessional } from '../session';

/** Decides which controls to show. The server enforces the same rule. */
export function useCanEditContent(kind: ContentKind): boolean {
  const { isAdministrator, role } = useProfessional();
  return isAdministrator || (kind === 'drug' && role === 'pharmacist');
}
