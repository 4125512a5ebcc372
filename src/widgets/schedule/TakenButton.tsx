import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../shared/ui';

interface TakenButtonProps {
  /** The intake can still be recorded, but the button no longer invites it. */
  hasWarning: boolean;
  isDisabled: boolean;
  onPress: () => Promise<void>;
}

export function TakenButton({ hasWarning, ...buttonProps }: TakenButtonProps): ReactElement {
  const { t } = useTranslation('schedule');
  return hasWarning ? (
    <Button label={t('dose.alreadyTaken')} variant="tinted" {...buttonProps} />
  ) : (
    <Button label={t('dose.taken')} icon={Check} {...buttonProps} />
  );
}
