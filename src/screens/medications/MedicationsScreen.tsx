import { useNavigation } from '@react-navigation/native';
import Pill from 'lucide-react-native/icons/pill';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTreatment } from '../../features/medications/useTreatment';
import { useSyncNow } from '../../features/sync/hooks';
import { EmptyState, QueryState, Screen, TabHeader } from '../../shared/ui';
import { AddDrugButton } from '../../widgets/medications/AddDrugButton';
import { MedicationList } from '../../widgets/medications/MedicationList';
import { MedicationChangeCards } from '../../widgets/schedule/MedicationChangeCards';
import { PatientStatusBanner } from '../../widgets/schedule/PatientStatusBanner';
import { EmergencyButton } from '../../widgets/symptoms/EmergencyButton';

export function MedicationsScreen(): ReactElement {
  const { t } = useTranslation(['medications', 'common']);
  const navigation = useNavigation();
  const treatmentQuery = useTreatment();
  const syncNow = useSyncNow();
  const openDrugForm = (): void => navigation.navigate('DrugForm');
  const actions = (
    <>
      <AddDrugButton onPress={openDrugForm} />
      <EmergencyButton />
    </>
  );
  return (
    <Screen
      header={<TabHeader title={t('common:tabs.medications')} actions={actions} />}
      onRefresh={syncNow}
    >
      <MedicationChangeCards />
      <PatientStatusBanner />
      <QueryState query={treatmentQuery}>
        {({ entries }) => (
          <>
            {!entries.some(entry => entry.isCurrent) && (
              <EmptyState
                icon={Pill}
                title={t('list.emptyTitle')}
                message={t('list.emptyMessage')}
                action={{ label: t('list.emptyAction'), icon: Plus, onPress: openDrugForm }}
              />
            )}
            <MedicationList entries={entries} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
