import { parseArgs } from 'node:util';
import { importLabels } from '../../modules/drugs/labelImport/importLabels';
import { findCentreId } from '../findCentreId';
import { resolveUserPath } from '../resolveUserPath';
import { runCommand } from '../runCommand';

const USAGE =
  'Usage: npm run drugs:import --prefix server -- [--centre ID_OR_NAME] [--dry-run] FILE...';

await runCommand(async services => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { centre: { type: 'string' }, 'dry-run': { type: 'boolean', default: false } },
  });
  if (positionals.length === 0) {
    throw new Error(USAGE);
  }
  let skippedCount = 0;
  const keys = await importLabels(services, {
    centreId: await findCentreId(services, values.centre),
    paths: positionals.map(resolveUserPath),
    isDryRun: values['dry-run'],
    reporter: {
      reportProgress: (path, recordCount) => console.log(`${path}: records read: ${recordCount}`),
      reportWarning: (location, message) => console.warn(`Warning: ${location}: ${message}`),
      reportSkip: (location, reason) => {
        skippedCount += 1;
        console.log(`Skipped ${location}: ${reason}`);
      },
    },
  });
  keys.forEach(key => console.log(`Draft: ${key}`));
  const outcome = values['dry-run'] ? 'Drafts that a real run would create' : 'Drafts created';
  console.log(`${outcome}: ${keys.length}. Records skipped: ${skippedCount}.`);
});
