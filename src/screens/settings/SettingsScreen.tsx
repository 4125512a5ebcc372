import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../features/navigation';
import { useSession } from '../../features/session/hooks';
import { Banner, ListCard, ListRow, Screen, SectionHeader, StackHeader } from '../../shared/ui';
import { SignOutButton } from '../../widgets/auth/SignOutButton';
import { ReminderSettingsCard } from '../../widgets/reminders/ReminderSettingsCard';
import { AppearanceCard } from '../../widgets/settings/AppearanceCard';
import { ProfileCard } from '../../widgets/settings/ProfileCard';
import { TimeZoneCard } from '../../widgets/settings/TimeZoneCard';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { account } = useSession();
  const isPatient = account?.kind === 'patient';
  return (
    <Screen header={<StackHeader title={t('title')} />}>
      {account?.kind === 'professional' && (
        <ProfileCard
          name={account.name}
          details={[`${t(`common:roles.${account.role}`)} · ${account.centreName}`]}
        >
          <Banner tone="neutral" icon={ShieldCheck} message={t('professionalNotice')} />
        </ProfileCard>
      )}
      <AppearanceCard />
      {isPatient && (
        <>
          <SectionHeader title={t('sections.reminders')} />
          <ReminderSettingsCard />
          <SectionHeader title={t('sections.timeZone')} />
          <TimeZoneCard />
        </>
      )}
      <SectionHeader title={t('sections.account')} />
      <ListCard>
        <ListRow
          icon={KeyRound}
          title={t('password.title')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <ListRow
          icon={MonitorSmartphone}
          title={t('devices.title')}
          onPress={() => navigation.navigate('Devices')}
        />
        {isPatient && (
          <ListRow
            icon={ShieldCheck}
            title={t('consent.title')}
            onPress={() => navigation.navigate('ConsentTerms')}
          />
        )}
        <ListRow
          icon={Info}
          title={t('about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </ListCard>
      <SignOutButton />
    </Screen>
  );
}
