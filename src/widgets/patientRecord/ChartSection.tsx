import {
  MEASUREMENT_NAMES,
  MEASUREMENT_TYPES,
  type Measurement,
  type MeasurementThresholds,
  type MeasurementType,
} from '@senda/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PeriodSelection } from '../../features/patientRecord/useRecordPeriod';
import { useFormatter } from '../../shared/localisation';
import { Chip, ChipGroup, QueryState, SectionHeader, type QueryResult } from '../../shared/ui';
import {
  MeasurementChartCard,
  MeasurementChartCardSkeleton,
} from '../measurements/MeasurementChartCard';
import { MEASUREMENT_ICONS } from '../measurements/measurementIcons';

interface ChartSectionProps {
  type: MeasurementType;
  query: QueryResult<Measurement[]>;
  selection: PeriodSelection;
  thresholds: MeasurementThresholds | undefined;
  timeZone: string;
  onTypeChange: (type: MeasurementType) => void;
}

export function ChartSection({
  query,
  selection: { from, to },
  onTypeChange,
  ...chartProps
}: ChartSectionProps): ReactElement {
  const { t } = useTranslation('patientRecord');
  const { localizeText } = useFormatter();
  return (
    <>
      <SectionHeader title={t('charts')} />
      <ChipGroup label={t('charts')} isScrollable>
        {MEASUREMENT_TYPES.map(type => (
          <Chip
            key={type}
            icon={MEASUREMENT_ICONS[type]}
            label={localizeText(MEASUREMENT_NAMES[type])}
            isSelected={type === chartProps.type}
            onPress={() => onTypeChange(type)}
          />
        ))}
      </ChipGroup>
      <QueryState query={query} skeleton={<MeasurementChartCardSkeleton />} isCompact>
        {measurements => (
          <MeasurementChartCard {...chartProps} measurements={measurements} from={from} to={to} />
        )}
      </QueryState>
    </>
  );
}
