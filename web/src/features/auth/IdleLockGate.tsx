import { PasswordInput } from '@mantine/core';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { Activity, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../shared/api';
import { idleLock, startActivityReports, useAccount, useIsIdleLocked } from '../../shared/session';
import { PersonSummary } from '../../shared/ui';
import { AuthForm } from './AuthForm';
import { AuthLayout } from './AuthLayout';
import classes from './IdleLockGate.module.css';
import { SignOutButton } from './SignOutButton';

/**
 * Replaces the page with a password form while the session is locked. A hidden Activity keeps
 * unsaved input but stops effects, so nothing is fetched, audited or marked as read meanwhile.
 */
export function IdleLockGate({ children }: { children: ReactNode }): ReactNode {
  const isLocked = useIsIdleLocked();
  useEffect(() => startActivityReports(), []);

  return (
    <>
      {isLocked && <LockScreen />}
      <Activity mode={isLocked ? 'hidden' : 'visible'}>{children}</Activity>
    </>
  );
}

function LockScreen(): ReactNode {
  const { t } = useTranslation('auth');
  const queryClient = useQueryClient();
  const account = useAccount();
  const [password, setPassword] = useState('');
  const unlocking = useMutation({
    mutationFn: () => api.post('/account/password/verify', { body: { password } }),
    onSuccess: () => {
      idleLock.unlock();
      void queryClient.invalidateQueries();
    },
  });

  return (
    <div className={classes.lockScreen}>
      <AuthLayout title={t('lock.title')} description={t(`lock.descriptions.${account.kind}`)}>
        <PersonSummary name={account.name} detail={account.email} />
        <AuthForm
          submitLabel={t('lock.submit')}
          error={unlocking.error}
          isPending={unlocking.isPending}
          onSubmit={event => {
            event.preventDefault();
            if (password !== '') {
              unlocking.mutate();
            }
          }}
        >
          <PasswordInput
            size="md"
            label={t('fields.password')}
            autoComplete="current-password"
            autoFocus
            value={password}
            onChange={event => setPassword(event.currentTarget.value)}
          />
        </AuthForm>
        <SignOutButton />
      </AuthLayout>
    </div>
  );
}
