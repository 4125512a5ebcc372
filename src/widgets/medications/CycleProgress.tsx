import type { CycleDay } from '@senda/domain';
import { applyOpacity, radius, spacing } from '@senda/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';
import { useFormatter } from '../../shared/localisation';
import { createThemedStyles, Text } from '../../shared/ui';

const MAX_DAYS_WITH_WIDE_GAP = 28;

/** One segment for each day of the cycle. The text above it says the same in words. */
export function CycleProgress({ cycleDay }: { cycleDay: CycleDay }): ReactElement {
  const { t } = useTranslation('medications');
  const { formatDate } = useFormatter();
  const styles = useStyles();
  const { cycleNumber, dayNumber, lengthDays, doseDays, isRestDay } = cycleDay;
  const nextChangeDate = isRestDay ? cycleDay.nextDoseDate : cycleDay.nextRestDate;

  function getDayStyle(day: number): ViewStyle {
    if (day === dayNumber) {
      return styles.today;
    }
    if (!doseDays.includes(day)) {
      return styles.restDay;
    }
    return day < dayNumber ? styles.pastDoseDay : styles.futureDoseDay;
  }

  return (
    <View style={styles.container}>
      <View style={styles.labels}>
        <Text variant="secondaryStrong">
          {t('cycle.position', { cycleNumber, dayNumber, lengthDays })}
        </Text>
        {nextChangeDate !== null && (
          <Text variant="secondary" color="textMuted">
            {t(isRestDay ? 'cycle.nextDose' : 'cycle.restFrom', {
              date: formatDate(nextChangeDate, 'dayMonth'),
            })}
          </Text>
        )}
      </View>
      <View
        aria-hidden
        style={[styles.days, lengthDays > MAX_DAYS_WITH_WIDE_GAP && styles.denseDays]}
      >
        {Array.from({ length: lengthDays }, (_, index) => (
          <View key={index} style={[styles.day, getDayStyle(index + 1)]} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { gap: spacing.sm },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  days: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  denseDays: { gap: 1 },
  day: { flex: 1, height: 10, borderRadius: radius.round },
  today: { height: 16, minWidth: 6, borderRadius: 5, backgroundColor: colors.accent },
  pastDoseDay: { backgroundColor: colors.primary },
  futureDoseDay: { backgroundColor: applyOpacity(colors.primary, 0.32) },
  restDay: { height: 6, backgroundColor: colors.border },
}));
