import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface WeekRowProps {
  dates: string[];
  renderDate: (localDate: string) => ReactNode;
}

export function WeekRow({ dates, renderDate }: WeekRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {dates.map(localDate => (
        <View key={localDate} style={styles.column}>
          {renderDate(localDate)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
