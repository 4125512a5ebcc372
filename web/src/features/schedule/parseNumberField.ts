import { parseDecimalInput } from '@senda/domain';

/** Returns `text` itself when it is no number, so that the schema reports the field. */
export function parseNumberField(text: string): number | string {
  return parseDecimalInput(text) ?? text;
}
