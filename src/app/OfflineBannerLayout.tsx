import { sizes, spacing } from '@senda/theme';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSession } from '../features/session/hooks';
import { useIsOffline } from '../features/sync/hooks';
import { createThemedStyles, Icon, Text, useIosAnnouncement } from '../shared/ui';

/** Shows the offline banner above every screen. The banner then takes over the top inset. */
export function OfflineBannerLayout({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { stage } = useSession();
  const isBannerVisible = useIsOffline() && (stage === 'patient' || stage === 'professional');
  const message = t(stage === 'patient' ? 'offline.patient' : 'offline.professional');
  useIosAnnouncement(isBannerVisible ? message : null);
  const contentInsets = useMemo(
    () => (isBannerVisible ? { ...insets, top: 0 } : insets),
    [isBannerVisible, insets],
  );
  return (
    <>
      {isBannerVisible && (
        <View
          accessible
          role="alert"
          aria-live="polite"
          style={[styles.banner, { paddingTop: insets.top + spacing.xxs }]}
        >
          <Icon icon={CloudOff} color="warning" size={sizes.iconSmall} />
          <Text
            variant="secondaryStrong"
            color="warning"
            maxFontSizeMultiplier={1.4}
            style={styles.text}
          >
            {message}
          </Text>
        </View>
      )}
      <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.warningTint,
  },
  text: { flexShrink: 1 },
}));
