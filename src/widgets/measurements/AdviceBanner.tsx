import type { AlertLevel } from '@senda/domain';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Banner } from '../../shared/ui';
import { CallTeamButton } from '../symptoms/CallTeamButton';
import { getAlertTone } from './alertTone';

interface AdviceBannerProps {
  level: AlertLevel | null;
  title?: string;
  message: string;
  hasCallButton?: boolean;
}

/** A text of the centre's, with a button that calls its 24-hour line. */
export function AdviceBanner({
  level,
  hasCallButton = true,
  ...texts
}: AdviceBannerProps): ReactElement {
  return (
    <Banner tone={getAlertTone(level)} icon={level ? TriangleAlert : Info} {...texts}>
      {hasCallButton && <CallTeamButton variant={level === 'red' ? 'danger' : 'surface'} />}
    </Banner>
  );
}
