import { getIsoWeekday, getLocalDate, getLocalTime } from '../common';
import type { Centre } from './schemas';

export function isWithinTeamHours(
  centre: Pick<Centre, 'teamHours' | 'timeZone'>,
  now: Date,
): boolean {
  const { weekdays, opensAt, closesAt } = centre.teamHours;
  const weekday = getIsoWeekday(getLocalDate(now, centre.timeZone));
  const localTime = getLocalTime(now, centre.timeZone);
  return weekdays.includes(weekday) && localTime >= opensAt && localTime < closesAt;
}
