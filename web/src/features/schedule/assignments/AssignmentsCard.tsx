import { ActionIcon, Box, Button, Group, Text } from '@mantine/core';
import { formatRegimen, isAssignmentCurrent, type Assignment } from '@senda/domain';
import { HeartPulse, ListChecks, Plus, X } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { api, useApiMutation } from '../../../shared/api';
import { useFormat } from '../../../shared/format';
import { ConfirmDialog, IconCircle, QueryState, SectionCard } from '../../../shared/ui';
import { usePatientRecord } from '../../patientRecord/usePatientRecord';
import { DividedList } from '../DividedList';
import { useAssignments } from '../queries';
import { getTreatmentActionUrl } from '../treatmentActions';
import { useAssignableItems } from './useAssignableItems';

function AssignmentItem({ assignment }: { assignment: Assignment }): ReactNode {
  const { t } = useTranslation('schedule');
  const { patient, today, isReadOnly } = usePatientRecord();
  const { language, formatDate, formatDay, formatList } = useFormat(patient.timeZone);
  const [isStopping, setIsStopping] = useState(false);
  const { kind, refId, recurrence, timesOfDay, startDate, endDate } = assignment;
  const title =
    useAssignableItems().options[kind].find(({ value }) => value === refId)?.label ??
    assignment.title;
  const mutation = useApiMutation({
    mutationFn: () =>
      api.post('/patients/{patientId}/assignments/{assignmentId}/stop', {
        params: { patientId: patient.id, assignmentId: assignment.id },
      }),
    successMessage: t('assignments.stopped'),
  });

  function formatRecurrence(): string {
    switch (recurrence.type) {
      case 'once':
        return formatDay(startDate);
      case 'interval':
        return t('assignments.everyInterval', { dayCount: recurrence.intervalDays });
      default:
        return formatRegimen(recurrence, language);
    }
  }

  const details = [
    recurrence.type !== 'once' &&
      startDate > today &&
      t('medication.starts', { date: formatDate(startDate, 'short') }),
    endDate && t('medication.ends', { date: formatDate(endDate, 'short') }),
    assignment.notes,
  ];

  return (
    <Group component="li" gap="sm" wrap="nowrap" align="flex-start">
      <IconCircle
        icon={kind === 'measure' ? HeartPulse : ListChecks}
        tone={kind === 'measure' ? 'warning' : 'accent'}
      />
      <Box flex={1} miw={0}>
        <Text fw={600}>{title}</Text>
        <Text c="dimmed">{`${formatRecurrence()}, ${formatList(timesOfDay)}`}</Text>
        <Text size="xs" c="dimmed">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </Box>
      {!isReadOnly && (
        <ActionIcon
          aria-label={t('assignments.stopLabel', { title })}
          onClick={() => setIsStopping(true)}
        >
          <X size={18} />
        </ActionIcon>
      )}
      <ConfirmDialog
        opened={isStopping}
        title={t('assignments.stopLabel', { title })}
        confirmLabel={t('assignments.stop')}
        cancelLabel={t('actions.keep')}
        isPending={mutation.isPending}
        onConfirm={() => mutation.mutate()}
        onClose={() => setIsStopping(false)}
      >
        {t('assignments.stopEffect')}
      </ConfirmDialog>
    </Group>
  );
}

export function AssignmentsCard(): ReactNode {
  const { t } = useTranslation('schedule');
  const { patient, today, isReadOnly } = usePatientRecord();
  const query = useAssignments(patient.id);
  const assignments = query.data?.filter(item => isAssignmentCurrent(item, today)) ?? [];

  return (
    <SectionCard
      title={t('sections.assignments')}
      actions={
        !isReadOnly && (
          <Button
            component={Link}
            to={getTreatmentActionUrl(patient.id, 'assign')}
            variant="light"
            leftSection={<Plus size={16} />}
            preventScrollReset
          >
            {t('assignments.assign')}
          </Button>
        )
      }
    >
      <QueryState
        query={query}
        isCompact
        isEmpty={() => assignments.length === 0}
        empty={<Text c="dimmed">{t('assignments.empty')}</Text>}
      >
        {() => (
          <DividedList>
            {assignments.map(item => (
              <AssignmentItem key={item.id} assignment={item} />
            ))}
          </DividedList>
        )}
      </QueryState>
    </SectionCard>
  );
}
