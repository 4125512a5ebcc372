import { spacing } from '@senda/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Hero, Logo } from '../../shared/ui';
import { NextDoseCard } from './NextDoseCard';

const MIN_WIDTH_FOR_WORDMARK = 350;

export function ScheduleHero({ actions }: { actions: ReactNode }): ReactElement {
  const { width } = useWindowDimensions();
  return (
    <Hero>
      <View style={styles.bar}>
        <Logo size={28} color="onFill" hasWordmark={width >= MIN_WIDTH_FOR_WORDMARK} />
        <View style={styles.actions}>{actions}</View>
      </View>
      <NextDoseCard />
    </Hero>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  actions: { flexDirection: 'row', gap: spacing.sm },
});
