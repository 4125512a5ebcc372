import { Stack, Text } from '@mantine/core';
import { isMedicationCurrent } from '@senda/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../shared/format';
import { QueryState, SectionCard } from '../../shared/ui';
import { useDrugName } from '../drugs/useDrugCatalog';
import { usePatientRecord } from '../patientRecord/usePatientRecord';
import { DividedList } from './DividedList';
import { MedicationHeading } from './medications/MedicationHeading';
import { MedicationProgress } from './medications/MedicationProgress';
import { NoPrescriptions } from './medications/NoPrescriptions';
import { PrescriptionActions } from './medications/PrescriptionActions';
import { useMedications } from './queries';

/** Details the scheduled prescriptions and names the other current medications. */
export function TreatmentSummaryCard(): ReactNode {
  const { t } = useTranslation('schedule');
  const getDrugName = useDrugName();
  const { patient, today } = usePatientRecord();
  const { formatList } = useFormat();
  const query = useMedications(patient.id);
  const medications = query.data?.filter(item => isMedicationCurrent(item, today)) ?? [];
  const mainMedications = medications.filter(
    ({ origin, regimen }) => origin === 'prescribed' && regimen.type !== 'asNeeded',
  );
  const otherNames = medications.filter(item => !mainMedications.includes(item)).map(getDrugName);

  return (
    <SectionCard title={t('sections.summary')}>
      <QueryState
        query={query}
        isCompact
        isEmpty={() => medications.length === 0}
        empty={<NoPrescriptions />}
      >
        {() => (
          <DividedList>
            {mainMedications.map(medication => (
              <Stack key={medication.id} component="li" gap="sm">
                <MedicationHeading medication={medication} />
                <MedicationProgress medication={medication} />
                <PrescriptionActions medication={medication} isSummary />
              </Stack>
            ))}
            {otherNames.length > 0 && (
              <li>
                <Text c="dimmed">{t('medication.others', { names: formatList(otherNames) })}</Text>
              </li>
            )}
          </DividedList>
        )}
      </QueryState>
    </SectionCard>
  );
}
