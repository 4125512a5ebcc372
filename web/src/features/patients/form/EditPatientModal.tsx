import type { Schemas } from '@senda/api-client';
import type { PatientChanges, PatientInput } from '@senda/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../../shared/api';
import { showSuccessToast } from '../../../shared/ui';
import { PatientFormModal } from './PatientFormModal';
import { usePatientForm } from './usePatientForm';

interface EditPatientModalProps {
  patient: Schemas['PatientDetails'];
  onClose: () => void;
}

function pickChanges(values: PatientInput, initialValues: PatientInput): PatientChanges {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([field, value]) => value !== initialValues[field as keyof PatientInput],
    ),
  );
}

export function EditPatientModal({ patient, onClose }: EditPatientModalProps): ReactNode {
  const { t } = useTranslation(['patients', 'common']);
  // Fixed at opening: a colleague's later edit of another field must not look like a change here.
  const [initialValues] = useState<PatientInput>(patient);
  const patientForm = usePatientForm({
    initialValues,
    save: (values, allowDuplicateRecordNumber) =>
      api.patch('/patients/{patientId}', {
        params: { patientId: patient.id },
        body: { ...pickChanges(values, initialValues), allowDuplicateRecordNumber },
      }),
    onSaved: () => {
      showSuccessToast(t('details.saved'));
      onClose();
    },
  });

  return (
    <PatientFormModal
      patientForm={patientForm}
      title={t('details.edit')}
      submitLabel={t('common:actions.save')}
      onClose={onClose}
    />
  );
}
