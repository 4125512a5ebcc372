import type { QueryKey } from '@tanstack/react-query';

/** A key's prefix decides which socket event refetches the query. */
export const queryKeys = {
  /** One patient's data: refetched when that patient changes. */
  patient: (patientId: string, ...rest: unknown[]): QueryKey => ['patient', patientId, ...rest],
  /** A view across patients: refetched when any patient changes. */
  worklist: (...rest: unknown[]): QueryKey => ['worklist', ...rest],
  /** The centre's settings and content: refetched when they change. */
  content: (...rest: unknown[]): QueryKey => ['content', ...rest],
};
