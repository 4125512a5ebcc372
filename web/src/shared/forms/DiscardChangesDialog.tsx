import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../ui';

interface DiscardChangesDialogProps {
  opened: boolean;
  onDiscard: () => void;
  onClose: () => void;
}

export function DiscardChangesDialog({
  opened,
  onDiscard,
  onClose,
}: DiscardChangesDialogProps): ReactNode {
  const { t } = useTranslation();

  return (
    <ConfirmDialog
      opened={opened}
      title={t('unsaved.title')}
      confirmLabel={t('unsaved.discard')}
      cancelLabel={t('unsaved.keepEditing')}
      isDestructive
      onConfirm={onDiscard}
      onClose={onClose}
    >
      {t('unsaved.message')}
    </ConfirmDialog>
  );
}
