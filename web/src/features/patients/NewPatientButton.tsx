import { Button } from '@mantine/core';
import { Plus } from 'lucide-react';
import { lazy, Suspense, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

// The form needs the domain's schemas, which the Patient List must not wait for.
const NewPatientModal = lazy(async () => ({
  default: (await import('./form/NewPatientModal')).NewPatientModal,
}));

export function NewPatientButton(): ReactNode {
  const { t } = useTranslation('patients');
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Button leftSection={<Plus size={18} />} onClick={() => setIsOpen(true)}>
        {t('creation.title')}
      </Button>
      <Suspense>{isOpen && <NewPatientModal onClose={() => setIsOpen(false)} />}</Suspense>
    </>
  );
}
