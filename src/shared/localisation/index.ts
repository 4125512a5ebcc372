export { capitalizeText, createFormatter, type Formatter } from './formatter';
export type { DateStyle } from './intlFormats';
export { getDeviceLanguage, resolveLocale, type Locale } from './locale';
export { getErrorCode, useErrorMessage } from './useErrorMessage';
export { LocaleContext, useFormatter } from './useFormatter';
