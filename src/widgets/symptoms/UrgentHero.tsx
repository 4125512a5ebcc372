import { useNavigation } from '@react-navigation/native';
import { spacing } from '@senda/theme';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Hero, Icon, IconButton, Text, useIsNarrowScreen } from '../../shared/ui';

interface UrgentHeroProps {
  title: string;
  advice?: string;
  message: string;
}

export function UrgentHero({ title, advice, message }: UrgentHeroProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <Hero variant="urgent">
      <View style={styles.topRow}>
        <Icon icon={TriangleAlert} color="onFill" size={44} />
        <IconButton
          icon={X}
          label={t('actions.close')}
          variant="onHero"
          onPress={() => navigation.goBack()}
        />
      </View>
      <View style={styles.texts}>
        <Text variant={isNarrowScreen ? 'title' : 'largeTitle'} color="onFill" isHeading>
          {title}
        </Text>
        {Boolean(advice) && (
          <Text variant="bodyStrong" color="onFill">
            {advice}
          </Text>
        )}
        <Text variant={advice ? 'secondary' : 'body'} color="onFill">
          {message}
        </Text>
      </View>
    </Hero>
  );
}

const styles = StyleSheet.create({
  topRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  texts: { gap: spacing.sm },
});
