import { Modal } from '@mantine/core';
import { getReconciliationRange, type Medication } from '@senda/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../../shared/format';
import { FormSkeleton, QueryState } from '../../../shared/ui';
import { useDrugCatalogQuery } from '../../drugs/useDrugCatalog';
import { usePatientRecord } from '../../patientRecord/usePatientRecord';
import { useTasks } from '../queries';
import { PRESCRIPTION_MODAL_WIDTH, PrescriptionModal } from './PrescriptionModal';

interface PrescriptionDialogProps {
  /** Null for a new prescription. */
  medication: Medication | null;
  medications: Medication[];
  /** Saving the change also resumes the held prescription. */
  endsHold?: boolean;
  onClose: () => void;
}

/** Opens the form only once the data for its interaction check and its preview has loaded. */
export function PrescriptionDialog({
  medication,
  medications,
  endsHold = false,
  onClose,
}: PrescriptionDialogProps): ReactNode {
  const { t } = useTranslation('schedule');
  const { patient } = usePatientRecord();
  // A range that moved at midnight would reload the tasks and discard the form.
  const [range] = useState(getReconciliationRange(patient.timeZone, useNow()));
  const catalogQuery = useDrugCatalogQuery();
  const tasksQuery = useTasks(patient.id, { ...range, kind: 'dose' });

  if (!catalogQuery.data || !tasksQuery.data) {
    return (
      <Modal
        opened
        onClose={onClose}
        size={PRESCRIPTION_MODAL_WIDTH}
        title={t(medication ? 'form.change.title' : 'form.prescribe.title', {
          patientName: patient.name,
        })}
      >
        <QueryState<unknown>
          query={catalogQuery.data ? tasksQuery : catalogQuery}
          skeleton={<FormSkeleton fieldCount={7} />}
        >
          {() => null}
        </QueryState>
      </Modal>
    );
  }
  const tasks = tasksQuery.data.filter(task => task.refId === medication?.id);
  return (
    <PrescriptionModal
      stored={medication && { medication, tasks }}
      medications={medications}
      catalog={catalogQuery.data}
      endsHold={endsHold}
      onClose={onClose}
    />
  );
}
