import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../features/navigation';
import { usePatientAlerts } from '../../features/professional/alerts';
import { usePatientDetails } from '../../features/professional/patients';
import { useRefetchPatient } from '../../features/professional/queryKeys';
import { QueryState, Screen, SkeletonCard, SkeletonDetail, StackHeader } from '../../shared/ui';
import { AlertCard } from '../../widgets/professional/AlertCard';
import { IssueCodeButton } from '../../widgets/professional/IssueCodeButton';
import { PatientHistory } from '../../widgets/professional/PatientHistory';
import { PatientSummary } from '../../widgets/professional/PatientSummary';
import { TeamQueryState } from '../../widgets/professional/TeamQueryState';
import { TreatmentSection } from '../../widgets/professional/TreatmentSection';

export function ProfessionalPatientScreen({
  route,
}: ScreenProps<'ProfessionalPatient'>): ReactElement {
  const { patientId } = route.params;
  const { t } = useTranslation('professional');
  const patientQuery = usePatientDetails(patientId);
  const alertsQuery = usePatientAlerts(patientId);
  const refetchPatient = useRefetchPatient();
  return (
    <Screen
      header={<StackHeader title={t('patient.title')} subtitle={patientQuery.data?.name} />}
      onRefresh={() => refetchPatient(patientId)}
    >
      <TeamQueryState query={patientQuery} skeleton={<SkeletonDetail />}>
        {patient => (
          <>
            <PatientSummary patient={patient} />
            <QueryState query={alertsQuery} skeleton={<SkeletonCard />} isCompact>
              {alerts => alerts.map(alert => <AlertCard key={alert.id} alert={alert} />)}
            </QueryState>
            <TreatmentSection patient={patient} />
            <PatientHistory patient={patient} />
            <IssueCodeButton patient={patient} />
          </>
        )}
      </TeamQueryState>
    </Screen>
  );
}
