import { getLocalDate, getLocalTime, getTimeZoneCity, timeZoneSchema } from '@senda/domain';
import { useMemo } from 'react';
import { useFormatter, type Formatter } from '../../shared/localisation';
import { useDeviceTimeZone, useNow } from '../../shared/services';

export interface ScheduleZones {
  /** True when the phone's clock shows another time than the schedule's zone. */
  isTravelling: boolean;
  /** Formats in the zone that the phone's clock shows. */
  local: Formatter;
  /** Formats in the schedule's zone. */
  home: Formatter;
  homeCity: string;
}

function getWallClock(now: Date, timeZone: string): string {
  return `${getLocalDate(now, timeZone)} ${getLocalTime(now, timeZone)}`;
}

export function useScheduleZones(): ScheduleZones {
  const now = useNow();
  const home = useFormatter();
  const deviceTimeZone = useDeviceTimeZone();
  const isOtherKnownZone = useMemo(
    () => deviceTimeZone !== home.timeZone && timeZoneSchema.safeParse(deviceTimeZone).success,
    [deviceTimeZone, home.timeZone],
  );
  const isTravelling =
    isOtherKnownZone && getWallClock(now, deviceTimeZone) !== getWallClock(now, home.timeZone);
  const local = useFormatter(isTravelling ? deviceTimeZone : home.timeZone);
  return { isTravelling, local, home, homeCity: getTimeZoneCity(home.timeZone, home.language) };
}
