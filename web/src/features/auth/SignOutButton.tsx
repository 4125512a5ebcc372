import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignOut } from '../../shared/session';

export function SignOutButton(): ReactNode {
  const { t } = useTranslation();

  return (
    <Button variant="subtle" size="md" onClick={useSignOut()}>
      {t('actions.signOut')}
    </Button>
  );
}
