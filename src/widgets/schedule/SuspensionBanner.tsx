import CirclePause from 'lucide-react-native/icons/circle-pause';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../shared/ui';

export type SuspensionReason = 'held' | 'stopped' | 'paused' | 'removed' | 'withheld';

export function SuspensionBanner({ reason }: { reason: SuspensionReason }): ReactElement {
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
