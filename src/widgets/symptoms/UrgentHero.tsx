import { useNavigation } from '@react-navigation/native';
import { radius, spacing } from '@senda/theme';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  createThemedStyles,
  Hero,
  Icon,
  IconButton,
  Text,
  useIsNarrowScreen,
} from '../../shared/ui';

interface UrgentHeroProps {
  title: string;
  advice?: string;
  message: string;
}

export function UrgentHero({ title, advice, message }: UrgentHeroProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <Hero variant="urgent">
      <View style={styles.topRow}>
        <View style={styles.icon}>
          <Icon icon={TriangleAlert} color="onFill" size={30} />
        </View>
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

const useStyles = createThemedStyles(({ colors }) => ({
  topRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  icon: { padding: spacing.md, borderRadius: radius.round, backgroundColor: colors.heroCard },
  texts: { gap: spacing.sm, paddingHorizontal: spacing.xs },
}));
