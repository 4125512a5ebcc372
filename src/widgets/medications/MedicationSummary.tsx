import {
  formatDoseTimes,
  formatMedicationName,
  formatRegimen,
  type MedicationInput,
} from '@senda/domain';
import { spacing } from '@senda/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../shared/localisation';
import { Text } from '../../shared/ui';
import { DrugImage } from './DrugImage';

interface MedicationSummaryProps {
  medication: Pick<
    MedicationInput,
    'drugId' | 'name' | 'strength' | 'form' | 'regimen' | 'doseTimes'
  >;
  trailing?: ReactNode;
}

export function MedicationSummary({ medication, trailing }: MedicationSummaryProps): ReactElement {
  const { language, formatLocalTime } = useFormatter();
  return (
    <View style={styles.row}>
      <DrugImage medication={medication} size={52} />
      <View style={styles.text}>
        <Text variant="bodyStrong">{formatMedicationName(medication)}</Text>
        <Text variant="secondary" color="textMuted">
          {formatDoseTimes(medication, language, formatLocalTime)}
        </Text>
        {medication.regimen.type !== 'daily' && (
          <Text variant="secondary" color="textMuted">
            {formatRegimen(medication.regimen, language)}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
