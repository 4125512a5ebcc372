export { createFormatter, type Formatter } from './createFormatter';
export { formatTimeZone } from './formatTimeZone';
export { getLanguage, setLanguage } from './language';
export { preventLineBreaks } from './preventLineBreaks';
export { serverClock } from './serverClock';
export { useFormat } from './useFormat';
export { useNow } from './useNow';
