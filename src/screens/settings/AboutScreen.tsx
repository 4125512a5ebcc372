import { spacing } from '@senda/theme';
import Building2 from 'lucide-react-native/icons/building-2';
import Lock from 'lucide-react-native/icons/lock';
import Phone from 'lucide-react-native/icons/phone';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import appConfig from '../../../app.json';
import { useOptionalCentre } from '../../features/sync/hooks';
import { capitalizeText, useFormatter } from '../../shared/localisation';
import { ListCard, ListRow, Logo, Screen, StackHeader, Text, usePhoneCall } from '../../shared/ui';

export function AboutScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const { formatTeamHours } = useFormatter();
  const callNumber = usePhoneCall();
  const centre = useOptionalCentre();
  return (
    <Screen header={<StackHeader title={t('about.title')} />}>
      <View style={styles.brand}>
        <Logo size={48} color="accent" hasWordmark />
        <Text variant="secondary" color="textMuted">
          {t('about.version', { version: appConfig.expo.version })}
        </Text>
      </View>
      {centre && (
        <ListCard>
          <ListRow
            icon={Building2}
            title={centre.name}
            subtitle={capitalizeText(formatTeamHours(centre.teamHours))}
          />
          <ListRow
            icon={Phone}
            tone="danger"
            title={t('about.urgentLine')}
            subtitle={centre.urgentPhone}
            onPress={() => callNumber(centre.urgentPhone)}
          />
        </ListCard>
      )}
      <ListCard>
        <ListRow
          icon={Stethoscope}
          tone="accent"
          title={t('about.guidanceTitle')}
          subtitle={t('about.guidanceMessage')}
        />
        <ListRow
          icon={Lock}
          tone="success"
          title={t('about.privacyTitle')}
          subtitle={t('about.privacyMessage')}
        />
      </ListCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xl },
});
