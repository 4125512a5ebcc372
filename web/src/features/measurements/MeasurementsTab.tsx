import {
  MEASUREMENT_NAMES,
  MEASUREMENT_TYPES,
  selectSeries,
  type Measurement,
} from '@senda/domain';
import { Button, Group, Switch, Text } from '@mantine/core';
import { Activity, CalendarPlus } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { api, useApiMutation } from '../../shared/api';
import { useFormat } from '../../shared/format';
import { EmptyState, QueryState, SectionCard } from '../../shared/ui';
import { usePatientRecord } from '../patientRecord/usePatientRecord';
import { ChartGrid, ChartGridSkeleton } from './ChartGrid';
import { MeasurementCard } from './MeasurementCard';
import { useMeasurements } from './queries';
import { ReadingsTable } from './ReadingsTable';

function MonitoringControls(): ReactNode {
  const { t } = useTranslation('measurements');
  const { patient } = usePatientRecord();
  const cardiacGroupUpdate = useApiMutation({
    mutationFn: (cardiacGroup: boolean) =>
      api.patch('/patients/{patientId}', {
        params: { patientId: patient.id },
        body: { cardiacGroup },
      }),
    successMessage: t('cardiacGroup.saved'),
  });

  return (
    <SectionCard py="md">
      <Group justify="space-between">
        <Switch
          label={t('cardiacGroup.label')}
          description={t('cardiacGroup.description')}
          checked={
            cardiacGroupUpdate.isPending ? cardiacGroupUpdate.variables : patient.cardiacGroup
          }
          onChange={event => cardiacGroupUpdate.mutate(event.currentTarget.checked)}
        />
        <Button
          component={Link}
          to={`/patients/${patient.id}/treatment?action=assign&kind=measure`}
          variant="default"
          leftSection={<CalendarPlus size={18} />}
        >
          {t('assign')}
        </Button>
      </Group>
    </SectionCard>
  );
}

function MissingTypesNote({ measurements }: { measurements: Measurement[] }): ReactNode {
  const { t } = useTranslation('measurements');
  const { localize, formatList } = useFormat();
  const names = MEASUREMENT_TYPES.filter(type => selectSeries(measurements, type).length === 0).map(
    type => localize(MEASUREMENT_NAMES[type]).toLowerCase(),
  );
  return (
    names.length > 0 && (
      <Text c="dimmed" px="lg">
        {t('missingTypes', { names: formatList(names) })}
      </Text>
    )
  );
}

export function MeasurementsTab(): ReactNode {
  const { t } = useTranslation('measurements');
  const { patient, period, isReadOnly } = usePatientRecord();
  const measurementsQuery = useMeasurements(patient.id, period);

  return (
    <>
      {!isReadOnly && <MonitoringControls />}
      <QueryState
        query={measurementsQuery}
        skeleton={<ChartGridSkeleton />}
        empty={
          <SectionCard>
            <EmptyState
              icon={Activity}
              title={t('noReadings')}
              description={t(isReadOnly ? 'emptyForPatient' : 'emptyForTeam')}
            />
          </SectionCard>
        }
      >
        {measurements => (
          <>
            <ChartGrid>
              {MEASUREMENT_TYPES.map(type => (
                <MeasurementCard key={type} type={type} measurements={measurements} />
              ))}
            </ChartGrid>
            <MissingTypesNote measurements={measurements} />
            <ReadingsTable measurements={measurements} />
          </>
        )}
      </QueryState>
    </>
  );
}
