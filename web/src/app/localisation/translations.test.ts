import { expect, it } from 'vitest';
import * as english from './en';
import * as spanish from './es';

/** Lists each key with the values that its text interpolates. */
function listSignatures(resource: object, prefix = ''): string[] {
  return Object.entries(resource).flatMap(([key, value]) => {
    if (typeof value !== 'string') {
      return listSignatures(value, `${prefix}${key}.`);
    }
    // A singular may spell its count out in one language only.
    const names = [...value.matchAll(/{{(\w+)/g)]
      .map(match => match[1])
      .filter(name => name !== 'count');
    return `${prefix}${key}(${[...new Set(names)].sort().join()})`;
  });
}

it('has the same keys and interpolations in English and Spanish', () => {
  expect(listSignatures(spanish).sort()).toEqual(listSignatures(english).sort());
});
