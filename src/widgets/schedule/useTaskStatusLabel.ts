import {
  getLocalDate,
  getReminderTime,
  getTaskStatus,
  isVisitTask,
  type Task,
} from '@senda/domain';
import type { ColorName } from '@senda/theme';
import { useTranslation } from 'react-i18next';
import { useScheduleZones } from '../../features/schedule/useScheduleZones';
import { useNow } from '../../shared/services';

export interface TaskStatusLabel {
  text: string;
  color: ColorName;
}

export function useTaskStatusLabel(task: Task, hasStopRule = false): TaskStatusLabel {
  const { t } = useTranslation('schedule');
  const now = useNow();
  const { local } = useScheduleZones();
  const remindAt = getReminderTime(task);

  function formatDoneStatus(): string {
    if (task.kind !== 'dose') {
      return t(isVisitTask(task) ? 'status.attended' : 'status.done');
    }
    const takenAt = task.doneAt ?? task.dueAt;
    const isOnDueDate =
      getLocalDate(takenAt, local.timeZone) === getLocalDate(task.dueAt, local.timeZone);
    return isOnDueDate
      ? t('status.takenAt', { time: local.formatTime(takenAt) })
      : t('status.takenOn', { dateTime: local.formatDateTime(takenAt) });
  }

  switch (getTaskStatus(task, now)) {
    case 'done':
      return { text: formatDoneStatus(), color: 'success' };
    case 'skipped':
      return { text: t('status.skipped'), color: 'textMuted' };
    case 'missed':
      return task.kind === 'dose'
        ? { text: t('status.missed'), color: 'danger' }
        : { text: t('status.notDone'), color: 'textMuted' };
    case 'withheld':
      return { text: t('status.withheld'), color: 'accent' };
    case 'cancelled':
      if (task.cancelReason !== 'held') {
        return { text: t('status.cancelled'), color: 'textMuted' };
      }
      // "Do not take" on an earlier day would read as a hold that has not ended.
      return getLocalDate(task.dueAt, local.timeZone) < local.today
        ? { text: t('status.wasHeld'), color: 'textMuted' }
        : { text: t('status.held'), color: 'warning' };
    case 'pending':
    case 'postponed':
      if (hasStopRule) {
        return { text: t('hero.callFirst'), color: 'danger' };
      }
      if (Date.parse(remindAt) > now.getTime()) {
        return task.remindAt
          ? { text: t('status.postponed', { time: local.formatTime(remindAt) }), color: 'accent' }
          : { text: t('status.upcoming'), color: 'primary' };
      }
      return {
        text: t(isVisitTask(task) ? 'status.didYouAttend' : 'status.dueNow'),
        color: 'warning',
      };
  }
}
