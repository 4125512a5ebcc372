import { Box, Text } from '@mantine/core';
import { joinTextParts, type TimelineEntry, type TimelineIcon } from '@senda/domain';
import {
  CalendarDays,
  Camera,
  Check,
  ClipboardPlus,
  Gauge,
  HeartPulse,
  ListChecks,
  MessageCircle,
  OctagonPause,
  Pill,
  SkipForward,
  Smile,
  Thermometer,
  Weight,
  X,
  Zap,
  type LucideIcon,
} from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useFormat } from '../../../shared/format';
import { IconCircle } from '../../../shared/ui';
import { usePatientRecord } from '../usePatientRecord';
import classes from './timeline.module.css';

const ICONS: Record<TimelineIcon, LucideIcon> = {
  taken: Check,
  skipped: SkipForward,
  missed: X,
  withheld: OctagonPause,
  medication: Pill,
  symptom: ClipboardPlus,
  photo: Camera,
  questionnaire: ListChecks,
  appointment: CalendarDays,
  message: MessageCircle,
  temperature: Thermometer,
  weight: Weight,
  systolic_diastolic: Gauge,
  heart_rate: HeartPulse,
  pain: Zap,
  general_condition: Smile,
};

function getTabPath({ category, recordId, refId }: TimelineEntry): string {
  return {
    dose: 'treatment',
    treatment: 'treatment',
    appointment: 'treatment',
    measurement: `measurements?type=${refId}`,
    symptom: `symptoms?reportId=${recordId}`,
    questionnaire: `questionnaires?responseId=${recordId}`,
    message: 'messages',
  }[category];
}

interface TimelineRowProps {
  entry: TimelineEntry;
  /** Shows the day and time in place of the detail, for a list without day headings. */
  isCompact?: boolean;
}

export function TimelineRow({ entry, isCompact = false }: TimelineRowProps): ReactNode {
  const { t } = useTranslation('patientRecord');
  const { patient } = usePatientRecord();
  const { localize, formatTime, formatDayTime } = useFormat(patient.timeZone);

  return (
    <li>
      <Link to={`/patients/${patient.id}/${getTabPath(entry)}`} className={classes.row}>
        {!isCompact && (
          <Text c="dimmed" className={classes.time}>
            {formatTime(entry.occurredAt)}
          </Text>
        )}
        <IconCircle icon={ICONS[entry.icon]} tone={entry.tone} />
        <Box miw={0}>
          <Text fw={600} td={entry.isRetracted ? 'line-through' : undefined}>
            {localize(entry.title)}
          </Text>
          <Text size="xs" c="dimmed">
            {joinTextParts([
              entry.isRetracted && t('timeline.retracted'),
              isCompact ? formatDayTime(entry.occurredAt) : localize(entry.detail),
            ])}
          </Text>
        </Box>
      </Link>
    </li>
  );
}
