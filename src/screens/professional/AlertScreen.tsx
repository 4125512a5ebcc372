import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FolderHeart from 'lucide-react-native/icons/folder-heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../features/navigation';
import { useOpenAlert, type Alert } from '../../features/professional/alerts';
import { useFormatter } from '../../shared/localisation';
import {
  Card,
  EmptyState,
  IconButton,
  Screen,
  SkeletonDetail,
  StackHeader,
  Text,
} from '../../shared/ui';
import { AlertAssignment } from '../../widgets/professional/AlertAssignment';
import { AlertClosureForm } from '../../widgets/professional/AlertClosureForm';
import { AlertOccurrences } from '../../widgets/professional/AlertOccurrences';
import { AlertSummary } from '../../widgets/professional/AlertSummary';
import { ContactButtons } from '../../widgets/professional/ContactButtons';
import { TeamQueryState } from '../../widgets/professional/TeamQueryState';
import { usePatientIdentity } from '../../widgets/professional/usePatientIdentity';
import { ProfileCard } from '../../widgets/settings/ProfileCard';

function OpenAlert({ alert }: { alert: Alert }): ReactElement {
  const { localizeText } = useFormatter();
  const identity = usePatientIdentity(alert.patient);
  return (
    <>
      <ProfileCard name={alert.patient.name} details={[identity]}>
        <ContactButtons patient={alert.patient} />
      </ProfileCard>
      <Card>
        <AlertSummary alert={alert} />
        {alert.detail && <Text variant="secondary">{localizeText(alert.detail)}</Text>}
        <AlertAssignment alert={alert} />
      </Card>
      {(alert.sourceType === 'symptom' || alert.occurrences.length > 1) && (
        <AlertOccurrences alert={alert} />
      )}
      <AlertClosureForm alert={alert} />
    </>
  );
}

function ClosedAlert(): ReactElement {
  const { t } = useTranslation(['professional', 'common']);
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={CircleCheck}
      tone="success"
      title={t('alerts.closedTitle')}
      message={t('alerts.closedMessage')}
      action={{ label: t('common:actions.done'), onPress: () => navigation.goBack() }}
    />
  );
}

export function AlertScreen({ navigation, route }: ScreenProps<'Alert'>): ReactElement {
  const { patientId, alertId } = route.params;
  const { t } = useTranslation('professional');
  const query = useOpenAlert(patientId, alertId);
  const recordButton = (
    <IconButton
      icon={FolderHeart}
      label={t('patient.title')}
      onPress={() => navigation.navigate('ProfessionalPatient', { patientId })}
    />
  );
  return (
    <Screen
      header={
        <StackHeader
          title={t('alerts.detailTitle')}
          subtitle={query.data?.patient.name}
          actions={recordButton}
        />
      }
    >
      <TeamQueryState query={query} skeleton={<SkeletonDetail />}>
        {alert => (alert ? <OpenAlert alert={alert} /> : <ClosedAlert />)}
      </TeamQueryState>
    </Screen>
  );
}
