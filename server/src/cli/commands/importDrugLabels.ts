import { parseArgs } from 'node:util';
import { importLabels } from '../../modules/drugs/labelImport/importLabels';
import type { Services } from '../../services';
import { resolveUserPath } from '../resolveUserPath';
import { runCommand } from '../runCommand';

const USAGE =
  'Usage: npm run drugs:import --prefix server -- [--centre ID_OR_NAME] [--dry-run] FILE...';

/** `centreOption` may be omitted when the database has one centre. */
async function findCentreId(services: Services, centreOption: string | undefined): Promise<string> {
  const centres = await services.prisma.centre.findMany({ select: { id: true, name: true } });
  const [centre, ...otherMatches] = centres.filter(
    ({ id, name }) => centreOption === undefined || [id, name].includes(centreOption),
  );
  if (!centre || otherMatches.length > 0) {
    const choices = centres.map(({ id, name }) => `\n  ${id}  ${name}`).join('');
    throw new Error(
      `--centre must identify exactly one of the ${centres.length} centres${choices}`,
    );
  }
  return centre.id;
}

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
