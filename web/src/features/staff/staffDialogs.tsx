import type { Schemas } from '@senda/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api, useApiMutation } from '../../shared/api';
import { getLanguage } from '../../shared/format';
import { ConfirmDialog } from '../../shared/ui';
import { IssuedCodeModal } from '../accessCodes/IssuedCodeModal';

export interface StaffDialogProps {
  member: Schemas['StaffMember'];
  onClose: () => void;
}

export function StaffCodeDialog({ member, onClose }: StaffDialogProps): ReactNode {
  const { t } = useTranslation(['staff', 'accessCodes']);
  const { id: professionalId, name } = member;
  const kind = member.status === 'invited' ? 'invitation' : 'recovery';
  const issuing = useApiMutation({
    mutationFn: () =>
      api.post('/staff/{professionalId}/codes', { params: { professionalId }, body: { kind } }),
  });

  if (issuing.data) {
    const purpose = kind === 'recovery' ? 'staffRecovery' : kind;
    return (
      <IssuedCodeModal
        issuedCode={{ ...issuing.data, purpose, name, language: getLanguage() }}
        onClose={onClose}
      />
    );
  }
  return (
    <ConfirmDialog
      opened
      title={t(`codes.${kind}.title`, { name })}
      confirmLabel={t('accessCodes:issue.confirm')}
      isPending={issuing.isPending}
      onConfirm={() => issuing.mutate()}
      onClose={onClose}
    >
      {t(`codes.${kind}.message`)}
    </ConfirmDialog>
  );
}

export function ReactivationDialog({ member, onClose }: StaffDialogProps): ReactNode {
  const { t } = useTranslation('staff');
  const reactivation = useApiMutation({
    mutationFn: () =>
      api.delete('/staff/{professionalId}/deactivation', { params: { professionalId: member.id } }),
    successMessage: t('reactivation.success'),
    onSuccess: onClose,
  });

  return (
    <ConfirmDialog
      opened
      title={t('reactivation.title', { name: member.name })}
      confirmLabel={t('reactivation.action')}
      isPending={reactivation.isPending}
      onConfirm={() => reactivation.mutate()}
      onClose={onClose}
    >
      {t('reactivation.message')}
    </ConfirmDialog>
  );
}
