import { radius, sizes, spacing } from '@senda/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Skeleton, SkeletonGroup } from '../../shared/ui';
import { SHEET_IMAGE_SIZE } from './SheetHeading';

export function SheetSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.container}>
      <Skeleton width={SHEET_IMAGE_SIZE} height={SHEET_IMAGE_SIZE} radius={radius.card} />
      <Skeleton width="65%" height={28} />
      <Skeleton width="50%" />
      <Skeleton height={sizes.button} radius={radius.card} />
      <Skeleton height={sizes.button} radius={radius.card} />
      <Skeleton height={sizes.button} radius={radius.card} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.gap, paddingTop: spacing.sm },
});
