import { Menu, UnstyledButton } from '@mantine/core';
import { Lock, LogOut, UserRound } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { DiscardChangesDialog, unsavedFormIds } from '../../shared/forms';
import { lockSession, useProfessional, useSignOut } from '../../shared/session';
import { PersonSummary } from '../../shared/ui';
import classes from './Sidebar.module.css';

export function AccountMenu({ onNavigate }: { onNavigate: () => void }): ReactNode {
  const { t } = useTranslation();
  const professional = useProfessional();
  const signOut = useSignOut();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestSignOut(): void {
    if (unsavedFormIds.size > 0) {
      setIsConfirmingDiscard(true);
    } else {
      signOut();
    }
  }

  function confirmSignOut(): void {
    setIsConfirmingDiscard(false);
    // Otherwise the browser would ask again as the page unloads.
    unsavedFormIds.clear();
    signOut();
  }

  return (
    <>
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
          <Menu.Item leftSection={<Lock size={18} />} onClick={lockSession}>
            {t('navigation.lock')}
          </Menu.Item>
          <Menu.Item leftSection={<LogOut size={18} />} onClick={requestSignOut}>
            {t('actions.signOut')}
          </Menu.Item>
        </Menu.Dropdown>
      </Menu>
      <DiscardChangesDialog
        opened={isConfirmingDiscard}
        onDiscard={confirmSignOut}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}
