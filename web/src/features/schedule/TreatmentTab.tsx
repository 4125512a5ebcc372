import { Group, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { usePatientRecord } from '../patientRecord/usePatientRecord';
import { AppointmentsCard } from './appointments/AppointmentsCard';
import { AssignmentsCard } from './assignments/AssignmentsCard';
import { ChangeHistoryCard } from './medications/ChangeHistoryCard';
import { DoseLogCard } from './medications/DoseLogCard';
import { MedicationCards } from './medications/MedicationCards';
import { TreatmentDialogs } from './TreatmentDialogs';
import { UnseenChangesBanner } from './UnseenChangesBanner';

export function TreatmentTab(): ReactNode {
  const { isReadOnly } = usePatientRecord();
  return (
    <>
      <UnseenChangesBanner />
      <Group align="flex-start">
        <Stack flex="3 1 28rem" miw={0}>
          <MedicationCards />
        </Stack>
        <Stack flex="1 1 21rem" miw={0}>
          <AppointmentsCard />
          <AssignmentsCard />
          <ChangeHistoryCard />
        </Stack>
      </Group>
      <DoseLogCard />
      {!isReadOnly && <TreatmentDialogs />}
    </>
  );
}
