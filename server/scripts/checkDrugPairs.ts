import { readFile } from 'node:fs/promises';
import { createDrugCatalog } from '@senda/domain';
import { decodeBuffer } from 'encoding-sniffer';
import { STARTER_DRUGS } from '../data/drugs';
import { checkPairs, formatPairReport, parsePairFile } from '../src/modules/drugs/pairCheck';
import { resolveUserPath } from '../src/cli/resolveUserPath';

const MISMATCH_EXIT_CODE = 1;
const INVALID_INPUT_EXIT_CODE = 2;

async function main([path, ...extraArguments]: string[]): Promise<number> {
  if (path === undefined || extraArguments.length > 0) {
    console.error('Usage: npm run drugs:check-pairs --prefix server -- FILE');
    return INVALID_INPUT_EXIT_CODE;
  }
  try {
    const text = decodeBuffer(await readFile(resolveUserPath(path)), { defaultEncoding: 'utf-8' });
    const results = checkPairs(createDrugCatalog(STARTER_DRUGS), parsePairFile(text));
    console.log(formatPairReport(results));
    return results.every(result => result.actual === result.expected) ? 0 : MISMATCH_EXIT_CODE;
  } catch (error) {
    console.error(
      `Cannot read pairs from ${path}: ${error instanceof Error ? error.message : String(error)}`,
    );
    return INVALID_INPUT_EXIT_CODE;
  }
}

process.exitCode = await main(process.argv.slice(2));
