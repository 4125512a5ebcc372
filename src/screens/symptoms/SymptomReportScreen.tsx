import { requiresEmergencyServices, requiresImmediateCall } from '@senda/domain';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../features/navigation';
import { useSymptomReport } from '../../features/symptoms/hooks';
import { useFormatter } from '../../shared/localisation';
import { Screen, StackHeader } from '../../shared/ui';
import { CallTeamButton } from '../../widgets/symptoms/CallTeamButton';
import { ReportDetails } from '../../widgets/symptoms/ReportDetails';
import { ReportFallback } from '../../widgets/symptoms/ReportFallback';
import { RetractReportButton } from '../../widgets/symptoms/RetractReportButton';
import { UrgentCallButtons } from '../../widgets/symptoms/UrgentCallButtons';

export function SymptomReportScreen({ route }: ScreenProps<'SymptomReport'>): ReactElement {
  const { localizeText, formatDateTime } = useFormatter();
  const reportQuery = useSymptomReport(route.params.reportId);
  const report = reportQuery.data;
  if (!report) {
    return <ReportFallback query={reportQuery} />;
  }

  const needsContact = report.status !== 'closed' && report.action !== 'selfcare';
  return (
    <Screen
      header={
        <StackHeader
          title={localizeText(report.title)}
          subtitle={formatDateTime(report.createdAt)}
        />
      }
      footer={
        needsContact &&
        (requiresImmediateCall(report) ? (
          <UrgentCallButtons isEmergency={requiresEmergencyServices(report)} />
        ) : (
          <CallTeamButton variant="primary" />
        ))
      }
    >
      <ReportDetails report={report} />
      <RetractReportButton report={report} />
    </Screen>
  );
}
