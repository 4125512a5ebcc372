import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet } from '../../shared/ui';

interface RetractButtonProps {
  hasAlert: boolean;
  onRetract: () => Promise<unknown>;
}

export function RetractButton({ hasAlert, onRetract }: RetractButtonProps): ReactElement {
  const { t } = useTranslation('measurements');
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label={t('retraction.action')}
        variant="plain"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('retraction.title')}
        message={t(hasAlert ? 'retraction.messageWithAlert' : 'retraction.message')}
        confirmLabel={t('retraction.confirm')}
        isDestructive
        onConfirm={onRetract}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
