import { LANGUAGE_NAMES } from '@senda/domain';
import { sizes, spacing } from '@senda/theme';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useLanguagePreference } from '../../features/settings/preferences';
import { Icon, PressableSurface, Text, useToast } from '../../shared/ui';

export function LanguageToggle(): ReactElement {
  const { showErrorToast } = useToast();
  const { value: language, setValue: setLanguage } = useLanguagePreference();
  const otherLanguage = language === 'en' ? 'es' : 'en';
  return (
    <PressableSurface
      accessibilityLanguage={otherLanguage}
      onPress={() => void setLanguage(otherLanguage).catch(showErrorToast)}
      style={styles.button}
    >
      <Icon icon={Languages} color="onFill" size={18} />
      <Text variant="secondaryStrong" color="onFill">
        {LANGUAGE_NAMES[otherLanguage]}
      </Text>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'flex-end',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.minTarget,
    paddingHorizontal: spacing.xl,
  },
});
