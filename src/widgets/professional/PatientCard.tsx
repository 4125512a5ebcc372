import { useNavigation } from '@react-navigation/native';
import { spacing } from '@senda/theme';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PatientListItem } from '../../features/professional/patients';
import { useFormatter } from '../../shared/localisation';
import { Avatar, Badge, Card, Icon, ProgressBar, Text } from '../../shared/ui';
import { getAdherenceTone } from '../medications/adherenceTone';
import { ALERT_APPEARANCES } from './alertAppearance';
import { usePatientIdentity } from './usePatientIdentity';

type BadgeProps = ComponentProps<typeof Badge>;

function usePatientBadges(patient: PatientListItem): BadgeProps[] {
  const { t } = useTranslation('professional');
  const { localizeText } = useFormatter();
  const { mostUrgentAlert: alert, openAlertCount, unreadMessageCount, status } = patient;
  const badges: (BadgeProps | false)[] = [
    alert !== null && { label: localizeText(alert.title), ...ALERT_APPEARANCES[alert.level] },
    openAlertCount > 1 && { label: t('patients.moreAlerts', { count: openAlertCount - 1 }) },
    unreadMessageCount > 0 && {
      label: t('patients.unread', { count: unreadMessageCount }),
      tone: 'primary',
      icon: MessageCircle,
    },
    patient.unseenChangeCount > 0 && {
      label: t('patients.unseenChange'),
      tone: 'accent',
      icon: EyeOff,
    },
    patient.isSyncOverdue && { label: t('patients.syncOverdue'), tone: 'warning', icon: CloudOff },
    patient.treatments.some(treatment => treatment.isEndingSoon) && {
      label: t('patients.endingSoon'),
      icon: CalendarClock,
    },
    status !== 'active' && { label: t(`patient.status.${status}`) },
    !patient.isActivated && { label: t('patient.notActivated') },
  ];
  return badges.filter(badge => badge !== false);
}

export function PatientCard({ patient }: { patient: PatientListItem }): ReactElement {
  const { t } = useTranslation('professional');
  const navigation = useNavigation();
  const { localizeText, formatPercent } = useFormatter();
  const identity = usePatientIdentity(patient);
  const badges = usePatientBadges(patient);
  const { percent } = patient.adherence;
  const treatmentNames = patient.treatments.map(({ name }) => localizeText(name)).join(', ');
  return (
    <Card onPress={() => navigation.navigate('ProfessionalPatient', { patientId: patient.id })}>
      <View style={styles.row}>
        <Avatar name={patient.name} />
        <View style={styles.text}>
          <Text variant="bodyStrong">{patient.name}</Text>
          <Text variant="secondary" color="textMuted">
            {identity}
          </Text>
        </View>
        <Icon icon={ChevronRight} color="textMuted" size={20} />
      </View>
      {(treatmentNames !== '' || percent !== null) && (
        <View style={styles.row}>
          <Text variant="secondaryMedium" style={styles.text}>
            {treatmentNames || t('patient.noTreatment')}
          </Text>
          {percent !== null && (
            <View style={styles.bar}>
              <ProgressBar
                progress={percent / 100}
                label={t('patients.adherence')}
                tone={getAdherenceTone(percent)}
              />
            </View>
          )}
          <Text variant="secondaryStrong">
            {percent === null
              ? '–'
              : t('patients.taken', { percent: formatPercent(percent / 100) })}
          </Text>
        </View>
      )}
      {badges.length > 0 && (
        <View style={styles.badges}>
          {badges.map(badge => (
            <Badge key={badge.label} {...badge} />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { flex: 1 },
  bar: { width: 56 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
