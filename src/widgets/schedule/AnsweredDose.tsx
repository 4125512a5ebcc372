import type { Task } from '@senda/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEnqueueOperation } from '../../features/sync/hooks';
import { Banner, Button } from '../../shared/ui';
import { useAnswerFeedback } from './useAnswerFeedback';
import { useInstantPhrase } from './useInstantPhrase';

export function AnsweredDose({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation('schedule');
  const formatInstant = useInstantPhrase();
  const enqueueOperation = useEnqueueOperation();
  const reportAnswer = useAnswerFeedback();

  async function undoAnswer(): Promise<void> {
    await enqueueOperation('dose.undo', { taskId: task.id, takenAt: task.doneAt });
    reportAnswer(t('dose.undoneToast'));
  }

  return (
    <>
      {task.doneAt ? (
        <Banner
          tone="success"
          icon={CircleCheck}
          title={t('dose.takenTitle', { when: formatInstant(task.doneAt) })}
          message={task.isTimeUncertain ? t('dose.timeUncertain') : undefined}
        />
      ) : (
        <Banner
          tone="neutral"
          icon={CircleX}
          title={t('dose.skippedTitle')}
          message={`${t(`skip.reasons.${task.skipReason ?? 'other'}`)}\n${task.notes}`.trim()}
        />
      )}
      <Button
        label={t(task.doneAt ? 'dose.undoTaken' : 'dose.undoSkipped')}
        icon={Undo2}
        variant="secondary"
        onPress={undoAnswer}
      />
    </>
  );
}
