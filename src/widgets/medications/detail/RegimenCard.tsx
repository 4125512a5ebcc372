import {
  formatDose,
  formatRegimen,
  getCycleDay,
  getLastTreatmentDate,
  getScheduledDose,
} from '@senda/domain';
import { radius, spacing } from '@senda/theme';
import Clock from 'lucide-react-native/icons/clock';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TreatmentEntry } from '../../../features/medications/treatment';
import { useFormatter } from '../../../shared/localisation';
import { Banner, createThemedStyles, Text } from '../../../shared/ui';
import { CycleProgress } from '../CycleProgress';
import { LogIntakeButton } from '../LogIntakeButton';
import { DetailCard } from './DetailCard';

export function RegimenCard({ entry }: { entry: TreatmentEntry }): ReactElement {
  const { t } = useTranslation('medications');
  const { language, today, timeZone, formatDate, formatLocalTime } = useFormatter();
  const styles = useStyles();
  const { medication, phase } = entry;
  const { regimen } = medication;
  const cycleDay = phase === 'active' ? getCycleDay(medication, today) : null;
  const startDate = formatDate(medication.startDate);
  const lastDate = getLastTreatmentDate(medication, timeZone);
  const doses =
    regimen.type === 'asNeeded'
      ? [{ label: t('detail.eachTime'), dose: getScheduledDose(medication, regimen) }]
      : medication.doseTimes.map(doseTime => ({
          label: formatLocalTime(doseTime.time),
          dose: getScheduledDose(medication, doseTime),
        }));

  return (
    <DetailCard title={t('detail.regimen')} icon={Clock}>
      <View>
        <Text variant="bodyStrong">{formatRegimen(regimen, language)}</Text>
        <Text variant="secondary" color="textMuted">
          {lastDate === null
            ? t('detail.openPeriod', { startDate })
            : t('detail.period', { startDate, endDate: formatDate(lastDate) })}
        </Text>
      </View>
      <View style={styles.doses}>
        {doses.map(({ label, dose }) => (
          <View key={label} accessible style={styles.dose}>
            <Text>{label}</Text>
            <Text variant="bodyStrong">{formatDose(dose, language)}</Text>
          </View>
        ))}
      </View>
      {cycleDay && <CycleProgress cycleDay={cycleDay} />}
      {medication.notes !== '' && <Banner icon={NotebookPen} message={medication.notes} />}
      <LogIntakeButton entry={entry} />
    </DetailCard>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  doses: { gap: 6 },
  dose: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.tile,
    backgroundColor: colors.surfaceMuted,
  },
}));
