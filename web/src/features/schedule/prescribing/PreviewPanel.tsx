import { Group, Paper, Stack, Text } from '@mantine/core';
import {
  formatDose,
  formatMedicationName,
  formatRegimen,
  getScheduledDose,
  getTimeZoneCity,
  hasUnusualQuantity,
  MAX_USUAL_UNIT_COUNT,
  MINUTE_MS,
} from '@senda/domain';
import { CalendarDays } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../shared/format';
import { Banner, EmptyState } from '../../../shared/ui';
import { DrugImage } from '../../drugs/DrugImage';
import { useDrugName } from '../../drugs/useDrugCatalog';
import { usePatientRecord } from '../../patientRecord/usePatientRecord';
import { PreviewCalendar } from './PreviewCalendar';
import type { PrescriptionPreview } from './previewPrescription';

function PreviewDetails({ preview }: { preview: PrescriptionPreview }): ReactNode {
  const { t } = useTranslation('schedule');
  const getDrugName = useDrugName();
  const { patient, today } = usePatientRecord();
  const { language, formatDate, formatDayTime, formatDuration } = useFormat(patient.timeZone);
  const { medication, nextDose, shortenedGap } = preview;
  const { regimen, doseTimes, endDate } = medication;
  const isAsNeeded = regimen.type === 'asNeeded';
  const rows = isAsNeeded
    ? [[t('preview.eachTime'), formatDose(getScheduledDose(medication, regimen), language)]]
    : [
        ...doseTimes.map(item => [
          item.time,
          formatDose(getScheduledDose(medication, item), language),
        ]),
        [t('preview.nextDose'), nextDose ? formatDayTime(nextDose.dueAt) : t('preview.none')],
      ];
  rows.push([t('form.endDate'), endDate ? formatDate(endDate) : t('form.endTypes.open')]);

  return (
    <Stack gap="sm">
      <Group gap="sm" wrap="nowrap">
        <DrugImage medication={medication} size={48} />
        <div>
          <Text size="md" fw={600}>
            {formatMedicationName({ ...medication, name: getDrugName(medication) })}
          </Text>
          <Text c="dimmed">{formatRegimen(regimen, language)}</Text>
        </div>
      </Group>
      <Stack gap={2}>
        {rows.map(([label, value]) => (
          <Group key={label} justify="space-between" align="flex-start" wrap="nowrap">
            <Text c="dimmed" flex="none">
              {label}
            </Text>
            <Text fw={500} ta="right">
              {value}
            </Text>
          </Group>
        ))}
      </Stack>
      {hasUnusualQuantity(medication) && (
        <Banner tone="danger">
          {t('preview.unusualQuantity', { maxCount: MAX_USUAL_UNIT_COUNT })}
        </Banner>
      )}
      {shortenedGap && (
        <Banner tone="warning">
          {t('preview.shortenedGap', {
            time: formatDayTime(shortenedGap.dueAt),
            gap: formatDuration(shortenedGap.gapMinutes * MINUTE_MS),
            previousGap: formatDuration(shortenedGap.previousGapMinutes * MINUTE_MS),
          })}
        </Banner>
      )}
      {!isAsNeeded && (
        <div>
          <PreviewCalendar key={medication.startDate} preview={preview} today={today} />
          <Text size="xs" c="dimmed" ta="center" mt={4}>
            {t('preview.legend', { city: getTimeZoneCity(patient.timeZone, language) })}
          </Text>
        </div>
      )}
    </Stack>
  );
}

/** `preview` is null while the form is incomplete. */
export function PreviewPanel({ preview }: { preview: PrescriptionPreview | null }): ReactNode {
  const { t } = useTranslation('schedule');
  return (
    <Paper component="section" aria-label={t('preview.title')} withBorder p="md">
      {preview ? (
        <PreviewDetails preview={preview} />
      ) : (
        <EmptyState
          icon={CalendarDays}
          title={t('preview.title')}
          description={t('preview.incomplete')}
        />
      )}
    </Paper>
  );
}
