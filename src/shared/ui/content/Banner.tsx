import { radius, spacing, type Tone } from '@senda/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIosAnnouncement } from '../announcements';
import { Button, type Action } from '../controls/Button';
import { useTheme } from '../theme';
import { getToneColorName, Icon, type IconComponent } from './Icon';
import { Text } from './Text';

interface BannerProps {
  tone?: Tone;
  icon?: IconComponent;
  title?: string;
  message?: string;
  action?: Action;
  children?: ReactNode;
}

export function Banner({
  tone = 'primary',
  icon,
  title,
  message,
  action,
  children,
}: BannerProps): ReactElement {
  const { tones } = useTheme();
  const isAlert = tone === 'danger' || tone === 'warning';
  useIosAnnouncement(isAlert ? [title, message].filter(Boolean).join('. ') : null);
  return (
    <View style={[styles.banner, { backgroundColor: tones[tone].tint }]}>
      {icon && <Icon icon={icon} color={getToneColorName(tone)} />}
      <View style={styles.content}>
        {Boolean(title || message) && (
          <View
            accessible
            role={isAlert ? 'alert' : undefined}
            aria-live="polite"
            style={styles.text}
          >
            {Boolean(title) && <Text variant="bodyStrong">{title}</Text>}
            {Boolean(message) && (
              <Text variant="secondary" style={!title && styles.onlyMessage}>
                {message}
              </Text>
            )}
          </View>
        )}
        {children}
        {action && <Button {...action} variant="surface" size="compact" style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: 10, padding: 14, borderRadius: radius.banner },
  content: { flex: 1, gap: spacing.sm },
  text: { gap: spacing.xxs },
  onlyMessage: { paddingTop: 1 },
  action: { alignSelf: 'flex-start', maxWidth: '100%' },
});
