import { expect, it } from 'vitest';
import { z } from 'zod';
import { parseOptions } from './parseOptions';

const schema = z.object({
  name: z.string(),
  role: z.enum(['nurse', 'physician']).default('nurse'),
});

it('applies the default of an omitted option', () => {
  expect(parseOptions(['--name', 'Ana Gil'], schema, 'Usage')).toEqual({
    name: 'Ana Gil',
    role: 'nurse',
  });
});

it.each([
  ['a missing option', [], /--name.*\nUsage$/s],
  ['an invalid value', ['--name', 'Ana', '--role', 'chef'], /--role.*\nUsage$/s],
  ['an unknown option', ['--nmae', 'Ana'], /--nmae.*\nUsage$/s],
])('names %s and ends with the usage', (_description, args, expectedMessage) => {
  expect(() => parseOptions(args, schema, 'Usage')).toThrow(expectedMessage);
});
