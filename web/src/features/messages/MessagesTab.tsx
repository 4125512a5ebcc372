import type { ReactNode } from 'react';
import { SectionCard } from '../../shared/ui';
import { usePatientRecord } from '../patientRecord/usePatientRecord';
import { Thread } from './Thread';

export function MessagesTab(): ReactNode {
  const { patient } = usePatientRecord();

  return (
    <SectionCard display="flex" p="md" h="calc(100dvh - 12rem)" mih="26rem">
      <Thread key={patient.id} patient={patient} />
    </SectionCard>
  );
}
