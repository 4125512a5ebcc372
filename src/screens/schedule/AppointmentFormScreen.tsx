import { appointmentInputSchema } from '@senda/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../features/navigation';
import { useTask } from '../../features/schedule/hooks';
import { useCreateId } from '../../features/sync/hooks';
import { QueryState, Screen, SkeletonForm, StackHeader } from '../../shared/ui';
import { AppointmentForm } from '../../widgets/schedule/AppointmentForm';
import { MissingTask } from '../../widgets/schedule/MissingTask';

function NewAppointment({ localDate }: { localDate: string }): ReactElement {
  const { t } = useTranslation('schedule');
  const [taskId] = useState(useCreateId());
  return (
    <AppointmentForm
      heading={t('appointment.newHeading')}
      taskId={taskId}
      defaultValues={{
        kind: 'appointment',
        title: '',
        localDate,
        localTime: '',
        location: '',
        notes: '',
      }}
    />
  );
}

function ExistingAppointment({ taskId }: { taskId: string }): ReactElement {
  const { t } = useTranslation('schedule');
  const taskQuery = useTask(taskId);
  const heading = t('appointment.editHeading');
  if (taskQuery.data) {
    return (
      <AppointmentForm
        heading={heading}
        taskId={taskId}
        defaultValues={appointmentInputSchema.parse(taskQuery.data)}
      />
    );
  }
  return (
    <Screen header={<StackHeader title={heading} />}>
      <QueryState query={taskQuery} skeleton={<SkeletonForm />}>
        {() => <MissingTask />}
      </QueryState>
    </Screen>
  );
}

export function AppointmentFormScreen({
  route: { params },
}: ScreenProps<'AppointmentForm'>): ReactElement {
  return 'taskId' in params ? (
    <ExistingAppointment taskId={params.taskId} />
  ) : (
    <NewAppointment localDate={params.localDate} />
  );
}
