import { radius, spacing } from '@senda/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, ListCard } from '../content/Card';
import { Skeleton, SkeletonGroup } from './Skeleton';

function SkeletonRow({ pictureSize }: { pictureSize: number }): ReactElement {
  return (
    <View style={styles.row}>
      <Skeleton width={pictureSize} height={pictureSize} radius={radius.tile} />
      <View style={styles.lines}>
        <Skeleton width="65%" />
        <Skeleton width="40%" height={12} />
      </View>
    </View>
  );
}

/** The shape of a card with a picture and two lines of text. */
export function SkeletonCard(): ReactElement {
  return (
    <Card>
      <SkeletonRow pictureSize={48} />
    </Card>
  );
}

/** The shape of separate cards, each with a picture, two lines of text and two badges. */
export function SkeletonList({ count = 3 }: { count?: number }): ReactElement {
  return (
    <SkeletonGroup style={styles.stack}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <SkeletonRow pictureSize={48} />
          <View style={styles.row}>
            <Skeleton width="35%" height={24} radius={radius.round} />
            <Skeleton width="25%" height={24} radius={radius.round} />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

/** The shape of a `ListCard`. */
export function SkeletonRows({ count = 4 }: { count?: number }): ReactElement {
  return (
    <SkeletonGroup>
      <ListCard>
        {Array.from({ length: count }, (_, index) => (
          <View key={index} style={styles.listRow}>
            <SkeletonRow pictureSize={40} />
          </View>
        ))}
      </ListCard>
    </SkeletonGroup>
  );
}

function SkeletonTextCard(): ReactElement {
  return (
    <Card>
      <Skeleton width="45%" height={18} />
      <Skeleton height={12} />
      <Skeleton height={12} />
      <Skeleton width="70%" height={12} />
    </Card>
  );
}

/** The shape of one record's screen: a summary above cards of text. */
export function SkeletonDetail(): ReactElement {
  return (
    <>
      <SkeletonList count={1} />
      <SkeletonTextCard />
      <SkeletonTextCard />
    </>
  );
}

/** The shape of a form: a question above its fields. */
export function SkeletonForm(): ReactElement {
  return (
    <SkeletonGroup style={styles.stack}>
      <View style={styles.question}>
        <Skeleton width="75%" height={26} />
        <Skeleton width="55%" />
      </View>
      <Card>
        <Skeleton width="35%" />
        <Skeleton height={52} radius={radius.round} />
        <Skeleton width="45%" />
        <Skeleton height={52} radius={radius.round} />
      </Card>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  lines: { flex: 1, gap: spacing.sm },
  listRow: { paddingVertical: spacing.md },
  stack: { gap: spacing.gap },
  question: { gap: spacing.gap, paddingVertical: spacing.lg, paddingHorizontal: spacing.xs },
});
