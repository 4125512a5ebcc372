import type { QuestionnaireItemOf } from '@senda/domain';
import { radius, sizes, spacing } from '@senda/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormatter } from '../../shared/localisation';
import { Card, createThemedStyles, PressableSurface, Text } from '../../shared/ui';

interface ScaleChoiceProps {
  item: QuestionnaireItemOf<'scale'>;
  value: number | null;
  onChange: (value: number) => void;
}

export function ScaleChoice({ item, value, onChange }: ScaleChoiceProps): ReactElement {
  const styles = useStyles();
  const { localizeText } = useFormatter();
  const steps = Array.from({ length: item.max - item.min + 1 }, (_, index) => item.min + index);
  const endLabels: Record<number, string> = {
    [item.min]: `${item.min} = ${localizeText(item.minLabel)}`,
    [item.max]: `${item.max} = ${localizeText(item.maxLabel)}`,
  };

  return (
    <Card>
      <View role="radiogroup" aria-label={localizeText(item.text)} style={styles.steps}>
        {steps.map(step => (
          <PressableSurface
            key={step}
            role="radio"
            aria-checked={step === value}
            accessibilityLabel={endLabels[step] ?? String(step)}
            onPress={() => onChange(step)}
            style={[styles.step, step === value && styles.selectedStep]}
          >
            <Text variant="title" color={step === value ? 'onFill' : 'text'}>
              {step}
            </Text>
          </PressableSurface>
        ))}
      </View>
      <View style={styles.endLabels}>
        <Text variant="secondary" color="textMuted" style={styles.endLabel}>
          {endLabels[item.min]}
        </Text>
        <Text variant="secondary" color="textMuted" align="right" style={styles.endLabel}>
          {endLabels[item.max]}
        </Text>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  steps: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  step: {
    flexGrow: 1,
    flexBasis: sizes.minTarget,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    backgroundColor: colors.surfaceMuted,
  },
  selectedStep: { backgroundColor: colors.primaryFill },
  endLabels: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.lg },
  endLabel: { flexShrink: 1 },
}));
