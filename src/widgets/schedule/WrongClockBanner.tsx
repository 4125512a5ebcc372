import ClockAlert from 'lucide-react-native/icons/clock-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useClockSkew } from '../../features/sync/useClockSkew';
import { useFormatter } from '../../shared/localisation';
import { Banner } from '../../shared/ui';

export function WrongClockBanner(): ReactElement | null {
  const { t } = useTranslation('schedule');
  const { formatDuration } = useFormatter();
  const skewMs = useClockSkew();
  if (skewMs === 0) {
    return null;
  }
  const duration = formatDuration(Math.abs(skewMs));
  return (
    <Banner
      tone="warning"
      icon={ClockAlert}
      title={t(skewMs > 0 ? 'wrongClock.ahead' : 'wrongClock.behind', { duration })}
      message={t('wrongClock.message')}
    />
  );
}
