import { Button, MultiSelect } from '@mantine/core';
import type { ResponseOf } from '@senda/api-client';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { api } from '../../../shared/api';
import { getLanguage } from '../../../shared/format';
import { useCentre, useProfessional } from '../../../shared/session';
import { IssuedCodeModal } from '../../accessCodes/IssuedCodeModal';
import { useColleagueSelect } from '../../staff/useColleagueSelect';
import { PatientFormModal } from './PatientFormModal';
import { usePatientForm } from './usePatientForm';

export function NewPatientModal({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation('patients');
  const { languages } = useCentre();
  const { professionalId } = useProfessional();
  const colleagueSelect = useColleagueSelect([professionalId]);
  const [colleagueIds, setColleagueIds] = useState<string[]>([]);
  const [result, setResult] = useState<ResponseOf<'post', '/patients'> | null>(null);
  const patientForm = usePatientForm({
    initialValues: {
      name: '',
      recordNumber: '',
      birthDate: '',
      phone: '',
      diagnosis: '',
      allergies: '',
      language: languages[0] ?? getLanguage(),
      cardiacGroup: false,
    },
    save: (values, allowDuplicateRecordNumber) =>
      api.post('/patients', { body: { ...values, colleagueIds, allowDuplicateRecordNumber } }),
    onSaved: setResult,
  });

  if (result) {
    const { id, name, language } = result.patient;
    return (
      <IssuedCodeModal
        issuedCode={{ ...result.accessCode, purpose: 'access', name, language }}
        extraAction={
          <Button component={Link} to={`/patients/${id}`} variant="subtle">
            {t('creation.openRecord')}
          </Button>
        }
        onClose={onClose}
      />
    );
  }
  return (
    <PatientFormModal
      patientForm={patientForm}
      title={t('creation.title')}
      submitLabel={t('creation.submit')}
      onClose={onClose}
    >
      <MultiSelect
        label={t('creation.colleagues')}
        description={t('creation.colleaguesHint')}
        value={colleagueIds}
        onChange={setColleagueIds}
        {...colleagueSelect}
      />
    </PatientFormModal>
  );
}
