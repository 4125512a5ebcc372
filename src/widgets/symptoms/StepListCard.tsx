import { splitSteps } from '@senda/domain';
import { radius, spacing, type Tone } from '@senda/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, getToneColorName, Text, useTheme } from '../../shared/ui';

interface StepListCardProps {
  title: string;
  /** One step a line. */
  text: string;
  tone: Tone;
}

export function StepListCard({ title, text, tone }: StepListCardProps): ReactElement | null {
  const { tones } = useTheme();
  const steps = splitSteps(text);
  if (steps.length === 0) {
    return null;
  }
  return (
    <Card>
      <Text variant="bodyStrong" isHeading>
        {title}
      </Text>
      {steps.map((step, index) => (
        <View key={index} accessible style={styles.step}>
          <View style={[styles.number, { backgroundColor: tones[tone].tint }]}>
            <Text
              variant="secondaryStrong"
              color={getToneColorName(tone)}
              maxFontSizeMultiplier={1.3}
            >
              {index + 1}
            </Text>
          </View>
          <Text style={styles.text}>{step}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: spacing.md },
  number: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  text: { flex: 1, paddingTop: 3 },
});
