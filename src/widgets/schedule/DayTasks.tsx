import { addDays, countDayProgress, countDaysBetween, isVisitTask, type Task } from '@senda/domain';
import { spacing } from '@senda/theme';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMedications } from '../../features/schedule/hooks';
import { capitalizeText, useFormatter } from '../../shared/localisation';
import {
  Button,
  CardGroup,
  EmptyState,
  IconButton,
  QueryState,
  Text,
  type QueryResult,
} from '../../shared/ui';
import { TaskRow } from './TaskRow';
import { TaskRowsSkeleton } from './TaskRowsSkeleton';

interface DayTasksProps {
  localDate: string;
  /** Covers at least `localDate`. */
  tasksQuery: QueryResult<Task[]>;
  onSelectDate: (localDate: string) => void;
  onAddAppointment: () => void;
}

/** A held dose or a visit that the team cancelled stays listed, or the patient might follow habit. */
function isTaskListed(task: Task): boolean {
  const isCancelledByTeam =
    isVisitTask(task) && task.origin === 'prescribed' && task.cancelReason === 'removed';
  return task.status !== 'cancelled' || task.cancelReason === 'held' || isCancelledByTeam;
}

/** During a treatment it has no picture, which would push the rest-day note off the screen. */
function EmptyDay({
  isToday,
  onAddAppointment,
}: Pick<DayTasksProps, 'onAddAppointment'> & { isToday: boolean }): ReactElement {
  const { t } = useTranslation('schedule');
  const hasNoMedications = useMedications().data?.length === 0;
  const title = t(isToday ? 'day.emptyToday' : 'day.empty');
  const action = { label: t('day.addVisit'), icon: Plus, onPress: onAddAppointment };
  return hasNoMedications ? (
    <EmptyState icon={CalendarDays} title={title} message={t('day.emptyMessage')} action={action} />
  ) : (
    <View style={styles.emptyDay}>
      <Text variant="bodyStrong" align="center" isHeading>
        {title}
      </Text>
      <Button {...action} variant="tinted" size="compact" />
    </View>
  );
}

export function DayTasks({
  localDate,
  tasksQuery,
  onSelectDate,
  onAddAppointment,
}: DayTasksProps): ReactElement {
  const { t } = useTranslation('schedule');
  const { today, formatDate, formatRelativeDay } = useFormatter();
  const tasks =
    tasksQuery.data?.filter(task => task.localDate === localDate && isTaskListed(task)) ?? [];
  const progress = countDayProgress(tasks);
  const isNearToday = Math.abs(countDaysBetween(today, localDate)) <= 1;
  const dayName = isNearToday
    ? formatRelativeDay(localDate)
    : capitalizeText(formatDate(localDate, 'weekday'));

  const header = (
    <View style={styles.header}>
      <IconButton
        icon={ChevronLeft}
        label={t('calendar.previousDay')}
        variant="plain"
        onPress={() => onSelectDate(addDays(localDate, -1))}
      />
      <View accessible role="heading" style={styles.titles}>
        <Text variant="secondary" color="textMuted" align="center">
          <Text variant="secondaryStrong">{dayName}</Text>
          {` | ${formatDate(localDate, 'dayMonthLong')}`}
        </Text>
        {progress.totalCount > 0 && localDate <= today && (
          <Text variant="caption" color="textMuted" align="center">
            {t('day.progress', progress)}
          </Text>
        )}
      </View>
      <IconButton
        icon={ChevronRight}
        label={t('calendar.nextDay')}
        variant="plain"
        onPress={() => onSelectDate(addDays(localDate, 1))}
      />
    </View>
  );

  return (
    <CardGroup header={header}>
      <QueryState query={tasksQuery} skeleton={<TaskRowsSkeleton />}>
        {() =>
          tasks.length > 0 ? (
            tasks.map(task => <TaskRow key={task.id} task={task} />)
          ) : (
            <EmptyDay isToday={localDate === today} onAddAppointment={onAddAppointment} />
          )
        }
      </QueryState>
    </CardGroup>
  );
}

const styles = StyleSheet.create({
  // The buttons bring their own touch padding.
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -spacing.sm,
    marginHorizontal: -spacing.md,
  },
  titles: { flex: 1 },
  emptyDay: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
});
