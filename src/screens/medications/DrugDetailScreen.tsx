import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTreatment } from '../../features/medications/useTreatment';
import type { ScreenProps } from '../../features/navigation';
import { useFormatter } from '../../shared/localisation';
import { QueryState, Screen, SkeletonDetail, StackHeader } from '../../shared/ui';
import { DrugDetail } from '../../widgets/medications/detail/DrugDetail';
import { MissingMedication } from '../../widgets/medications/MissingMedication';
import { EmergencyButton } from '../../widgets/symptoms/EmergencyButton';

export function DrugDetailScreen({ route }: ScreenProps<'DrugDetail'>): ReactElement {
  const { t } = useTranslation();
  const { localizeText } = useFormatter();
  const treatmentQuery = useTreatment();
  const entry = treatmentQuery.data?.entries.find(
    ({ medication }) => medication.id === route.params.medicationId,
  );
  return (
    <Screen
      header={
        <StackHeader
          title={entry ? localizeText(entry.check.name) : t('tabs.medications')}
          actions={<EmergencyButton />}
        />
      }
    >
      <QueryState query={treatmentQuery} skeleton={<SkeletonDetail />}>
        {() => (entry ? <DrugDetail entry={entry} /> : <MissingMedication />)}
      </QueryState>
    </Screen>
  );
}
