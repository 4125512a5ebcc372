import { Box, Group, Text } from '@mantine/core';
import {
  formatDoseLines,
  formatMedicationName,
  getMedicationName,
  getMedicationPhase,
  isDrugCheckable,
  isMedicationEndingSoon,
  type Medication,
} from '@senda/domain';
import { CircleHelp, CirclePause, EyeOff } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { preventLineBreaks, useFormat } from '../../../shared/format';
import { StatusBadge } from '../../../shared/ui';
import { DrugImage } from '../../drugs/DrugImage';
import { useDrugCatalogQuery } from '../../drugs/useDrugCatalog';
import { usePatientRecord } from '../../patientRecord/usePatientRecord';
import { useMedicationChanges } from '../queries';

/** The picture, name, status and dose of a current medication. */
export function MedicationHeading({ medication }: { medication: Medication }): ReactNode {
  const { t } = useTranslation('schedule');
  const { patient, today } = usePatientRecord();
  const { language, formatDate } = useFormat();
  const { data: catalog } = useDrugCatalogQuery();
  const { data: changes } = useMedicationChanges(patient.id);
  const { id, startDate, endDate } = medication;
  const name = catalog ? getMedicationName(catalog, medication, language) : medication.name;
  const phase = getMedicationPhase(medication, today);

  return (
    <Group gap="sm" wrap="nowrap" flex="1 1 auto">
      <DrugImage medication={medication} size={48} />
      <Box miw={0}>
        <Group gap="2px 8px">
          <Text component="h3" size="md" fw={600}>
            {formatMedicationName({
              name,
              strength: preventLineBreaks(medication.strength),
            })}
          </Text>
          {phase === 'held' && (
            <StatusBadge tone="warning" icon={CirclePause}>
              {t('medication.held')}
            </StatusBadge>
          )}
          {phase === 'upcoming' && (
            <StatusBadge tone="primary">
              {t('medication.starts', { date: formatDate(startDate, 'short') })}
            </StatusBadge>
          )}
          {endDate && isMedicationEndingSoon(medication, today) && (
            <StatusBadge tone="neutral">
              {t('medication.ends', { date: formatDate(endDate, 'short') })}
            </StatusBadge>
          )}
          {changes?.some(change => change.medicationId === id && !change.acknowledgedAt) && (
            <StatusBadge tone="accent" icon={EyeOff}>
              {t('changes.notSeen')}
            </StatusBadge>
          )}
          {catalog && !isDrugCheckable(catalog, medication) && (
            <StatusBadge tone="warning" icon={CircleHelp}>
              {t('medication.notChecked')}
            </StatusBadge>
          )}
        </Group>
        {formatDoseLines(medication, language).map(line => (
          <Text key={line} c="dimmed">
            {line}
          </Text>
        ))}
      </Box>
    </Group>
  );
}
