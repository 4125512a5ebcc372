import { Box, Group, Text } from '@mantine/core';
import type { Task } from '@senda/domain';
import { CalendarX, Check, Pencil, Stethoscope, TestTube, Undo2 } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api, useApiMutation } from '../../../shared/api';
import { useFormat } from '../../../shared/format';
import { ConfirmDialog, IconCircle, RowMenu, StatusBadge } from '../../../shared/ui';
import { usePatientRecord } from '../../patientRecord/usePatientRecord';

interface AppointmentItemProps {
  task: Task;
  onEdit: () => void;
}

function AppointmentMenu({ task, onEdit }: AppointmentItemProps): ReactNode {
  const { t } = useTranslation(['schedule', 'common']);
  const { patient, today } = usePatientRecord();
  const [isCancelling, setIsCancelling] = useState(false);
  const params = { patientId: patient.id, taskId: task.id };
  const isAttended = task.status === 'done';
  const attendance = useApiMutation({
    mutationFn: () =>
      api.put('/patients/{patientId}/appointments/{taskId}/attendance', {
        params,
        body: { isAttended: !isAttended },
      }),
  });
  const cancellation = useApiMutation({
    mutationFn: () => api.post('/patients/{patientId}/appointments/{taskId}/cancel', { params }),
    successMessage: t('appointments.cancelled'),
  });

  return (
    <>
      <RowMenu
        name={task.title}
        actions={[
          { label: t('common:actions.edit'), icon: Pencil, isAvailable: true, onSelect: onEdit },
          {
            label: t(isAttended ? 'appointments.unmarkAttended' : 'appointments.markAttended'),
            icon: isAttended ? Undo2 : Check,
            isAvailable: task.localDate <= today,
            onSelect: () => attendance.mutate(),
          },
          {
            label: t('appointments.cancel'),
            icon: CalendarX,
            isAvailable: true,
            isDestructive: true,
            onSelect: () => setIsCancelling(true),
          },
        ]}
      />
      <ConfirmDialog
        opened={isCancelling}
        title={t('appointments.cancelTitle', { title: task.title })}
        confirmLabel={t('appointments.cancel')}
        cancelLabel={t('actions.keep')}
        isDestructive
        isPending={cancellation.isPending}
        onConfirm={() => cancellation.mutate()}
        onClose={() => setIsCancelling(false)}
      >
        {t('appointments.cancelEffect')}
      </ConfirmDialog>
    </>
  );
}

export function AppointmentItem({ task, onEdit }: AppointmentItemProps): ReactNode {
  const { t } = useTranslation('schedule');
  const { patient, isReadOnly } = usePatientRecord();
  const { formatDayTime } = useFormat(patient.timeZone);
  const isCheckup = task.kind === 'checkup';
  return (
    <Group component="li" gap="sm" wrap="nowrap" align="flex-start">
      <IconCircle
        icon={isCheckup ? TestTube : Stethoscope}
        tone={isCheckup ? 'accent' : 'primary'}
      />
      <Box flex={1} miw={0}>
        <Group gap="0 8px">
          <Text fw={600}>{task.title}</Text>
          {task.status === 'done' && (
            <StatusBadge tone="success" icon={Check}>
              {t('appointments.attended')}
            </StatusBadge>
          )}
        </Group>
        <Text c="dimmed">{formatDayTime(task.dueAt)}</Text>
        <Text size="xs" c="dimmed">
          {[task.location, task.notes, task.origin === 'patient' && t('sections.own')]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      </Box>
      {!isReadOnly && <AppointmentMenu task={task} onEdit={onEdit} />}
    </Group>
  );
}
