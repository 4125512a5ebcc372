import { calculateAge } from '@senda/domain';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../shared/localisation';

/** "68 years · 104821": what tells two patients of the same name apart. */
export function usePatientIdentity({
  birthDate,
  recordNumber,
}: {
  birthDate: string;
  recordNumber: string;
}): string {
  const { t } = useTranslation('professional');
  const { today } = useFormatter();
  return `${t('patient.age', { count: calculateAge(birthDate, today) })} · ${recordNumber}`;
}
