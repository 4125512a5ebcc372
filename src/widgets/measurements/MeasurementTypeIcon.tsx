import type { MeasurementType } from '@senda/domain';
import { applyOpacity, radius } from '@senda/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../shared/ui';
import { MEASUREMENT_COLORS, MEASUREMENT_ICONS } from './measurementIcons';

interface MeasurementTypeIconProps {
  type: MeasurementType;
  size: number;
}

export function MeasurementTypeIcon({ type, size }: MeasurementTypeIconProps): ReactElement {
  const color = useTheme().chartColors[MEASUREMENT_COLORS[type]];
  const Glyph = MEASUREMENT_ICONS[type];
  return (
    <View
      aria-hidden
      style={{
        padding: size / 4,
        borderRadius: radius.round,
        backgroundColor: applyOpacity(color, 0.12),
      }}
    >
      <Glyph color={color} size={size / 2} />
    </View>
  );
}
