import { WifiOff } from 'lucide-react';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsConnected } from '../../shared/api';
import { useIsPatientViewer } from '../../shared/session';
import classes from './ConnectionBanner.module.css';

/** The socket reconnects whenever its access token expires, which is not worth a warning. */
const GRACE_PERIOD_MS = 3000;

function DelayedWarning(): ReactNode {
  const { t } = useTranslation();
  const isPatientViewer = useIsPatientViewer();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), GRACE_PERIOD_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    isVisible && (
      <div role="alert" className={isPatientViewer ? classes.patientBanner : classes.banner}>
        <WifiOff size={20} />
        <span>
          <strong>{t('connection.lost')}.</strong>{' '}
          {t(isPatientViewer ? 'connection.lostDetailForPatient' : 'connection.lostDetail')}
        </span>
      </div>
    )
  );
}

/** Without it, a console that receives nothing would look like one with nothing to report. */
export function ConnectionBanner(): ReactNode {
  return useIsConnected() ? null : <DelayedWarning />;
}
