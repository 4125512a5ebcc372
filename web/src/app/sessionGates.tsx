import { Button, Center, VisuallyHidden } from '@mantine/core';
import { CloudOff } from 'lucide-react';
import { lazy, Suspense, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Navigate, Outlet, ScrollRestoration, useLocation, type Location } from 'react-router';
import { RealtimeProvider } from '../shared/api';
import { restoreSession, useAccount, useSession } from '../shared/session';
import { EmptyState } from '../shared/ui';
import { AccountWatcher } from './AccountWatcher';
import { ConnectionBanner } from './layout/ConnectionBanner';
import { LoadingScreen } from './LoadingScreen';

const ConsoleLayout = lazy(async () => ({
  default: (await import('./layout/ConsoleLayout')).ConsoleLayout,
}));
const PatientShell = lazy(async () => ({
  default: (await import('./layout/PatientShell')).PatientShell,
}));

interface SignInState {
  returnTo?: string;
}

/** Holds every route back until the refresh cookie has been tried. */
export function SessionGate(): ReactNode {
  const { t } = useTranslation();
  const { status } = useSession();

  if (status === 'restoring') {
    return <LoadingScreen />;
  }
  if (status === 'unreachable') {
    return (
      <Center component="main" mih="100dvh">
        <VisuallyHidden component="h1">{t('states.unavailable')}</VisuallyHidden>
        <EmptyState
          icon={CloudOff}
          tone="warning"
          title={t('connection.lost')}
          description={t('errors.network_error')}
          action={<Button onClick={() => void restoreSession()}>{t('actions.retry')}</Button>}
        />
      </Center>
    );
  }
  return (
    <>
      <Outlet />
      <ScrollRestoration getKey={location => location.pathname} />
    </>
  );
}

export function SignedOutGate(): ReactNode {
  const { status } = useSession();
  const { state } = useLocation() as Location<SignInState | null>;

  return status === 'signedIn' ? <Navigate to={state?.returnTo ?? '/'} replace /> : <Outlet />;
}

export function SignedInGate(): ReactNode {
  const session = useSession();
  const { pathname, search } = useLocation();

  if (session.status !== 'signedIn') {
    const state: SignInState = { returnTo: pathname + search };
    return <Navigate to="/sign-in" state={state} replace />;
  }
  return (
    <RealtimeProvider>
      <AccountWatcher />
      <ConnectionBanner />
      <Suspense fallback={<LoadingScreen />}>
        {session.account.kind === 'professional' ? <ConsoleLayout /> : <PatientShell />}
      </Suspense>
    </RealtimeProvider>
  );
}

/** Sends a patient to their own record. The server checks every request regardless. */
export function ProfessionalGate(): ReactNode {
  const account = useAccount();

  return account.kind === 'patient' ? (
    <Navigate to={`/patients/${account.patientId}`} replace />
  ) : (
    <Outlet />
  );
}
