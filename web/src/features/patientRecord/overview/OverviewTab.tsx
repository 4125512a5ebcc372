import { Skeleton, Stack, Title } from '@mantine/core';
import { useMediaQuery } from '@mantine/hooks';
import {
  MEASUREMENT_NAMES,
  MEASUREMENT_UNIT_LABELS,
  type Measurement,
  type MeasurementType,
} from '@senda/domain';
import { useQuery } from '@tanstack/react-query';
import { ChartLine } from 'lucide-react';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api, queryKeys } from '../../../shared/api';
import { useFormat } from '../../../shared/format';
import { EmptyState, QueryState, SectionCard } from '../../../shared/ui';
import { MeasurementChart } from '../../measurements/MeasurementChart';
import { useMeasurements } from '../../measurements/queries';
import { TreatmentSummaryCard } from '../../schedule/TreatmentSummaryCard';
import { UnseenChangesBanner } from '../../schedule/UnseenChangesBanner';
import { LatestActivityCard } from '../timeline/LatestActivityCard';
import { usePatientRecord } from '../usePatientRecord';
import classes from './overview.module.css';
import { OverviewGrid } from './OverviewGrid';

const VITAL_SIGN_TYPES: MeasurementType[] = [
  'temperature',
  'systolic_diastolic',
  'heart_rate',
  'weight',
];
const AXIS_WIDTHS = { wide: 104, narrow: 32 };

function listRecordedTypes(measurements: Measurement[]): MeasurementType[] {
  return VITAL_SIGN_TYPES.filter(type =>
    measurements.some(measurement => measurement.type === type && !measurement.retractedAt),
  );
}

interface VitalSignChartsProps {
  measurements: Measurement[];
  axisWidth: number;
}

function VitalSignCharts({ measurements, axisWidth }: VitalSignChartsProps): ReactNode {
  const { patient, period } = usePatientRecord();
  const { localize } = useFormat();

  return listRecordedTypes(measurements).map(type => (
    <Fragment key={type}>
      <Title order={3} size="h4" mt="md" mb={4}>
        {localize(MEASUREMENT_NAMES[type])}, {localize(MEASUREMENT_UNIT_LABELS[type])}
      </Title>
      <MeasurementChart
        type={type}
        measurements={measurements}
        from={period.from}
        to={period.to}
        timeZone={patient.timeZone}
        axisWidth={axisWidth}
        height={type === 'temperature' ? 230 : 170}
      />
    </Fragment>
  ));
}

export function OverviewTab(): ReactNode {
  const { t } = useTranslation('patientRecord');
  const { patient, period } = usePatientRecord();
  const { fromDate, toDate } = period;
  const isNarrow = useMediaQuery('(max-width: 40em)', false, { getInitialValueInEffect: false });
  const axisWidth = isNarrow ? AXIS_WIDTHS.narrow : AXIS_WIDTHS.wide;
  const measurementsQuery = useMeasurements(patient.id, period);
  const overviewQuery = useQuery({
    queryKey: queryKeys.patient(patient.id, 'overview', fromDate, toDate),
    queryFn: () =>
      api.get('/patients/{patientId}/overview', {
        params: { patientId: patient.id },
        query: { fromDate, toDate },
      }),
  });
  const overview = overviewQuery.data;
  const dayCount = overview?.daysPerColumn ?? 1;
  const isGridEmpty = overview?.medications.length === 0 && overview.symptoms.length === 0;

  return (
    <>
      <UnseenChangesBanner />
      <div className={classes.layout}>
        <SectionCard
          title={t('overview.title')}
          description={dayCount > 1 && !isGridEmpty && t('overview.columnLength', { dayCount })}
        >
          <QueryState query={overviewQuery} skeleton={<Skeleton height={220} />}>
            {data => <OverviewGrid overview={data} axisWidth={axisWidth} isNarrow={isNarrow} />}
          </QueryState>
          {overview && (
            <QueryState
              query={measurementsQuery}
              skeleton={<Skeleton height={230} mt="md" />}
              isEmpty={measurements => isGridEmpty && listRecordedTypes(measurements).length === 0}
              empty={
                <EmptyState
                  icon={ChartLine}
                  title={t('overview.empty')}
                  description={t('overview.emptyHint')}
                />
              }
            >
              {measurements => (
                <VitalSignCharts measurements={measurements} axisWidth={axisWidth} />
              )}
            </QueryState>
          )}
        </SectionCard>
        <Stack>
          <TreatmentSummaryCard />
          <LatestActivityCard />
        </Stack>
      </div>
    </>
  );
}
