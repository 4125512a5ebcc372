/** Turns `America/New_York` into `New York (America)`. */
export function formatTimeZone(timeZone: string): string {
  const [city = '', ...regions] = timeZone.replaceAll('_', ' ').split('/').reverse();
  return regions.length > 0 ? `${city} (${regions.join(', ')})` : city;
}
