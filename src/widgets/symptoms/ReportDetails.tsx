import { hasActiveStopRule, type SymptomReport } from '@senda/domain';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../shared/localisation';
import { Banner, Card, SectionHeader, Text } from '../../shared/ui';
import { AnswersCard } from './AnswersCard';
import { DeliveryStatus } from './DeliveryStatus';
import { ReportAttachmentsCard } from './ReportAttachmentsCard';
import { ReportBadges } from './ReportBadges';
import { StepListCard } from './StepListCard';
import { StopRuleBanner } from './StopRuleBanner';
import { getHeadlineKey } from './symptomAppearance';
import { TeamResponseCard } from './TeamResponseCard';

export function ReportDetails({ report }: { report: SymptomReport }): ReactElement {
  const { t } = useTranslation('symptoms');
  const { localizeText } = useFormatter();
  return (
    <>
      <ReportBadges report={report} />
      {hasActiveStopRule(report) &&
        report.stopRules.map(rule => (
          <StopRuleBanner key={rule.drugId} rule={rule} hasCallButton={false} />
        ))}
      {report.status === 'open' && (
        <DeliveryStatus sourceType="symptomReport" sourceId={report.id} />
      )}
      {report.isTimeUncertain && (
        <Banner tone="neutral" icon={Clock} message={t('report.timeUncertain')} />
      )}
      <TeamResponseCard report={report} />
      <ReportAttachmentsCard report={report} />
      <SectionHeader title={t('report.answers')} />
      <AnswersCard report={report} />
      <SectionHeader title={t('report.advice')} />
      <Card>
        <Text variant="heading">{t(`headlines.${getHeadlineKey(report)}`)}</Text>
        {report.concurrentSymptom && <Text>{localizeText(report.concurrentSymptom.advice)}</Text>}
        <Text>{localizeText(report.advice)}</Text>
      </Card>
      {report.selfCareSteps && (
        <StepListCard
          title={t('result.selfCareSteps')}
          text={localizeText(report.selfCareSteps)}
          tone="primary"
        />
      )}
    </>
  );
}
