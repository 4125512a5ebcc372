import type { ReactNode } from 'react';
import { IdleLockGate } from '../../features/auth/IdleLockGate';
import { PatientLayout } from '../../features/patientRecord/PatientLayout';

export function PatientShell(): ReactNode {
  return (
    <IdleLockGate>
      <PatientLayout />
    </IdleLockGate>
  );
}
