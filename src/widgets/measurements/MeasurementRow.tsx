import { formatMeasurement, type Measurement } from '@senda/domain';
import { spacing } from '@senda/theme';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../shared/localisation';
import { Icon, PressableSurface, Text } from '../../shared/ui';
import { FindingBadge } from './FindingBadge';

interface MeasurementRowProps {
  measurement: Measurement;
  onPress: () => void;
}

export function MeasurementRow({ measurement, onPress }: MeasurementRowProps): ReactElement {
  const { t } = useTranslation('measurements');
  const { language, formatDateTime } = useFormatter();
  const isRetracted = measurement.retractedAt !== null;
  const time = formatDateTime(measurement.takenAt);
  return (
    <PressableSurface onPress={onPress} style={styles.row}>
      <View style={styles.group}>
        <Text
          variant="bodyStrong"
          color={isRetracted ? 'textMuted' : 'text'}
          style={isRetracted && styles.retracted}
        >
          {formatMeasurement(measurement, language)}
        </Text>
        <FindingBadge measurement={measurement} />
      </View>
      <View style={styles.time}>
        {measurement.source === 'device' && <Icon icon={Bluetooth} color="textMuted" size={14} />}
        <Text variant="secondary" color="textMuted" style={styles.timeText}>
          {measurement.isTimeUncertain ? t('history.uncertainTime', { time }) : time}
        </Text>
      </View>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xxs,
    minHeight: 54,
    paddingVertical: 10,
  },
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  time: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: spacing.xs },
  timeText: { flexShrink: 1 },
  retracted: { textDecorationLine: 'line-through' },
});
