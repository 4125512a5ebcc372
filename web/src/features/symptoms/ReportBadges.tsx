import { Group } from '@mantine/core';
import {
  ACTION_TONES,
  findRedFlagAnswer,
  type SymptomReport,
  type SymptomReportStatus,
} from '@senda/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBadge, type Tone } from '../../shared/ui';

const STATUS_TONES: Record<SymptomReportStatus, Tone> = {
  open: 'primary',
  reviewed: 'accent',
  closed: 'neutral',
};

export function ReportBadges({ report }: { report: SymptomReport }): ReactNode {
  const { t } = useTranslation('symptoms');

  return (
    <Group gap={6}>
      <StatusBadge tone={ACTION_TONES[report.action]}>
        {findRedFlagAnswer(report) ? t('redFlag') : t('grade', { grade: report.grade })}
      </StatusBadge>
      <StatusBadge tone={STATUS_TONES[report.status]}>{t(`status.${report.status}`)}</StatusBadge>
      {report.retractedAt && <StatusBadge tone="neutral">{t('status.retracted')}</StatusBadge>}
    </Group>
  );
}
