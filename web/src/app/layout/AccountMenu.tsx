import { Menu, UnstyledButton } from '@mantine/core';
import { Lock, LogOut, UserRound } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { idleLock, useProfessional, useSignOut } from '../../shared/session';
import { PersonSummary } from '../../shared/ui';
import classes from './Sidebar.module.css';

export function AccountMenu({ onNavigate }: { onNavigate: () => void }): ReactNode {
  const { t } = useTranslation();
  const professional = useProfessional();
  const signOut = useSignOut();

  return (
    <Menu position="top-start" width={204}>
      <Menu.Target>
        <UnstyledButton className={classes.account}>
          <PersonSummary name={professional.name} detail={professional.centreName} />
        </UnstyledButton>
      </Menu.Target>
      <Menu.Dropdown>
        <Menu.Item
          component={Link}
          to="/account"
          leftSection={<UserRound size={18} />}
          onClick={onNavigate}
        >
          {t('navigation.account')}
        </Menu.Item>
        <Menu.Item leftSection={<Lock size={18} />} onClick={idleLock.lock}>
          {t('navigation.lock')}
        </Menu.Item>
        <Menu.Item leftSection={<LogOut size={18} />} onClick={signOut}>
          {t('actions.signOut')}
        </Menu.Item>
      </Menu.Dropdown>
    </Menu>
  );
}
