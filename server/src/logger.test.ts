import { expect, it } from 'vitest';
import { createLogger } from './logger';

function logError(error) {
  const lines = [];
  createLogger('info', { write: line => lines.push(line) }).error({ err: error }, 'Request failed');
  return lines.join('');
}

it("omits an error's message, even where it resembles a stack frame", () => {
  expect(logError(new Error('Invalid value:\n    at Carmen Ortega'))).not.toContain('Carmen');
});

it("keeps an error's type and stack frames", () => {
  const { err } = JSON.parse(logError(new TypeError('Invalid value')));

  expect(err.type).toBe('TypeError');
  expect(err.frames[0]).toContain('logger.test.ts');
});
