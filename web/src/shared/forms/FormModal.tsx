import { Button, Group, Modal, Stack, type ModalProps } from '@mantine/core';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscardChangesDialog } from './DiscardChangesDialog';
import classes from './FormModal.module.css';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';

interface FormModalProps {
  /** Omit it and mount the modal only while it is open, so that its form starts clean each time. */
  opened?: boolean;
  title: string;
  submitLabel: string;
  size?: ModalProps['size'];
  /** Closing the modal or leaving the page asks before it discards input. */
  isDirty?: boolean;
  isPending?: boolean;
  isDestructive?: boolean;
  isSubmitDisabled?: boolean;
  onSubmit: ComponentProps<'form'>['onSubmit'];
  onClose: () => void;
  children: ReactNode;
}

export function FormModal({
  opened = true,
  title,
  submitLabel,
  size,
  isDirty = false,
  isPending = false,
  isDestructive = false,
  isSubmitDisabled = false,
  onSubmit,
  onClose,
  children,
}: FormModalProps): ReactNode {
  const { t } = useTranslation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestClose(): void {
    if (isPending) {
      return;
    }
    if (isDirty) {
      setIsConfirmingDiscard(true);
    } else {
      onClose();
    }
  }

  return (
    <>
      <Modal
        opened={opened}
        onClose={requestClose}
        title={title}
        size={size}
        classNames={{ content: classes.content }}
        closeOnEscape={!isConfirmingDiscard}
        trapFocus={!isConfirmingDiscard}
      >
        <form
          noValidate
          onSubmit={event => {
            event.preventDefault();
            // React bubbles events through the portal to any form that renders this modal.
            event.stopPropagation();
            onSubmit?.(event);
          }}
        >
          <Stack gap="md">{children}</Stack>
          <Group justify="flex-end" gap="sm" className={classes.actions}>
            <Button variant="default" disabled={isPending} onClick={requestClose}>
              {t('actions.cancel')}
            </Button>
            <Button
              type="submit"
              color={isDestructive ? 'danger' : undefined}
              loading={isPending}
              disabled={isSubmitDisabled}
            >
              {submitLabel}
            </Button>
          </Group>
        </form>
      </Modal>
      <DiscardChangesDialog
        opened={isConfirmingDiscard}
        onDiscard={() => {
          setIsConfirmingDiscard(false);
          onClose();
        }}
        onClose={() => setIsConfirmingDiscard(false)}
      />
      <UnsavedChangesGuard isDirty={opened && isDirty && !isPending} />
    </>
  );
}
