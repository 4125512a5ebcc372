import { MAX_SYMPTOM_NOTE_LENGTH, symptomNoteSchema, type SymptomProtocol } from '@senda/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AttachmentDraft } from '../../features/attachments/useAttachmentDraft';
import { useFormatter } from '../../shared/localisation';
import { Button, Card, Screen, StackHeader, StepProgress, TextField } from '../../shared/ui';
import { AttachmentField } from '../attachments/AttachmentField';
import { StepHeading } from './StepHeading';

interface DetailsPageProps {
  protocol: SymptomProtocol;
  note: string;
  attachments: AttachmentDraft;
  onNoteChange: (note: string) => void;
  onSubmit: () => Promise<void>;
}

export function DetailsPage({
  protocol,
  note,
  attachments,
  onNoteChange,
  onSubmit,
}: DetailsPageProps): ReactElement {
  const { t } = useTranslation('symptoms');
  const { localizeText } = useFormatter();
  const [hasAttemptedSubmit, setHasAttemptedSubmit] = useState(false);
  const variant = protocol.isNoteRequired ? 'required' : 'optional';
  const isNoteValid = symptomNoteSchema
    .min(protocol.isNoteRequired ? 1 : 0)
    .safeParse(note).success;

  async function handleSubmit(): Promise<void> {
    setHasAttemptedSubmit(true);
    if (isNoteValid) {
      await onSubmit();
    }
  }

  return (
    <Screen
      header={<StackHeader title={localizeText(protocol.title)} />}
      footer={
        <Button
          label={t('wizard.submit')}
          isLoading={attachments.isPreparing}
          onPress={handleSubmit}
        />
      }
    >
      <StepProgress progress={1} label={t('wizard.lastStep')} />
      <StepHeading
        title={t(`wizard.details.${variant}.title`)}
        hint={t(`wizard.details.${variant}.hint`)}
      />
      <Card>
        <TextField
          label={t(`wizard.details.${variant}.label`)}
          value={note}
          onChangeText={onNoteChange}
          error={
            hasAttemptedSubmit && !isNoteValid ? t(`wizard.details.${variant}.error`) : undefined
          }
          maxLength={MAX_SYMPTOM_NOTE_LENGTH}
          multiline
        />
        <AttachmentField draft={attachments} />
      </Card>
    </Screen>
  );
}
