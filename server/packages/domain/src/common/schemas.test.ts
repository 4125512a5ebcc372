import { expect, it } from 'vitest';
import { createTextSchema, instantSchema, localDateSchema } from './schemas';

it('normalises an instant with an offset to UTC', () => {
  expect(instantSchema.parse('2027-01-12T09:00:00+01:00')).toBe('2027-01-12T08:00:00.000Z');
});

it.each(['2027-02-29', '0000-01-01', '12/01/2027'])('refuses the date %s', text => {
  expect(localDateSchema.safeParse(text).success).toBe(false);
});

it.each(['a\u0000b', 'a\ud83d'])('refuses %j, which PostgreSQL cannot store', text => {
  expect(createTextSchema(10).safeParse(text).success).toBe(false);
});

it('accepts an emoji', () => {
  expect(createTextSchema(10).parse(' Hola 🙂 ')).toBe('Hola 🙂');
});
