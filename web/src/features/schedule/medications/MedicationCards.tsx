import { Button, Group, Text } from '@mantine/core';
import {
  formatDoseTimes,
  formatMedicationName,
  getLastTreatmentDate,
  isMedicationCurrent,
  type Medication,
} from '@senda/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useFormat } from '../../../shared/format';
import { QueryState, SectionCard } from '../../../shared/ui';
import { useDrugName } from '../../drugs/useDrugCatalog';
import { usePatientRecord } from '../../patientRecord/usePatientRecord';
import { DividedList } from '../DividedList';
import { useMedications } from '../queries';
import { getTreatmentActionUrl } from '../treatmentActions';
import { MedicationItem } from './MedicationItem';
import { NoPrescriptions } from './NoPrescriptions';
import { RetractMedicationButton } from './RetractMedicationButton';

function PastMedicationItem({ medication }: { medication: Medication }): ReactNode {
  const { t } = useTranslation('schedule');
  const getDrugName = useDrugName();
  const { patient, isReadOnly } = usePatientRecord();
  const { language, formatDate } = useFormat();
  const isStopped = medication.status === 'stopped';
  const lastDate = getLastTreatmentDate(medication, patient.timeZone) ?? medication.startDate;
  const endText = t(isStopped ? 'medication.stoppedOn' : 'medication.finishedOn', {
    date: formatDate(lastDate),
  });
  return (
    <Group component="li" justify="space-between" gap="xs">
      <div>
        <Text fw={600} td={medication.retractedAt ? 'line-through' : undefined}>
          {formatMedicationName({ ...medication, name: getDrugName(medication) })}
        </Text>
        <Text c="dimmed">{formatDoseTimes(medication, language)}</Text>
        <Text c="dimmed">{medication.retractedAt ? t('medication.retracted') : endText}</Text>
      </div>
      {!isReadOnly && !isStopped && medication.origin === 'prescribed' && (
        <Button
          component={Link}
          to={getTreatmentActionUrl(patient.id, 'change', medication.id)}
          variant="default"
          preventScrollReset
        >
          {t('actions.extend')}
        </Button>
      )}
      <RetractMedicationButton medication={medication} />
    </Group>
  );
}

export function MedicationCards(): ReactNode {
  const { t } = useTranslation('schedule');
  const { patient, today } = usePatientRecord();
  const query = useMedications(patient.id);
  const medications = query.data ?? [];
  const currentMedications = medications.filter(item => isMedicationCurrent(item, today));
  const pastMedications = medications.filter(item => !isMedicationCurrent(item, today));
  const prescriptions = currentMedications.filter(({ origin }) => origin === 'prescribed');
  const ownMedications = currentMedications.filter(({ origin }) => origin === 'patient');

  return (
    <>
      <SectionCard title={t('sections.prescribed')}>
        <QueryState
          query={query}
          isEmpty={() => prescriptions.length === 0}
          empty={<NoPrescriptions />}
        >
          {() => (
            <DividedList>
              {prescriptions.map(item => (
                <MedicationItem key={item.id} medication={item} />
              ))}
            </DividedList>
          )}
        </QueryState>
      </SectionCard>
      {ownMedications.length > 0 && (
        <SectionCard title={t('sections.own')}>
          <DividedList>
            {ownMedications.map(item => (
              <MedicationItem key={item.id} medication={item} />
            ))}
          </DividedList>
        </SectionCard>
      )}
      {pastMedications.length > 0 && (
        <SectionCard title={t('sections.past')}>
          <DividedList>
            {pastMedications.map(item => (
              <PastMedicationItem key={item.id} medication={item} />
            ))}
          </DividedList>
        </SectionCard>
      )}
    </>
  );
}
