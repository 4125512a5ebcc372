import type { TimelineCategory } from '@senda/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../features/navigation';
import {
  usePatientDetails,
  usePatientTimeline,
  type PatientDetails,
} from '../../features/professional/patients';
import { useTeamEntryAction } from '../../features/professional/useTeamEntryAction';
import { Screen, SkeletonRows, StackHeader } from '../../shared/ui';
import { TimelineList } from '../../widgets/patientRecord/TimelineList';
import { TeamQueryState } from '../../widgets/professional/TeamQueryState';

interface PatientTimelineProps {
  patient: PatientDetails;
  header: ReactNode;
}

function PatientTimeline({ patient, header }: PatientTimelineProps): ReactElement {
  const [category, setCategory] = useState<TimelineCategory | null>(null);
  const query = usePatientTimeline(patient.id, category);
  const getEntryAction = useTeamEntryAction(patient);
  return (
    <TimelineList
      header={header}
      timeZone={patient.timeZone}
      category={category}
      query={query}
      getEntryAction={getEntryAction}
      onCategoryChange={setCategory}
      onLoadMore={() => void query.fetchNextPage({ cancelRefetch: false })}
    />
  );
}

export function ProfessionalTimelineScreen({
  route,
}: ScreenProps<'ProfessionalTimeline'>): ReactElement {
  const { t } = useTranslation('patientRecord');
  const query = usePatientDetails(route.params.patientId);
  const header = <StackHeader title={t('timeline.title')} subtitle={query.data?.name} />;
  if (query.data) {
    return <PatientTimeline patient={query.data} header={header} />;
  }
  return (
    <Screen header={header}>
      <TeamQueryState query={query} skeleton={<SkeletonRows count={6} />}>
        {() => null}
      </TeamQueryState>
    </Screen>
  );
}
