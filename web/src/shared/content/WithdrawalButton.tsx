import { Button } from '@mantine/core';
import type { ContentKind } from '@senda/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../api';
import { ConfirmDialog } from '../ui';
import { restoreEntry, withdrawEntry } from './contentApi';

interface WithdrawalButtonProps {
  kind: ContentKind;
  contentKey: string;
  isWithdrawn: boolean;
}

/** Withdraws a published item after a confirmation, or restores a withdrawn one. */
export function WithdrawalButton({
  kind,
  contentKey,
  isWithdrawn,
}: WithdrawalButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const withdrawal = useApiMutation({
    mutationFn: () => withdrawEntry(kind, contentKey),
    successMessage: t('content.withdrawSuccess'),
  });
  const restoration = useApiMutation({
    mutationFn: () => restoreEntry(kind, contentKey),
    successMessage: t('content.publishSuccess'),
  });
  const closeDialog = (): void => setIsConfirming(false);

  return (
    <>
      {isWithdrawn ? (
        <Button
          variant="light"
          loading={restoration.isPending}
          onClick={() => restoration.mutate()}
        >
          {t('content.restore')}
        </Button>
      ) : (
        <Button variant="subtle" color="danger" onClick={() => setIsConfirming(true)}>
          {t('content.withdraw')}
        </Button>
      )}
      <ConfirmDialog
        opened={isConfirming}
        title={t('content.withdrawTitle')}
        confirmLabel={t('content.withdraw')}
        isDestructive
        isPending={withdrawal.isPending}
        onConfirm={() => withdrawal.mutate(undefined, { onSettled: closeDialog })}
        onClose={closeDialog}
      >
        {t('content.withdrawMessage', { context: kind })} {t('content.withdrawHint')}
      </ConfirmDialog>
    </>
  );
}
