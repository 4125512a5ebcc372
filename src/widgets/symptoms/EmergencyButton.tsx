import { useNavigation } from '@react-navigation/native';
import { radius, sizes, spacing } from '@senda/theme';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createThemedStyles, Icon, PressableSurface, Text } from '../../shared/ui';

export function EmergencyButton({ isOnHero = false }: { isOnHero?: boolean }): ReactElement {
  const { t } = useTranslation('symptoms');
  const navigation = useNavigation();
  const styles = useStyles();
  const color = isOnHero ? 'dangerFill' : 'danger';
  return (
    <PressableSurface
      accessibilityLabel={t('emergency.label')}
      onPress={() => navigation.navigate('Urgent')}
      style={[styles.button, isOnHero && styles.buttonOnHero]}
    >
      <Icon icon={Phone} color={color} size={sizes.iconSmall} />
      <Text variant="secondaryStrong" color={color} maxFontSizeMultiplier={1.2}>
        {t('emergency.shortLabel')}
      </Text>
    </PressableSurface>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    height: sizes.minTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radius.round,
    backgroundColor: colors.dangerTint,
  },
  buttonOnHero: { backgroundColor: colors.onFill },
}));
