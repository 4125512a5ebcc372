import CirclePause from 'lucide-react-native/icons/circle-pause';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PatientDetails } from '../../features/professional/patients';
import { useFormatter } from '../../shared/localisation';
import { Banner, Text } from '../../shared/ui';
import { ProfileCard } from '../settings/ProfileCard';
import { ContactButtons } from './ContactButtons';
import { usePatientIdentity } from './usePatientIdentity';

const CLINICAL_FIELDS = ['diagnosis', 'allergies'] as const;

export function PatientSummary({ patient }: { patient: PatientDetails }): ReactElement {
  const { t } = useTranslation('professional');
  const { formatDateTime } = useFormatter();
  const identity = usePatientIdentity(patient);
  const { lastSyncAt, status } = patient;
  const noSyncText = t(patient.isActivated ? 'patient.neverSynced' : 'patient.notActivated');
  const syncText = lastSyncAt
    ? t('patient.lastSync', { time: formatDateTime(lastSyncAt) })
    : noSyncText;
  return (
    <>
      <ProfileCard name={patient.name} details={[identity, syncText]}>
        <View>
          {CLINICAL_FIELDS.map(field => (
            <Text key={field} variant="secondary">
              <Text variant="secondaryStrong">{t(`patient.${field}`)}: </Text>
              {patient[field] || t('patient.notRecorded')}
            </Text>
          ))}
        </View>
        <ContactButtons patient={patient} />
      </ProfileCard>
      {status !== 'active' && (
        <Banner
          tone="neutral"
          icon={CirclePause}
          title={t(`patient.status.${status}`)}
          message={t('patient.inactiveMessage')}
        />
      )}
      {patient.isSyncOverdue && (
        <Banner
          tone="warning"
          icon={CloudOff}
          title={t('patients.syncOverdue')}
          message={t('patient.syncOverdueMessage')}
        />
      )}
    </>
  );
}
