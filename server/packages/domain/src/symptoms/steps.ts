/** Splits a centre's text that has one step a line, and drops blank lines. */
export function splitSteps(text: string): string[] {
  return text.split('\n').filter(line => line.trim() !== '');
}
