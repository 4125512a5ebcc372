import { Button } from '@mantine/core';
import { EyeOff, Phone } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../shared/format';
import { Banner } from '../../shared/ui';
import { useDrugName } from '../drugs/useDrugCatalog';
import { usePatientRecord } from '../patientRecord/usePatientRecord';
import { useMedicationChanges } from './queries';

export function UnseenChangesBanner(): ReactNode {
  const { t } = useTranslation('schedule');
  const getDrugName = useDrugName();
  const { patient, isReadOnly } = usePatientRecord();
  const { formatList } = useFormat();
  const { data: changes = [] } = useMedicationChanges(patient.id);
  const names = new Set(
    changes.filter(change => !change.acknowledgedAt).map(change => getDrugName(change.after)),
  );
  if (isReadOnly || names.size === 0) {
    return null;
  }
  return (
    <Banner
      tone="accent"
      icon={EyeOff}
      title={t('changes.unseenTitle', { names: formatList([...names]) })}
      actions={
        patient.phone && (
          <Button
            component="a"
            href={`tel:${patient.phone.replace(/[^\d+]/g, '')}`}
            color="accent"
            leftSection={<Phone size={16} />}
          >
            {patient.phone}
          </Button>
        )
      }
    >
      {t(patient.phone ? 'changes.unseenAdvice' : 'changes.unseenAdviceWithoutPhone')}
    </Banner>
  );
}
