import { useNavigation } from '@react-navigation/native';
import { getMonthRange } from '@senda/domain';
import FolderHeart from 'lucide-react-native/icons/folder-heart';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDayStripRange } from '../../features/schedule/calendarLayout';
import { useTasks } from '../../features/schedule/hooks';
import { useSelectedDate } from '../../features/schedule/useSelectedDate';
import { useSyncNow } from '../../features/sync/hooks';
import { useFormatter } from '../../shared/localisation';
import { useNow } from '../../shared/services';
import { Button, IconButton, Screen, SegmentedControl, TabHeader } from '../../shared/ui';
import { DayMedicationNotes } from '../../widgets/schedule/DayMedicationNotes';
import { DayStrip } from '../../widgets/schedule/DayStrip';
import { DayTasks } from '../../widgets/schedule/DayTasks';
import { MonthGrid } from '../../widgets/schedule/MonthGrid';
import { ScheduleHero } from '../../widgets/schedule/ScheduleHero';
import { ScheduleNotices } from '../../widgets/schedule/ScheduleNotices';
import { EmergencyButton } from '../../widgets/symptoms/EmergencyButton';

const VIEWS = ['day', 'month'] as const;

export function ScheduleScreen(): ReactElement {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  const now = useNow();
  const syncNow = useSyncNow();
  const { today } = useFormatter();
  const [view, setView] = useState<(typeof VIEWS)[number]>('day');
  const [selectedDate, selectDate] = useSelectedDate(today);
  const isDayView = view === 'day';
  const stripRange = useDayStripRange(selectedDate);
  const tasksQuery = useTasks(isDayView ? stripRange : getMonthRange(selectedDate));
  const Calendar = isDayView ? DayStrip : MonthGrid;

  function addAppointment(): void {
    navigation.navigate('AppointmentForm', { localDate: selectedDate });
  }

  const buttonVariant = isDayView ? 'onHero' : 'tinted';
  const actions = (
    <>
      <IconButton
        icon={Plus}
        label={t('header.addVisit')}
        variant={buttonVariant}
        onPress={addAppointment}
      />
      {isDayView && (
        <IconButton
          icon={FolderHeart}
          label={t('header.patientRecord')}
          variant={buttonVariant}
          onPress={() => navigation.navigate('PatientRecord')}
        />
      )}
      <EmergencyButton isOnHero={isDayView} />
    </>
  );

  return (
    <Screen
      hero={isDayView ? <ScheduleHero actions={actions} /> : undefined}
      header={isDayView ? undefined : <TabHeader title={t('header.title')} actions={actions} />}
      onRefresh={syncNow}
    >
      <ScheduleNotices />
      <SegmentedControl
        label={t('views.label')}
        options={VIEWS.map(value => ({ value, label: t(`views.${value}`) }))}
        value={view}
        onChange={setView}
      />
      <Calendar
        selectedDate={selectedDate}
        tasks={tasksQuery.data ?? []}
        now={now}
        onSelectDate={selectDate}
      />
      <DayTasks
        localDate={selectedDate}
        tasksQuery={tasksQuery}
        onSelectDate={selectDate}
        onAddAppointment={addAppointment}
      />
      <DayMedicationNotes localDate={selectedDate} />
      {selectedDate !== today && (
        <Button
          label={t('calendar.backToToday')}
          variant="plain"
          onPress={() => selectDate(today)}
        />
      )}
    </Screen>
  );
}
