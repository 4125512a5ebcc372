import { useNavigation } from '@react-navigation/native';
import { radius, spacing } from '@senda/theme';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, Hero, Icon, IconButton, Text } from '../../shared/ui';

interface UrgentHeroProps {
  title: string;
  message: string;
}

export function UrgentHero({ title, message }: UrgentHeroProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <Hero variant="urgent">
      <View style={styles.topRow}>
        <View style={styles.mark}>
          <Icon icon={TriangleAlert} color="onFill" size={28} />
        </View>
        <IconButton
          icon={X}
          label={t('actions.close')}
          variant="onHero"
          onPress={() => navigation.goBack()}
        />
      </View>
      <View style={styles.texts}>
        <Text variant="largeTitle" color="onFill" isHeading>
          {title}
        </Text>
        <Text color="onFill">{message}</Text>
      </View>
    </Hero>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  topRow: { flexDirection: 'row', justifyContent: 'space-between' },
  mark: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.heroControl,
  },
  texts: { gap: spacing.sm },
}));
