import type { ResponseOf } from '@senda/api-client';
import type { RecordPeriod } from '@senda/domain';
import { createContext, use } from 'react';
import type { PeriodName } from './periods';

export type RecordPatient = ResponseOf<'get', '/patients/{patientId}'>;

export interface PatientRecord {
  patient: RecordPatient;
  /** True when the viewer is the patient. */
  isReadOnly: boolean;
  periodName: PeriodName;
  /** `from` and `to` are instants; `to` is exclusive. */
  period: RecordPeriod & { from: string; to: string };
  /** In the patient's time zone. */
  today: string;
}

export const PatientRecordContext = createContext<PatientRecord | null>(null);

export function usePatientRecord(): PatientRecord {
  const record = use(PatientRecordContext);
  if (!record) {
    throw new Error('usePatientRecord requires a PatientRecordContext provider');
  }
  return record;
}
