import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Button, IconButton } from '../../shared/ui';

/** The width that the title, the labelled button and the emergency button need on one line. */
const MIN_WIDTH_FOR_LABEL = 390;

export function AddDrugButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation('medications');
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= MIN_WIDTH_FOR_LABEL ? (
    <Button
      label={t('list.add')}
      accessibilityLabel={t('form.title')}
      icon={Plus}
      variant="tinted"
      size="compact"
      onPress={onPress}
    />
  ) : (
    <IconButton label={t('form.title')} icon={Plus} onPress={onPress} />
  );
}
