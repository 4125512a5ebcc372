import { formatCode } from '@senda/domain';
import { spacing } from '@senda/theme';
import EyeOff from 'lucide-react-native/icons/eye-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ScreenProps } from '../../features/navigation';
import { useFormatter } from '../../shared/localisation';
import { Banner, Button, Card, Illustration, Screen, StackHeader, Text } from '../../shared/ui';

export function IssuedCodeScreen({ navigation, route }: ScreenProps<'IssuedCode'>): ReactElement {
  const { code, expiresAt, kind, patientName } = route.params;
  const { t } = useTranslation(['professional', 'common']);
  const { formatDateTime } = useFormatter();
  return (
    <Screen
      header={<StackHeader title={t(`codes.${kind}.name`)} />}
      footer={<Button label={t('common:actions.done')} onPress={() => navigation.goBack()} />}
    >
      <Card style={styles.card}>
        <Illustration icon={KeyRound} />
        <Text variant="heading" align="center">
          {patientName}
        </Text>
        <Text
          variant="largeTitle"
          color="primary"
          align="center"
          selectable
          accessibilityLabel={[...code].join(' ')}
          style={styles.code}
        >
          {formatCode(code)}
        </Text>
        <Text variant="secondary" color="textMuted" align="center">
          {t('codes.expiry', { time: formatDateTime(expiresAt) })}
        </Text>
      </Card>
      <Banner tone="warning" icon={EyeOff} message={t('codes.shownOnce')} />
      <Banner icon={Smartphone} message={t(`codes.${kind}.instructions`)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xl },
  code: { letterSpacing: 3 },
});
