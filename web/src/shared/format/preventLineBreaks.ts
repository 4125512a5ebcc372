const NO_BREAK_SPACE = '\u00a0';

/** Keeps a telephone number, a strength or a date on one line. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', NO_BREAK_SPACE);
}
