import { ACTION_TONES, requiresImmediateCall } from '@senda/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../features/navigation';
import { useSymptomReport } from '../../features/symptoms/hooks';
import { useFormatter } from '../../shared/localisation';
import { Badge, Button, Screen, StackHeader, Text } from '../../shared/ui';
import { AttachmentList } from '../../widgets/attachments/AttachmentList';
import { ActiveStopRuleBanners } from '../../widgets/symptoms/ActiveStopRuleBanners';
import { CallTeamButton } from '../../widgets/symptoms/CallTeamButton';
import { DeliveryStatus } from '../../widgets/symptoms/DeliveryStatus';
import { ReportFallback } from '../../widgets/symptoms/ReportFallback';
import { ResultCard } from '../../widgets/symptoms/ResultCard';
import { StepListCard } from '../../widgets/symptoms/StepListCard';

/** Shows a self-care or contact result. An urgent result is the Urgent screen. */
export function SymptomResultScreen({
  route,
  navigation,
}: ScreenProps<'SymptomResult'>): ReactElement {
  const { t } = useTranslation(['symptoms', 'common']);
  const { localizeText } = useFormatter();
  const reportQuery = useSymptomReport(route.params.reportId);
  const report = reportQuery.data;
  if (!report) {
    return <ReportFallback query={reportQuery} />;
  }

  const isSelfCare = report.action === 'selfcare';
  return (
    <Screen
      header={
        <StackHeader
          title={localizeText(report.title)}
          actions={
            <Badge label={t('grade', { grade: report.grade })} tone={ACTION_TONES[report.action]} />
          }
        />
      }
      footer={
        <>
          {!isSelfCare && (
            <CallTeamButton variant={requiresImmediateCall(report) ? 'danger' : 'primary'} />
          )}
          <Button
            label={t('common:actions.done')}
            variant={isSelfCare ? 'primary' : 'secondary'}
            onPress={() => navigation.goBack()}
          />
        </>
      }
    >
      <ResultCard report={report} />
      <ActiveStopRuleBanners hasCallButton={isSelfCare} />
      <DeliveryStatus sourceType="symptomReport" sourceId={report.id} />
      {report.selfCareSteps && (
        <StepListCard
          title={t('result.selfCareSteps')}
          text={localizeText(report.selfCareSteps)}
          tone="primary"
        />
      )}
      {report.attachmentIds.length > 0 && <AttachmentList ids={report.attachmentIds} />}
      <Text variant="caption" color="textMuted" align="center">
        {t('result.source')}
      </Text>
    </Screen>
  );
}
