// Fails when regenerating the OpenAPI file or the API types changes them.
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const GENERATED_PATHS = ['server/openapi.json', 'packages/api-client/src/generated/schema.ts'];

const previousTexts = GENERATED_PATHS.map(path => readFileSync(path, 'utf8'));
execFileSync('npm', ['run', 'api:generate'], { stdio: 'inherit' });
const outdatedPaths = GENERATED_PATHS.filter(
  (path, index) => readFileSync(path, 'utf8') !== previousTexts[index],
);

if (outdatedPaths.length > 0) {
  console.error(`Outdated and now regenerated; commit them: ${outdatedPaths.join(', ')}`);
  process.exitCode = 1;
}
