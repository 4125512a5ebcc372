import { getNextCodeKind } from '@senda/domain';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIssueCode, type AccessCode } from '../../features/professional/accessCodes';
import { Button, ConfirmSheet } from '../../shared/ui';

interface IssueCodeButtonProps {
  patient: AccessCode['patient'];
  /** Replaces the default, which names the kind of code. */
  label?: string;
}

export function IssueCodeButton({ patient, label }: IssueCodeButtonProps): ReactElement {
  const { t } = useTranslation('professional');
  const issueCode = useIssueCode();
  const [isPromptOpen, setIsPromptOpen] = useState(false);
  const kind = getNextCodeKind(patient);

  async function confirmIssue(): Promise<void> {
    await issueCode(patient);
    setIsPromptOpen(false);
  }

  return (
    <>
      <Button
        label={label ?? t(`codes.${kind}.issue`)}
        icon={KeyRound}
        variant="tinted"
        size="compact"
        onPress={() => setIsPromptOpen(true)}
      />
      <ConfirmSheet
        isOpen={isPromptOpen}
        title={t(`codes.${kind}.issue`)}
        message={t(`codes.${kind}.issueMessage`, { name: patient.name })}
        confirmLabel={t('codes.confirmIssue')}
        onConfirm={confirmIssue}
        onClose={() => setIsPromptOpen(false)}
      />
    </>
  );
}
