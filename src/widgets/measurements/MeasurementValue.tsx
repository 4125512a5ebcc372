import {
  formatMeasurementValue,
  MEASUREMENT_UNIT_LABELS,
  type MeasurementValues,
} from '@senda/domain';
import type { ReactElement } from 'react';
import { useFormatter } from '../../shared/localisation';
import { Text } from '../../shared/ui';
import { StyleSheet, View } from 'react-native';

interface MeasurementValueProps {
  values: MeasurementValues;
  size?: 'regular' | 'large';
  isRetracted?: boolean;
}

export function MeasurementValue({
  values,
  size = 'regular',
  isRetracted = false,
}: MeasurementValueProps): ReactElement {
  const { language } = useFormatter();
  const isLarge = size === 'large';
  return (
    <View accessible style={styles.row}>
      <Text
        variant={isLarge ? 'display' : 'largeTitle'}
        color={isRetracted ? 'textMuted' : 'text'}
        style={isRetracted && styles.retracted}
      >
        {formatMeasurementValue(values, language)}
      </Text>
      <Text variant={isLarge ? 'bodyMedium' : 'caption'} color="textMuted">
        {MEASUREMENT_UNIT_LABELS[values.type][language]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 5 },
  retracted: { textDecorationLine: 'line-through' },
});
