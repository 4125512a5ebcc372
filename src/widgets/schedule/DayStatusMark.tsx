import type { DayStatus } from '@senda/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../shared/ui';

/** A dot, a ring or a diamond, so that the status does not depend on colour alone. */
export function DayStatusMark({ status }: { status: DayStatus }): ReactElement {
  const styles = useStyles();
  return <View testID="day-status-mark" style={[styles.mark, styles[status]]} />;
}

const useStyles = createThemedStyles(({ chartColors }) => ({
  mark: { width: 9, height: 9, borderRadius: 5 },
  none: {},
  done: { backgroundColor: chartColors.green },
  partial: { borderWidth: 2, borderColor: chartColors.orange },
  missed: { borderRadius: 1, backgroundColor: chartColors.red, transform: [{ rotate: '45deg' }] },
}));
