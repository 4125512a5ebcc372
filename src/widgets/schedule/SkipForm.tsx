import { useNavigation } from '@react-navigation/native';
import { MAX_TASK_NOTES_LENGTH, skipReasonSchema, type SkipReason, type Task } from '@senda/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEnqueueOperation } from '../../features/sync/hooks';
import {
  Button,
  Chip,
  ChipGroup,
  DiscardSheet,
  FieldMessage,
  TextField,
  useDiscardGuard,
} from '../../shared/ui';
import { useAnswerFeedback } from './useAnswerFeedback';

export function SkipForm({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  const enqueueOperation = useEnqueueOperation();
  const reportAnswer = useAnswerFeedback();
  const [reason, setReason] = useState<SkipReason | null>(null);
  const [note, setNote] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const guard = useDiscardGuard(note.trim() !== '');

  async function saveSkip(): Promise<void> {
    setIsSubmitted(true);
    if (reason) {
      await enqueueOperation('dose.skip', { taskId: task.id, reason, note: note.trim() });
      guard.allowLeaving();
      reportAnswer(t('skip.toast'), { taskId: task.id, takenAt: null });
    }
  }

  async function saveSkipAndReportSymptom(): Promise<void> {
    await saveSkip();
    navigation.navigate('SymptomWizard');
  }

  return (
    <>
      <ChipGroup label={t('skip.title')}>
        {skipReasonSchema.options.map(option => (
          <Chip
            key={option}
            label={t(`skip.reasons.${option}`)}
            isSelected={option === reason}
            onPress={() => setReason(option)}
          />
        ))}
      </ChipGroup>
      {isSubmitted && !reason && <FieldMessage error={t('skip.reasonRequired')} />}
      <TextField
        label={t('skip.note')}
        value={note}
        maxLength={MAX_TASK_NOTES_LENGTH}
        returnKeyType="done"
        onChangeText={setNote}
      />
      <Button label={t('skip.save')} onPress={saveSkip} />
      {(reason === 'side_effects' || reason === 'felt_unwell') && (
        <Button
          label={t('skip.saveAndReport')}
          variant="tinted"
          onPress={saveSkipAndReportSymptom}
        />
      )}
      <DiscardSheet guard={guard} />
    </>
  );
}
