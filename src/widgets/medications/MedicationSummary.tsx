import {
  formatDoseLines,
  formatMedicationName,
  formatRegimen,
  type MedicationInput,
} from '@senda/domain';
import { sizes, spacing } from '@senda/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../shared/localisation';
import { Text, useIsNarrowScreen } from '../../shared/ui';
import { DrugImage } from './DrugImage';

interface MedicationSummaryProps {
  medication: Pick<
    MedicationInput,
    'drugId' | 'name' | 'strength' | 'form' | 'regimen' | 'doseTimes'
  >;
  /** Set it when a cycle bar shows the pattern instead. */
  hidesRegimen?: boolean;
  trailing?: ReactNode;
}

export function MedicationSummary({
  medication,
  hidesRegimen = false,
  trailing,
}: MedicationSummaryProps): ReactElement {
  const { language, formatLocalTime } = useFormatter();
  const isNarrowScreen = useIsNarrowScreen();
  const { regimen } = medication;
  // One line a dose: a line break inside a joined text would separate an amount from its time.
  const doseLines = formatDoseLines(medication, language, formatLocalTime);
  return (
    <View style={styles.row}>
      <DrugImage medication={medication} size={isNarrowScreen ? 40 : 52} />
      <View style={styles.text}>
        <Text variant="bodyStrong">{formatMedicationName(medication)}</Text>
        <Text variant="secondary" color="textMuted">
          {doseLines.join('\n')}
        </Text>
        {regimen.type !== 'daily' && !hidesRegimen && (
          <Text variant="secondary" color="textMuted">
            {formatRegimen(regimen, language)}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: sizes.minTarget },
  text: { flex: 1 },
});
