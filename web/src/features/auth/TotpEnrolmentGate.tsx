import { lazy, useState, type ReactNode } from 'react';
import { useProfessional } from '../../shared/session';

const TotpEnrolmentPage = lazy(async () => ({
  default: (await import('./TotpEnrolmentPage')).TotpEnrolmentPage,
}));

/** Holds the console back until a professional who needs an authenticator has one. */
export function TotpEnrolmentGate({ children }: { children: ReactNode }): ReactNode {
  const { needsTotpEnrolment } = useProfessional();
  // The backup codes are shown once, so a refreshed account must not take them off the screen.
  const [isEnrolling, setIsEnrolling] = useState(false);

  return needsTotpEnrolment || isEnrolling ? (
    <TotpEnrolmentPage
      onStart={() => setIsEnrolling(true)}
      onFinish={() => setIsEnrolling(false)}
    />
  ) : (
    children
  );
}
