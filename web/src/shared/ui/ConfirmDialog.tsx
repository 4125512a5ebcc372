import { Button, Group, Modal, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface ConfirmDialogProps {
  opened: boolean;
  title: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isPending?: boolean;
  onConfirm: () => void;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmDialog({
  opened,
  title,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isPending = false,
  onConfirm,
  onClose,
  children,
}: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Modal opened={opened} onClose={onClose} title={title} withCloseButton={false} zIndex={250}>
      <Text component="div">{children}</Text>
      <Group justify="flex-end" gap="sm" mt="xl">
        <Button variant="default" disabled={isPending} onClick={onClose} data-autofocus>
          {cancelLabel ?? t('actions.cancel')}
        </Button>
        <Button
          color={isDestructive ? 'danger' : undefined}
          loading={isPending}
          onClick={onConfirm}
        >
          {confirmLabel}
        </Button>
      </Group>
    </Modal>
  );
}
