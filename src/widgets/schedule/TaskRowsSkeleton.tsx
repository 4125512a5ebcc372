import { radius, spacing } from '@senda/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton, SkeletonGroup } from '../../shared/ui';

const ROW_COUNT = 2;

export function TaskRowsSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={48} />
          <View style={styles.lines}>
            <Skeleton width="35%" height={12} />
            <Skeleton width="70%" />
            <Skeleton width="55%" height={12} />
          </View>
          <Skeleton width={44} height={44} radius={radius.tile} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl, paddingVertical: 11 },
  lines: { flex: 1, gap: spacing.sm },
});
