/** Markup that is safe to insert. Only the `html` tag creates it. */
class Html {
  constructor(readonly markup: string) {}
}

export type { Html };
export type HtmlValue = Html | string | number | false | null | undefined | readonly HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value instanceof Html) {
    return value.markup;
  }
  if (typeof value === 'string' || typeof value === 'number') {
    return String(value).replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
  }
  return value ? value.map(renderValue).join('') : '';
}

/** Escapes every interpolated text: the phone prints the result in a WebView that runs scripts. */
export const html = (strings: TemplateStringsArray, ...values: HtmlValue[]): Html =>
  new Html(strings.map((text, index) => text + renderValue(values[index])).join(''));
