import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTreatment } from '../../features/medications/useTreatment';
import type { ScreenProps } from '../../features/navigation';
import { QueryState, Screen, SkeletonForm, StackHeader } from '../../shared/ui';
import { DrugFormWizard } from '../../widgets/medications/form/DrugFormWizard';
import { MissingMedication } from '../../widgets/medications/MissingMedication';

export function DrugFormScreen({ route }: ScreenProps<'DrugForm'>): ReactElement {
  const { t } = useTranslation();
  const treatmentQuery = useTreatment();
  const treatment = treatmentQuery.data;
  const medicationId = route.params?.medicationId;
  const editedMedication = treatment?.entries.find(
    ({ medication }) =>
      medication.id === medicationId &&
      medication.origin === 'patient' &&
      medication.status !== 'stopped',
  )?.medication;

  if (treatment && (medicationId === undefined || editedMedication)) {
    return <DrugFormWizard treatment={treatment} editedMedication={editedMedication ?? null} />;
  }
  return (
    <Screen header={<StackHeader title={t('tabs.medications')} />}>
      <QueryState query={treatmentQuery} skeleton={<SkeletonForm />}>
        {() => <MissingMedication />}
      </QueryState>
    </Screen>
  );
}
