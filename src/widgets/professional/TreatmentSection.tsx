import { formatDoseLines, formatRegimen, isMedicationCurrent } from '@senda/domain';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pill from 'lucide-react-native/icons/pill';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  usePatientMedications,
  useUnseenChangeNames,
  type PatientDetails,
} from '../../features/professional/patients';
import { useDrugName } from '../../features/professional/useDrugName';
import { useFormatter } from '../../shared/localisation';
import {
  Badge,
  Banner,
  ListCard,
  ListRow,
  QueryState,
  SectionHeader,
  SkeletonCard,
} from '../../shared/ui';

export function TreatmentSection({ patient }: { patient: PatientDetails }): ReactElement {
  const { t } = useTranslation('professional');
  const { language, today, formatList, formatLocalTime } = useFormatter(patient.timeZone);
  const getDrugName = useDrugName();
  const query = usePatientMedications(patient.id);
  const unseenChangeNames = useUnseenChangeNames(patient.id);
  const medications =
    query.data?.filter(medication => isMedicationCurrent(medication, today)) ?? [];
  return (
    <>
      <SectionHeader title={t('patient.treatment')} />
      {unseenChangeNames.length > 0 && (
        <Banner
          tone="accent"
          icon={EyeOff}
          title={`${t('patients.unseenChange')}: ${formatList(unseenChangeNames)}`}
          message={t('patient.unseenChangeMessage')}
        />
      )}
      <QueryState query={query} skeleton={<SkeletonCard />} isCompact>
        {() => (
          <ListCard>
            {medications.map(medication => (
              <ListRow
                key={medication.id}
                icon={Pill}
                tone={medication.origin === 'prescribed' ? 'accent' : 'neutral'}
                title={`${getDrugName(medication)} ${medication.strength}`}
                subtitle={[
                  ...formatDoseLines(medication, language, formatLocalTime),
                  formatRegimen(medication.regimen, language),
                  medication.origin === 'patient' && t('patient.addedByPatient'),
                ]
                  .filter(Boolean)
                  .join('\n')}
                trailing={
                  medication.status === 'held' && <Badge label={t('patient.held')} tone="warning" />
                }
              />
            ))}
            {medications.length === 0 && (
              <ListRow
                icon={Pill}
                tone="neutral"
                title={t('patient.noTreatment')}
                subtitle={t('patient.prescribeOnWeb')}
              />
            )}
          </ListCard>
        )}
      </QueryState>
    </>
  );
}
