import { Stack, Text } from '@mantine/core';
import {
  findInteractions,
  formatRegimen,
  isMedicationCurrent,
  listInteractionSubjects,
  toInteractionSubject,
  type Medication,
} from '@senda/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../shared/format';
import { InteractionWarnings } from '../../drugs/InteractionWarnings';
import { useDrugCatalogQuery } from '../../drugs/useDrugCatalog';
import { usePatientRecord } from '../../patientRecord/usePatientRecord';
import { useMedications, type MedicationWithAdherence } from '../queries';
import { MedicationHeading } from './MedicationHeading';
import { MedicationProgress } from './MedicationProgress';
import { PrescriptionActions } from './PrescriptionActions';
import { RetractMedicationButton } from './RetractMedicationButton';

/** Shows each interacting pair once, under the medication that is listed later. */
function MedicationInteractions({ medication }: { medication: Medication }): ReactNode {
  const { patient, today } = usePatientRecord();
  const { data: catalog } = useDrugCatalogQuery();
  const { data: medications = [] } = useMedications(patient.id);
  if (!catalog) {
    return null;
  }
  const ownIndex = medications.findIndex(({ id }) => id === medication.id);
  const others = medications.filter(
    (other, index) => index < ownIndex || !isMedicationCurrent(other, today),
  );
  const check = findInteractions(
    catalog,
    toInteractionSubject(medication, patient.timeZone),
    listInteractionSubjects(others, patient.timeZone),
    today,
  );
  const hasFindings = check.interactions.length + check.duplicates.length > 0;
  return hasFindings && <InteractionWarnings check={{ ...check, uncheckedMedications: [] }} />;
}

export function MedicationItem({ medication }: { medication: MedicationWithAdherence }): ReactNode {
  const { t } = useTranslation('schedule');
  const { language, formatDate } = useFormat();
  const { regimen, startDate, endDate, prescriberName, notes } = medication;
  const period = endDate
    ? t('medication.period', { startDate: formatDate(startDate), endDate: formatDate(endDate) })
    : t('medication.openPeriod', { startDate: formatDate(startDate) });

  return (
    <Stack component="li" gap="sm">
      <MedicationHeading medication={medication} />
      <div>
        <Text fw={500}>{formatRegimen(regimen, language)}</Text>
        <Text c="dimmed">{prescriberName ? `${period} · ${prescriberName}` : period}</Text>
        {notes && <Text mt={4}>{notes}</Text>}
      </div>
      <MedicationProgress medication={medication} />
      <MedicationInteractions medication={medication} />
      <PrescriptionActions medication={medication} />
      <RetractMedicationButton medication={medication} />
    </Stack>
  );
}
