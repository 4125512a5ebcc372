import { countDaysBetween, getLocalDate } from '@senda/domain';
import { useTranslation } from 'react-i18next';
import { useScheduleZones } from '../../features/schedule/useScheduleZones';

const NEARBY_DAY_KEYS = ['yesterday', 'today', 'tomorrow'] as const;

/** Returns a function that words an instant for the middle of a sentence: "today at 21:00". */
export function useInstantPhrase(): (instant: string) => string {
  const { t } = useTranslation('schedule');
  const { local } = useScheduleZones();
  return instant => {
    const localDate = getLocalDate(instant, local.timeZone);
    const dayKey = NEARBY_DAY_KEYS[countDaysBetween(local.today, localDate) + 1] ?? 'otherDay';
    return t(`when.${dayKey}`, {
      date: local.formatDate(localDate, 'dayMonthLong'),
      time: local.formatTime(instant),
    });
  };
}
