import { radius, spacing } from '@senda/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Skeleton } from '../../shared/ui';

export function ThreadSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.list}>
      <Skeleton width="70%" height={84} radius={radius.banner} />
      <View style={styles.outgoing}>
        <Skeleton width="55%" height={60} radius={radius.banner} />
      </View>
      <Skeleton width="62%" height={60} radius={radius.banner} />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.gap, padding: spacing.gutter },
  outgoing: { alignItems: 'flex-end' },
});
