import type { Schemas } from '@senda/api-client';
import { getNextCodeKind } from '@senda/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api, useApiMutation } from '../../shared/api';
import { ConfirmDialog } from '../../shared/ui';
import { IssuedCodeModal } from './IssuedCodeModal';

type CodeOwner = Schemas['AccessCode']['patient'];

export type CodeAction =
  { type: 'issue'; patient: CodeOwner } | { type: 'revoke'; patient: CodeOwner; codeId: string };

interface DialogProps {
  patient: CodeOwner;
  onClose: () => void;
}

export function CodeActionDialog({
  action,
  onClose,
}: {
  action: CodeAction;
  onClose: () => void;
}): ReactNode {
  return action.type === 'issue' ? (
    <IssueCodeDialog patient={action.patient} onClose={onClose} />
  ) : (
    <RevokeCodeDialog patient={action.patient} codeId={action.codeId} onClose={onClose} />
  );
}

function IssueCodeDialog({ patient, onClose }: DialogProps): ReactNode {
  const { t } = useTranslation('accessCodes');
  const { id: patientId, name, language } = patient;
  const kind = getNextCodeKind(patient);
  const issuing = useApiMutation({
    mutationFn: () =>
      api.post('/patients/{patientId}/codes', { params: { patientId }, body: { kind } }),
  });

  if (issuing.data) {
    return (
      <IssuedCodeModal
        issuedCode={{ ...issuing.data, purpose: kind, name, language }}
        onClose={onClose}
      />
    );
  }
  return (
    <ConfirmDialog
      opened
      title={t(`issue.titles.${kind}`, { name })}
      confirmLabel={t('issue.confirm')}
      isPending={issuing.isPending}
      onConfirm={() => issuing.mutate()}
      onClose={onClose}
    >
      {t(`issue.messages.${kind}`)}
    </ConfirmDialog>
  );
}

function RevokeCodeDialog({
  patient,
  codeId,
  onClose,
}: DialogProps & { codeId: string }): ReactNode {
  const { t } = useTranslation('accessCodes');
  const revocation = useApiMutation({
    mutationFn: () =>
      api.delete('/patients/{patientId}/codes/{codeId}', {
        params: { patientId: patient.id, codeId },
      }),
    successMessage: t('revoke.success'),
    onSuccess: onClose,
  });

  return (
    <ConfirmDialog
      opened
      title={t('revoke.title', { name: patient.name })}
      confirmLabel={t('revoke.action')}
      isDestructive
      isPending={revocation.isPending}
      onConfirm={() => revocation.mutate()}
      onClose={onClose}
    >
      {t('revoke.message')}
    </ConfirmDialog>
  );
}
