import type { ReactNode } from 'react';
import { useUrlState } from '../../shared/routing';
import { usePatientRecord } from '../patientRecord/usePatientRecord';
import { AssignmentModal } from './assignments/AssignmentModal';
import { MedicationStatusModal } from './medications/MedicationStatusModal';
import { PrescriptionDialog } from './prescribing/PrescriptionDialog';
import { useMedications } from './queries';
import { STATUS_ACTIONS } from './treatmentActions';

/** Opens the dialog that the URL's `action` parameter names. */
export function TreatmentDialogs(): ReactNode {
  const { data: medications } = useMedications(usePatientRecord().patient.id);
  const urlState = useUrlState();
  const action = urlState.getOption('action', [
    'none',
    'prescribe',
    'change',
    'changeAndResume',
    'assign',
    ...STATUS_ACTIONS,
  ]);

  function closeDialog(): void {
    urlState.update({ action: '', medicationId: '', kind: '' });
  }

  if (action === 'assign') {
    return (
      <AssignmentModal
        initialKind={urlState.getOption('kind', ['measure', 'questionnaire'])}
        onClose={closeDialog}
      />
    );
  }
  if (action === 'none' || !medications) {
    return null;
  }
  if (action === 'prescribe') {
    return <PrescriptionDialog medication={null} medications={medications} onClose={closeDialog} />;
  }
  const medication = medications.find(({ id }) => id === urlState.getText('medicationId'));
  if (!medication) {
    return null;
  }
  return action === 'change' || action === 'changeAndResume' ? (
    <PrescriptionDialog
      key={medication.id}
      medication={medication}
      medications={medications}
      endsHold={action === 'changeAndResume'}
      onClose={closeDialog}
    />
  ) : (
    <MedicationStatusModal
      key={medication.id}
      action={action}
      medication={medication}
      onClose={closeDialog}
    />
  );
}
