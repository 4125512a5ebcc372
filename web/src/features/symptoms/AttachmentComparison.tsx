import { Group, Stack, Text } from '@mantine/core';
import { findRedFlagAnswer, type SymptomReport } from '@senda/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../shared/format';
import { SectionCard } from '../../shared/ui';
import { AttachmentList } from '../attachments/AttachmentList';
import { usePatientRecord } from '../patientRecord/usePatientRecord';

const THUMBNAIL_SIZE = 132;

interface AttachmentComparisonProps {
  report: SymptomReport;
  earlierReports: SymptomReport[];
}

export function AttachmentComparison({
  report,
  earlierReports,
}: AttachmentComparisonProps): ReactNode {
  const { t } = useTranslation('symptoms');
  const { formatDayTime } = useFormat(usePatientRecord().patient.timeZone);
  const comparedReports = [report, ...earlierReports].filter(
    ({ attachmentIds }) => attachmentIds.length > 0,
  );

  if (comparedReports.length === 0) {
    return null;
  }
  return (
    <SectionCard
      title={t('report.attachments')}
      description={report.attachmentIds.length === 0 && t('report.noAttachments')}
    >
      <Group gap="lg" align="flex-start">
        {comparedReports.map(comparedReport => (
          <Stack key={comparedReport.id} component="figure" gap="xs" m={0}>
            <AttachmentList ids={comparedReport.attachmentIds} size={THUMBNAIL_SIZE} />
            <figcaption>
              <Text fw={600}>
                {t(comparedReport === report ? 'report.thisReport' : 'report.earlierReport')}
              </Text>
              <Text size="xs" c="dimmed">
                {formatDayTime(comparedReport.createdAt)}
              </Text>
              <Text size="xs" c="dimmed">
                {findRedFlagAnswer(comparedReport)
                  ? t('redFlag')
                  : t('grade', { grade: comparedReport.grade })}
              </Text>
            </figcaption>
          </Stack>
        ))}
      </Group>
    </SectionCard>
  );
}
