import { StackActions, useNavigation } from '@react-navigation/native';
import { getLocalDate, type Task } from '@senda/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Check from 'lucide-react-native/icons/check';
import MapPin from 'lucide-react-native/icons/map-pin';
import NotepadText from 'lucide-react-native/icons/notepad-text';
import Pencil from 'lucide-react-native/icons/pencil';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useScheduleZones } from '../../features/schedule/useScheduleZones';
import { useEnqueueOperation } from '../../features/sync/hooks';
import { capitalizeText } from '../../shared/localisation';
import { Button, ButtonRow, ConfirmSheet, ListRow, Text } from '../../shared/ui';
import { SheetHeading } from './SheetHeading';
import { TaskIcon } from './TaskIcon';
import { useAnswerFeedback } from './useAnswerFeedback';
import { useTaskStatusLabel } from './useTaskStatusLabel';

export function AppointmentDetails({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  const { local, home } = useScheduleZones();
  const status = useTaskStatusLabel(task);
  const enqueueOperation = useEnqueueOperation();
  const reportAnswer = useAnswerFeedback();
  const [isCancelling, setIsCancelling] = useState(false);
  const { id: taskId } = task;

  async function setAttended(isAttended: boolean): Promise<void> {
    await enqueueOperation('appointment.setAttended', { taskId, isAttended });
    reportAnswer(t(isAttended ? 'appointment.attendedToast' : 'dose.undoneToast'));
  }

  async function cancelAppointment(): Promise<void> {
    await enqueueOperation('appointment.cancel', { taskId });
    reportAnswer(t('appointment.cancelledToast'));
  }

  return (
    <>
      <SheetHeading image={<TaskIcon kind={task.kind} size={72} />} title={task.title}>
        <Text variant="bodyStrong" color={status.color} align="center">
          {status.text}
        </Text>
      </SheetHeading>
      <View>
        <ListRow
          icon={CalendarDays}
          tone="neutral"
          title={capitalizeText(local.formatDate(getLocalDate(task.dueAt, local.timeZone), 'full'))}
          subtitle={local.formatTime(task.dueAt)}
        />
        {task.location !== '' && <ListRow icon={MapPin} tone="neutral" title={task.location} />}
        {task.notes !== '' && <ListRow icon={NotepadText} tone="neutral" title={task.notes} />}
      </View>
      {task.status === 'pending' && task.localDate <= home.today && (
        <Button
          label={t('appointment.markAttended')}
          icon={Check}
          onPress={() => setAttended(true)}
        />
      )}
      {task.status === 'done' && (
        <Button
          label={t('appointment.undoAttended')}
          icon={Undo2}
          variant="secondary"
          onPress={() => setAttended(false)}
        />
      )}
      {task.origin === 'patient' ? (
        <ButtonRow>
          <Button
            label={t('appointment.edit')}
            icon={Pencil}
            variant="secondary"
            onPress={() => navigation.dispatch(StackActions.replace('AppointmentForm', { taskId }))}
          />
          <Button
            label={t('appointment.cancel')}
            variant="secondary"
            onPress={() => setIsCancelling(true)}
          />
        </ButtonRow>
      ) : (
        <Text variant="secondary" color="textMuted" align="center">
          {t('appointment.fromTeam')}
        </Text>
      )}
      <ConfirmSheet
        isOpen={isCancelling}
        title={t('appointment.cancelTitle')}
        message={t('appointment.cancelMessage')}
        confirmLabel={t('appointment.cancelConfirm')}
        cancelLabel={t('appointment.keep')}
        isDestructive
        onConfirm={cancelAppointment}
        onClose={() => setIsCancelling(false)}
      />
    </>
  );
}
