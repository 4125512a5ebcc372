import { spawnSync, type SpawnSyncReturns } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, it } from 'vitest';

const SERVER_DIRECTORY = join(import.meta.dirname, '../../..');
const directory = mkdtempSync(join(tmpdir(), 'senda-pairs-'));

afterAll(() => rmSync(directory, { recursive: true }));

function runPairCheck(content: unknown): SpawnSyncReturns<string> {
  writeFileSync(join(directory, 'pairs.json'), JSON.stringify(content));
  const npmArguments = [
    'run',
    'drugs:check-pairs',
    '--prefix',
    SERVER_DIRECTORY,
    '--',
    'pairs.json',
  ];
  return spawnSync('npm', npmArguments, { cwd: directory, encoding: 'utf8' });
}

it("prints the counts for a path relative to the user's directory", () => {
  const result = runPairCheck({
    pairs: [{ ingredientA: 'Xeloda', ingredientB: 'Sintrom', expected: true }],
  });

  expect(result).toMatchObject({
    status: 0,
    stdout: expect.stringContaining('Interactions found: 1 of 1'),
  });
});

it('names a mismatch and exits with 1', () => {
  const result = runPairCheck({
    pairs: [{ ingredientA: 'letrozole', ingredientB: 'metformin', expected: true }],
  });

  expect(result).toMatchObject({
    status: 1,
    stdout: expect.stringContaining('Missed: letrozole + metformin'),
  });
});

it('names an invalid field and exits with 2', () => {
  const result = runPairCheck({ pairs: [{ ingredientA: 'letrozole', expected: true }] });

  expect(result).toMatchObject({
    status: 2,
    stderr: expect.stringContaining('pairs[0].ingredientB'),
  });
});
