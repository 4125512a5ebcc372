import type { ReactElement } from 'react';
import { useSession } from '../features/session/hooks';
import { ConsentScreen } from '../screens/auth/ConsentScreen';
import { FirstSyncScreen } from '../screens/auth/FirstSyncScreen';
import { LockedScreen } from '../screens/auth/LockedScreen';
import { PatientTabs } from './PatientTabs';

/**
 * The bottom route of a patient's stack. The stages share this one route so that a change of
 * stage, such as new consent terms, never closes urgent advice or a form that is open above it.
 */
export function PatientHome(): ReactElement {
  switch (useSession().stage) {
    case 'locked':
      return <LockedScreen />;
    case 'consent':
      return <ConsentScreen />;
    case 'patient':
      return <PatientTabs />;
    default:
      return <FirstSyncScreen />;
  }
}
