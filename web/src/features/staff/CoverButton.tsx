import { Button } from '@mantine/core';
import { lazy, Suspense, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

const CoverModal = lazy(async () => ({ default: (await import('./CoverModal')).CoverModal }));

export function CoverButton(): ReactNode {
  const { t } = useTranslation('patients');
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Button variant="default" onClick={() => setIsOpen(true)}>
        {t('cover.action')}
      </Button>
      <Suspense>{isOpen && <CoverModal onClose={() => setIsOpen(false)} />}</Suspense>
    </>
  );
}
