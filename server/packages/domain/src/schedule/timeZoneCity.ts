import type { Language, LocalizedText } from '../common';

/** Common destinations whose name differs from the zone's identifier. `Intl` names no cities. */
const CITY_NAMES: Record<string, Partial<LocalizedText>> = {
  'America/Bogota': { es: 'Bogotá' },
  'America/Havana': { es: 'La Habana' },
  'America/Los_Angeles': { es: 'Los Ángeles' },
  'America/Mexico_City': { es: 'Ciudad de México' },
  'America/New_York': { es: 'Nueva York' },
  'Asia/Tokyo': { es: 'Tokio' },
  'Atlantic/Canary': { en: 'Canary Islands', es: 'Canarias' },
  'Europe/Athens': { es: 'Atenas' },
  'Europe/Bucharest': { es: 'Bucarest' },
  'Europe/Dublin': { es: 'Dublín' },
  'Europe/Istanbul': { es: 'Estambul' },
  'Europe/Lisbon': { es: 'Lisboa' },
  'Europe/London': { es: 'Londres' },
};

/** Returns `New York` or `Nueva York` for `America/New_York`, and `UTC+9` for `Etc/GMT-9`. */
export function getTimeZoneCity(timeZone: string, language: Language): string {
  const invertedOffset = /^Etc\/GMT([+-]\d+)$/.exec(timeZone)?.[1];
  if (invertedOffset !== undefined) {
    const offsetHours = -Number(invertedOffset);
    return `UTC${offsetHours < 0 ? '' : '+'}${offsetHours}`;
  }
  return (
    CITY_NAMES[timeZone]?.[language] ??
    timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ')
  );
}
