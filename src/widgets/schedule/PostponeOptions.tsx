import {
  listPostponeOptions,
  MAX_POSTPONE_COUNT,
  type PostponeOption,
  type Task,
} from '@senda/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useScheduleZones } from '../../features/schedule/useScheduleZones';
import { useEnqueueOperation } from '../../features/sync/hooks';
import { useNow } from '../../shared/services';
import { Button, Text } from '../../shared/ui';
import { useAnswerFeedback } from './useAnswerFeedback';

export function PostponeOptions({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation('schedule');
  const { formatTime } = useScheduleZones().local;
  const enqueueOperation = useEnqueueOperation();
  const reportAnswer = useAnswerFeedback();
  const options = listPostponeOptions(task, useNow());
  const remainingCount = MAX_POSTPONE_COUNT - task.postponeCount;

  async function postponeReminder({ minutes, remindAt }: PostponeOption): Promise<void> {
    await enqueueOperation('dose.postpone', { taskId: task.id, minutes });
    reportAnswer(t('postpone.toast', { time: formatTime(remindAt) }));
  }

  return (
    <>
      <Text color="textMuted">
        {remainingCount > 0
          ? t('postpone.remaining', { count: remainingCount })
          : t('postpone.limitReached')}
        {remainingCount > 0 &&
          options.some(option => !option.isAllowed) &&
          ` ${t('postpone.timeLimit')}`}
      </Text>
      {options.map(option => (
        <Button
          key={option.minutes}
          label={t('postpone.option', {
            minutes: option.minutes,
            time: formatTime(option.remindAt),
          })}
          variant="tinted"
          isDisabled={!option.isAllowed}
          onPress={() => postponeReminder(option)}
        />
      ))}
    </>
  );
}
