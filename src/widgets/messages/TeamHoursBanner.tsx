import { radius, spacing } from '@senda/theme';
import Clock from 'lucide-react-native/icons/clock';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOutsideTeamHours } from '../../features/symptoms/hooks';
import { useCentre, usePatient } from '../../features/sync/hooks';
import { useFormatter } from '../../shared/localisation';
import { createThemedStyles, Icon, PressableSurface, Text, usePhoneCall } from '../../shared/ui';

/** The banner shares the screen with the keyboard, so its text grows less than the messages'. */
const MAX_FONT_SCALE = 1.3;

/** Says when messages are read. Pressing it calls the 24-hour line. */
export function TeamHoursBanner(): ReactElement {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  const { formatTeamHours } = useFormatter();
  const { teamHours, urgentPhone } = useCentre();
  const isClosed = useIsOutsideTeamHours();
  // A discharged patient may have no care team left.
  const isDischarged = usePatient().status === 'discharged';
  const isWarning = isClosed || isDischarged;
  const hoursText = t(isClosed ? 'teamHours.closed' : 'teamHours.open', {
    hours: formatTeamHours(teamHours),
  });
  const callNumber = usePhoneCall();
  return (
    <PressableSurface
      onPress={() => callNumber(urgentPhone)}
      style={[styles.banner, isWarning && styles.warning]}
    >
      <Icon icon={isClosed ? Moon : Clock} color={isWarning ? 'warning' : 'textMuted'} />
      <View style={styles.text}>
        <Text variant="secondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {isDischarged ? t('teamHours.discharged') : hoursText}
        </Text>
        <Text variant="secondaryStrong" color="danger" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t('teamHours.callNow')}
        </Text>
      </View>
    </PressableSurface>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radius.banner,
    backgroundColor: colors.surfaceMuted,
  },
  warning: { backgroundColor: colors.warningTint },
  text: { flex: 1, gap: spacing.xxs },
}));
