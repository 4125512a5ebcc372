import {
  formatMeasurement,
  isFollowUpPending,
  MEASUREMENT_NAMES,
  MEASUREMENT_TYPES,
  type Measurement,
} from '@senda/domain';
import { Group, NativeSelect, Table, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../shared/format';
import { useUrlState } from '../../shared/routing';
import { DataTable, Pager, SectionCard } from '../../shared/ui';
import { usePatientRecord } from '../patientRecord/usePatientRecord';
import { FindingBadge } from './FindingBadge';
import { usePagedRows } from './usePagedRows';

function ReadingRow({ measurement }: { measurement: Measurement }): ReactNode {
  const { t } = useTranslation('measurements');
  const { language, localize, formatDayTime } = useFormat(usePatientRecord().patient.timeZone);
  const { type, takenAt, receivedAt, source, isUnwell, retractedAt } = measurement;
  const notes = [
    isUnwell !== null && t(isUnwell ? 'notes.unwell' : 'notes.well'),
    isFollowUpPending(measurement) && t('notes.unanswered'),
    measurement.isPulseIrregular && t('notes.irregularPulse'),
    measurement.isTimeUncertain && t('notes.uncertainTime'),
  ];

  return (
    <Table.Tr>
      <Table.Td>{formatDayTime(takenAt)}</Table.Td>
      <Table.Td>{localize(MEASUREMENT_NAMES[type])}</Table.Td>
      <Table.Td>
        <Group gap="xs">
          <Text
            fw={600}
            c={retractedAt ? 'dimmed' : undefined}
            td={retractedAt ? 'line-through' : undefined}
          >
            {formatMeasurement(measurement, language)}
          </Text>
          <FindingBadge measurement={measurement} />
        </Group>
        <Text size="xs" c="dimmed">
          {notes.filter(Boolean).join(' · ')}
        </Text>
      </Table.Td>
      <Table.Td c="dimmed">{t(`sources.${source}`)}</Table.Td>
      <Table.Td c="dimmed">{receivedAt && formatDayTime(receivedAt)}</Table.Td>
    </Table.Tr>
  );
}

export function ReadingsTable({ measurements }: { measurements: Measurement[] }): ReactNode {
  const { t } = useTranslation('measurements');
  const { localize } = useFormat();
  const url = useUrlState();
  const selectedType = url.getOption('type', ['', ...MEASUREMENT_TYPES]);
  const { rows, pagerProps } = usePagedRows(
    measurements.filter(({ type }) => selectedType === '' || type === selectedType),
  );

  return (
    <SectionCard
      title={t('table.title')}
      actions={
        <NativeSelect
          aria-label={t('table.type')}
          value={selectedType}
          onChange={event => url.update({ type: event.currentTarget.value })}
          data={[
            { value: '', label: t('table.allTypes') },
            ...MEASUREMENT_TYPES.map(type => ({
              value: type,
              label: localize(MEASUREMENT_NAMES[type]),
            })),
          ]}
        />
      }
    >
      {rows.length === 0 ? (
        <Text c="dimmed">{t('noReadings')}</Text>
      ) : (
        <DataTable
          isStackedOnPhone
          label={t('table.title')}
          columns={[
            t('table.takenAt'),
            t('table.type'),
            t('table.value'),
            t('table.source'),
            t('table.receivedAt'),
          ]}
        >
          {rows.map(measurement => (
            <ReadingRow key={measurement.id} measurement={measurement} />
          ))}
        </DataTable>
      )}
      <Pager {...pagerProps} />
    </SectionCard>
  );
}
