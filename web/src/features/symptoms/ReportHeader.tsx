import { Stack, Text } from '@mantine/core';
import { isMilderAction, MINUTE_MS, type SymptomReport } from '@senda/domain';
import { CheckCheck, MessageSquareText } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../shared/format';
import { Banner, SectionCard } from '../../shared/ui';
import { usePatientRecord } from '../patientRecord/usePatientRecord';
import { ReportActions } from './ReportActions';
import { ReportBadges } from './ReportBadges';

/** A report that took longer to arrive was written offline, so its receipt time is shown too. */
const NOTABLE_DELAY_MS = 5 * MINUTE_MS;
const NOTE_STYLE = { whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' } as const;

function TeamResponse({ report }: { report: SymptomReport }): ReactNode {
  const { t } = useTranslation('symptoms');
  const { localize, formatDayTime, formatList } = useFormat(usePatientRecord().patient.timeZone);
  const respondedAt = report.closedAt ?? report.reviewedAt;
  const drugNames = formatList(report.stopRules.map(rule => localize(rule.drugName)));

  if (respondedAt === null) {
    return null;
  }
  return (
    <Banner tone="accent" icon={CheckCheck}>
      <Text fw={600}>
        {t(report.closedAt ? 'report.closedBy' : 'report.reviewedBy', {
          name: report.closedByName ?? report.reviewedByName ?? '',
          time: formatDayTime(respondedAt),
        })}
      </Text>
      {report.stopRuleDecision && (
        <Text>{t(`report.decisions.${report.stopRuleDecision}`, { drugNames })}</Text>
      )}
      <Text style={NOTE_STYLE}>{report.teamNote}</Text>
    </Banner>
  );
}

export function ReportHeader({ report }: { report: SymptomReport }): ReactNode {
  const { t } = useTranslation('symptoms');
  const { patient, isReadOnly } = usePatientRecord();
  const { localize, formatDayTime } = useFormat(patient.timeZone);
  const { createdAt, receivedAt, retractedAt } = report;
  const isDelayed =
    receivedAt !== null && Date.parse(receivedAt) - Date.parse(createdAt) > NOTABLE_DELAY_MS;
  const facts = [
    formatDayTime(createdAt),
    isDelayed && t('report.received', { time: formatDayTime(receivedAt) }),
    !isReadOnly && t('report.version', { version: report.protocolVersion }),
  ];

  return (
    <SectionCard
      title={localize(report.title)}
      description={facts.filter(Boolean).join(' · ')}
      actions={!isReadOnly && <ReportActions report={report} patientId={patient.id} />}
    >
      <Stack gap="sm">
        <ReportBadges report={report} />
        {isMilderAction(report.displayedAction, report.action) && (
          <Banner
            tone="warning"
            title={t('report.milderAdvice', { action: t(`actions.${report.displayedAction}`) })}
          >
            {t('report.milderAdviceDetail')}
          </Banner>
        )}
        {retractedAt && (
          <Banner tone="neutral">
            {t('report.retracted', { time: formatDayTime(retractedAt) })}
          </Banner>
        )}
        {report.isTimeUncertain && <Banner tone="neutral">{t('report.timeUncertain')}</Banner>}
        {report.note !== '' && (
          <Banner tone="neutral" icon={MessageSquareText}>
            <Text fw={600}>{t('report.note')}</Text>
            <Text style={NOTE_STYLE}>{report.note}</Text>
          </Banner>
        )}
        <TeamResponse report={report} />
      </Stack>
    </SectionCard>
  );
}
