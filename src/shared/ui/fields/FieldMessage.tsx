import { sizes, spacing } from '@senda/theme';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIosAnnouncement } from '../announcements';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';

export interface FieldMessageProps {
  error?: string | null;
  hint?: string;
}

/** Shows a field's error, or its hint while it has none. */
export function FieldMessage({ error, hint }: FieldMessageProps): ReactElement | null {
  useIosAnnouncement(error);
  if (error) {
    return (
      <View accessible role="alert" aria-live="polite" style={styles.row}>
        <View style={styles.icon}>
          <Icon icon={CircleAlert} color="danger" size={sizes.iconSmall} />
        </View>
        <Text variant="secondaryMedium" color="danger" style={styles.error}>
          {error}
        </Text>
      </View>
    );
  }
  if (hint) {
    return (
      <Text variant="secondary" color="textMuted">
        {hint}
      </Text>
    );
  }
  return null;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  icon: { paddingTop: spacing.xxs },
  error: { flex: 1 },
});
