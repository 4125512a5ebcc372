import type { ReactElement } from 'react';
import type { ScreenProps } from '../../features/navigation';
import { useTask } from '../../features/schedule/hooks';
import { QueryState, SheetScreen } from '../../shared/ui';
import { AppointmentDetails } from '../../widgets/schedule/AppointmentDetails';
import { MissingTask } from '../../widgets/schedule/MissingTask';
import { SheetSkeleton } from '../../widgets/schedule/SheetSkeleton';

export function AppointmentScreen({ route }: ScreenProps<'Appointment'>): ReactElement {
  const taskQuery = useTask(route.params.taskId);
  return (
    <SheetScreen title={taskQuery.data?.title} isTitleHidden>
      <QueryState query={taskQuery} skeleton={<SheetSkeleton />}>
        {task => (task ? <AppointmentDetails task={task} /> : <MissingTask />)}
      </QueryState>
    </SheetScreen>
  );
}
