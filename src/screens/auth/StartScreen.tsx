import { radius, spacing } from '@senda/theme';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { ScreenProps } from '../../features/navigation';
import { useSession } from '../../features/session/hooks';
import { useOptionalCentre } from '../../features/sync/hooks';
import { Banner, Button, createThemedStyles, Text, useBottomInset } from '../../shared/ui';
import { StartHero } from '../../widgets/auth/StartHero';
import { CallTeamButton } from '../../widgets/symptoms/CallTeamButton';

export function StartScreen({ navigation }: ScreenProps<'Start'>): ReactElement {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const { signOutReason, hasUnsentEntries } = useSession();
  // Only a patient's forced sign-out retains the centre.
  const hasCentre = useOptionalCentre() !== null;
  const isSessionExpired = signOutReason === 'expired';
  const patientMessageKey = hasUnsentEntries ? 'unsentMessage' : 'patientMessage';
  return (
    <ScrollView bounces={false} contentContainerStyle={styles.content}>
      <StartHero />
      <View style={[styles.panel, { paddingBottom: bottomInset + spacing.lg }]}>
        {signOutReason ? (
          <Banner
            tone={isSessionExpired ? 'warning' : 'primary'}
            icon={Info}
            title={t(`start.${signOutReason}.title`)}
            message={t(
              hasCentre ? `start.expired.${patientMessageKey}` : `start.${signOutReason}.message`,
            )}
          >
            {hasCentre && <CallTeamButton variant="surface" />}
          </Banner>
        ) : (
          <View style={styles.text}>
            <Text variant="title" align="center" isHeading>
              {t('start.title')}
            </Text>
            <Text color="textMuted" align="center">
              {t('start.message')}
            </Text>
          </View>
        )}
        <Button
          label={t('start.activate')}
          variant={isSessionExpired ? 'secondary' : 'primary'}
          onPress={() => navigation.navigate('Activation')}
        />
        <Button
          label={t('signIn.action')}
          variant={isSessionExpired ? 'primary' : 'secondary'}
          onPress={() => navigation.navigate('SignIn')}
        />
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { flexGrow: 1 },
  panel: {
    gap: spacing.gap,
    marginTop: -radius.card,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.surface,
  },
  text: { gap: spacing.md, paddingBottom: spacing.md },
}));
