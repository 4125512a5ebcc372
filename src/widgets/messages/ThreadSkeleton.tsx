import { radius, spacing } from '@senda/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton, SkeletonGroup } from '../../shared/ui';

export function ThreadSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.list}>
      <Skeleton width="70%" height={84} radius={radius.banner} />
      <View style={styles.outgoing}>
        <Skeleton width="55%" height={60} radius={radius.banner} />
      </View>
      <Skeleton width="62%" height={60} radius={radius.banner} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.gap, padding: spacing.gutter },
  outgoing: { alignItems: 'flex-end' },
});
