import { Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Outlet, useNavigation } from 'react-router';
import { AlertWatcher } from '../../features/alerts/AlertWatcher';
import { OverdueAlertsNotice } from '../../features/alerts/OverdueAlertsNotice';
import { IdleLockGate } from '../../features/auth/IdleLockGate';
import { TotpEnrolmentGate } from '../../features/auth/TotpEnrolmentGate';
import { useProfessional } from '../../shared/session';
import classes from './ConsoleLayout.module.css';
import { Sidebar } from './Sidebar';

export function ConsoleLayout(): ReactNode {
  const { t } = useTranslation();
  const { needsTotpEnrolment } = useProfessional();
  const isNavigating = useNavigation().state === 'loading';

  return (
    <>
      {/* Outside the lock, so that a locked console still sounds for a red alert. */}
      {!needsTotpEnrolment && <AlertWatcher />}
      <IdleLockGate>
        <TotpEnrolmentGate>
          <div className={classes.layout}>
            <a href="#content" className={classes.skipLink}>
              {t('navigation.skip')}
            </a>
            <Sidebar />
            <Stack
              component="main"
              id="content"
              tabIndex={-1}
              aria-busy={isNavigating}
              className={classes.content}
            >
              <OverdueAlertsNotice />
              <Outlet />
            </Stack>
          </div>
        </TotpEnrolmentGate>
      </IdleLockGate>
    </>
  );
}
