import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface CalendarRowProps {
  dates: string[];
  /** More than the number of `dates` leaves the last columns empty. */
  columnCount?: number;
  renderDate: (localDate: string) => ReactNode;
}

export function CalendarRow({
  dates,
  columnCount = dates.length,
  renderDate,
}: CalendarRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {dates.map(localDate => (
        <View key={localDate} style={{ width: `${100 / columnCount}%` }}>
          {renderDate(localDate)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
