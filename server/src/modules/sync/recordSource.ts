import type { RecordOf, RecordType } from '@senda/domain';
import type { Database } from '../../database/client';

export interface RecordSource<Type extends RecordType> {
  /** A table with the columns `id`, `patient_id` and `version`. */
  table: string;
  load: (database: Database, ids: string[], patientId: string) => Promise<RecordOf<Type>[]>;
}

export type RecordSources = { [Type in RecordType]?: RecordSource<Type> };
