import CirclePause from 'lucide-react-native/icons/circle-pause';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../shared/ui';

interface SuspensionBannerProps {
  reason: 'held' | 'stopped' | 'paused' | 'removed';
}

export function SuspensionBanner({ reason }: SuspensionBannerProps): ReactElement {
  const { t } = useTranslation('schedule');
  return (
    <Banner
      tone="warning"
      icon={CirclePause}
      title={t(`suspension.${reason}.title`)}
      message={t(`suspension.${reason}.message`)}
    />
  );
}
