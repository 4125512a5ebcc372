import { expect, it } from 'vitest';
import { getPrismaStatementName } from './statementNames';

it('gives a repeated statement the same name', () => {
  const query = { sql: 'SELECT name FROM patients WHERE id = $1', args: ['id'] };

  const name = getPrismaStatementName(query);

  expect(name).not.toBe('');
  expect(getPrismaStatementName(query)).toBe(name);
});

it.each([
  'SELECT id FROM patients WHERE search_text LIKE $1',
  'SELECT name FROM patients WHERE id IN ($1,$2)',
])('leaves "%s" unprepared', sql => {
  expect(getPrismaStatementName({ sql, args: [] })).toBe('');
});
