import { Button, Text } from '@mantine/core';
import { addDays, type Task } from '@senda/domain';
import { Plus } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState, SectionCard } from '../../../shared/ui';
import { usePatientRecord } from '../../patientRecord/usePatientRecord';
import { DividedList } from '../DividedList';
import { useAppointments } from '../queries';
import { AppointmentItem } from './AppointmentItem';
import { AppointmentModal } from './AppointmentModal';

/** A recent visit stays listed so that its attendance can be recorded. */
const PAST_DAYS_LISTED = 7;

export function AppointmentsCard(): ReactNode {
  const { t } = useTranslation(['schedule', 'common']);
  const { patient, today, isReadOnly } = usePatientRecord();
  const query = useAppointments(patient.id, addDays(today, -PAST_DAYS_LISTED));
  const [editor, setEditor] = useState<{ task: Task | null } | null>(null);

  return (
    <SectionCard
      title={t('sections.appointments')}
      actions={
        !isReadOnly && (
          <Button
            variant="light"
            leftSection={<Plus size={16} />}
            onClick={() => setEditor({ task: null })}
          >
            {t('common:actions.add')}
          </Button>
        )
      }
    >
      <QueryState query={query} isCompact empty={<Text c="dimmed">{t('appointments.empty')}</Text>}>
        {tasks => (
          <DividedList>
            {tasks.map(task => (
              <AppointmentItem key={task.id} task={task} onEdit={() => setEditor({ task })} />
            ))}
          </DividedList>
        )}
      </QueryState>
      {editor && <AppointmentModal task={editor.task} onClose={() => setEditor(null)} />}
    </SectionCard>
  );
}
