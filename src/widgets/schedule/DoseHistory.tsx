import type { DoseEvent } from '@senda/domain';
import { spacing } from '@senda/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useScheduleZones } from '../../features/schedule/useScheduleZones';
import { Text } from '../../shared/ui';

export function DoseHistory({ events }: { events: DoseEvent[] }): ReactElement {
  const { t } = useTranslation('schedule');
  const { formatDateTime, formatTime } = useScheduleZones().local;
  return (
    <View style={styles.container}>
      <Text variant="secondaryStrong" isHeading>
        {t('history.title')}
      </Text>
      {events.map(({ action, occurredAt, takenAt }, index) => (
        <View key={index} accessible style={styles.event}>
          <Text variant="secondary">
            {t(`history.${action}`, { time: formatTime(takenAt ?? occurredAt) })}
          </Text>
          <Text variant="secondary" color="textMuted">
            {formatDateTime(occurredAt)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs, paddingHorizontal: spacing.xs },
  event: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
