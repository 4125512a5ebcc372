import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useScheduleZones } from '../../features/schedule/useScheduleZones';
import { useNow } from '../../shared/services';
import { ListCard, ListRow } from '../../shared/ui';
import { TimeZonePrompt } from '../schedule/TimeZonePrompt';

export function TimeZoneCard(): ReactElement {
  const { t } = useTranslation('settings');
  const now = useNow();
  const { isTravelling, home, homeCity } = useScheduleZones();
  return (
    <>
      <ListCard>
        <ListRow
          icon={Clock}
          title={t('timeZone.current', { city: homeCity })}
          subtitle={
            isTravelling
              ? t('timeZone.timeThere', { time: home.formatTime(now) })
              : t('timeZone.sameAsPhone')
          }
        />
      </ListCard>
      <TimeZonePrompt />
    </>
  );
}
