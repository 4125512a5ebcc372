import { Center } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Logo } from '../shared/ui';

export function LoadingScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <Center mih="100dvh" role="status" aria-busy aria-label={t('states.loading')}>
      <Logo size={48} />
    </Center>
  );
}
