import { useNavigation } from '@react-navigation/native';
import { formatDose, getLocalDate, isTaskExcused, isVisitTask, type Task } from '@senda/domain';
import { spacing } from '@senda/theme';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDoseStopRules } from '../../features/schedule/doseStopRules';
import { useScheduleZones } from '../../features/schedule/useScheduleZones';
import { useTaskSubject } from '../../features/schedule/useTaskSubject';
import {
  createThemedStyles,
  Icon,
  PressableSurface,
  Text,
  useIsNarrowScreen,
} from '../../shared/ui';
import { TaskIcon } from './TaskIcon';
import { useTaskStatusLabel } from './useTaskStatusLabel';

export function TaskRow({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  const styles = useStyles();
  const { isTravelling, local, home, homeCity } = useScheduleZones();
  const subject = useTaskSubject(task);
  const isNarrowScreen = useIsNarrowScreen();
  const hasStopRule = useDoseStopRules().some(rule => rule.drugId === subject.product?.drugId);
  const status = useTaskStatusLabel(task, hasStopRule);
  const time = local.formatTime(task.dueAt);
  const dateOnPhone = getLocalDate(task.dueAt, local.timeZone);
  const otherWeekday =
    dateOnPhone !== task.localDate && local.formatDate(dateOnPhone, 'weekdayShort');
  const homeTime =
    isTravelling && t('timeZone.homeTime', { time: home.formatTime(task.dueAt), city: homeCity });
  const details = task.dose
    ? formatDose(task.dose, local.language)
    : task.location || task.notes || t(`kinds.${task.kind}`);

  function openTask(): void {
    if (task.kind === 'dose') {
      navigation.navigate('DoseConfirm', { taskId: task.id });
    } else if (isVisitTask(task)) {
      navigation.navigate('Appointment', { taskId: task.id });
    } else if (subject.measurementType) {
      navigation.navigate(task.status === 'done' ? 'MeasurementHistory' : 'MeasurementEntry', {
        type: subject.measurementType,
      });
    } else if (task.refId && task.status !== 'done') {
      navigation.navigate('Questionnaire', { questionnaireKey: task.refId });
    } else {
      navigation.navigate('Questionnaires');
    }
  }

  return (
    <PressableSurface
      accessibilityLabel={[time, subject.title, details, homeTime, status.text]
        .filter(Boolean)
        .join(', ')}
      onPress={openTask}
      style={[styles.row, isNarrowScreen && styles.narrowRow]}
    >
      <View style={local.uses24HourClock ? styles.timeColumn : styles.wideTimeColumn}>
        {otherWeekday && (
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.2}>
            {otherWeekday}
          </Text>
        )}
        <Text
          variant="bodyMedium"
          color="textMuted"
          maxFontSizeMultiplier={1.2}
          style={styles.time}
        >
          {time}
        </Text>
      </View>
      <View style={styles.text}>
        <View style={styles.status}>
          {task.status === 'done' && <Icon icon={Check} color="success" size={14} />}
          <Text variant="captionStrong" color={status.color} style={styles.statusText}>
            {status.text}
          </Text>
        </View>
        <Text variant="bodyStrong" style={isTaskExcused(task) && styles.excusedTitle}>
          {subject.title}
        </Text>
        <Text variant="secondary" color="textMuted" numberOfLines={task.dose ? undefined : 2}>
          {details}
        </Text>
        {homeTime && (
          <Text variant="caption" color="textMuted">
            {homeTime}
          </Text>
        )}
      </View>
      <TaskIcon kind={task.kind} subject={subject} size={isNarrowScreen ? 36 : 44} />
    </PressableSurface>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
  narrowRow: { gap: spacing.xs },
  timeColumn: { minWidth: 50 },
  wideTimeColumn: { minWidth: 78 },
  time: { fontVariant: ['tabular-nums'] },
  text: { flex: 1, paddingLeft: spacing.md, borderLeftWidth: 1, borderLeftColor: colors.border },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  statusText: { flexShrink: 1 },
  excusedTitle: { color: colors.textMuted, textDecorationLine: 'line-through' },
}));
