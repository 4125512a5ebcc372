import { en } from './translations/en';
import { es } from './translations/es';

function listEntries(value: unknown, key = ''): [string, string][] {
  return typeof value === 'string'
    ? [[key, value]]
    : Object.entries(value).flatMap(([name, child]) => listEntries(child, `${key}.${name}`));
}

function getPlaceholdersByKey(namespace: object): Record<string, Set<string>> {
  return Object.fromEntries(
    listEntries(namespace).map(([key, text]) => [key, new Set(text.match(/{{\w+}}/g))]),
  );
}

it.each(Object.keys(en))('gives %s the same keys and placeholders in both languages', namespace => {
  expect(getPlaceholdersByKey(es[namespace])).toEqual(getPlaceholdersByKey(en[namespace]));
});

it('translates each error code in one namespace only', () => {
  const codes = Object.values(en).flatMap(namespace => Object.keys(namespace.errors ?? {}));

  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
});
