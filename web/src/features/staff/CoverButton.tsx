import { Button } from '@mantine/core';
import { lazy, Suspense, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnCovers } from './useOwnCovers';

const CoverModal = lazy(async () => ({ default: (await import('./CoverModal')).CoverModal }));

export function CoverButton(): ReactNode {
  const { t } = useTranslation('staff');
  const { member } = useOwnCovers();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Button variant="default" onClick={() => setIsOpen(true)}>
        {t(member.cover ? 'cover.change' : 'cover.arrange')}
      </Button>
      <Suspense>
        {isOpen && <CoverModal member={member} onClose={() => setIsOpen(false)} />}
      </Suspense>
    </>
  );
}
