import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api, useApiMutation } from '../../shared/api';
import { useProfessional } from '../../shared/session';
import { ConfirmDialog } from '../../shared/ui';
import type { CoverDialogProps } from './CoverModal';

export function EndCoverDialog({ member, onClose }: CoverDialogProps): ReactNode {
  const { t } = useTranslation('staff');
  const { id: professionalId, name, cover } = member;
  const isOwnCover = professionalId === useProfessional().professionalId;
  const ending = useApiMutation({
    mutationFn: () =>
      isOwnCover
        ? api.delete('/colleagues/cover')
        : api.delete('/staff/{professionalId}/cover', { params: { professionalId } }),
    successMessage: t('cover.end.success'),
    onSuccess: onClose,
  });

  return (
    cover && (
      <ConfirmDialog
        opened
        title={t('cover.end.title')}
        confirmLabel={t('cover.end.action')}
        isPending={ending.isPending}
        onConfirm={() => ending.mutate()}
        onClose={onClose}
      >
        {t(isOwnCover ? 'cover.end.ownMessage' : 'cover.end.message', {
          name,
          successorName: cover.successor.name,
        })}
      </ConfirmDialog>
    )
  );
}
