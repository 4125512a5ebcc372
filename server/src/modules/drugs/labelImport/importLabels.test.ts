import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createDrugBody } from '../../../../packages/domain/src/drugs/test/factories';
import { setUpTestServer } from '../../../../test/testServer';
import { importLabels } from './importLabels';

const LABEL = {
  set_id: 'set-1',
  effective_time: '20260310',
  indications_and_usage: ['EXEMPLA® treats an invented lung cancer.'],
  drug_interactions: ['Avoid strong CYP3A inhibitors.'],
  openfda: { generic_name: ['EXAMPLINIB MESYLATE'], brand_name: ['EXEMPLA'], route: ['ORAL'] },
};

const server = setUpTestServer();
const directory = mkdtempSync(join(tmpdir(), 'senda-labels-'));
let team: Awaited<ReturnType<typeof server.createCareTeam>>;

beforeAll(async () => {
  team = await server.createCareTeam();
});
beforeEach(() => server.prisma.contentDraft.deleteMany());
afterAll(() => rmSync(directory, { recursive: true }));

function createEnvelope(...results: unknown[]): string {
  return JSON.stringify({ meta: { results: { total: results.length } }, results });
}

function createLabel(openfda: object): object {
  return { ...LABEL, openfda };
}

async function importFiles(contents: (string | Buffer)[], isDryRun = false) {
  const skipReasons: string[] = [];
  const warnings: string[] = [];
  const progressCounts: number[] = [];
  const paths = contents.map(content => {
    const path = join(directory, `${randomUUID()}.json`);
    writeFileSync(path, content);
    return path;
  });
  const keys = await importLabels(server.services, {
    centreId: team.centreId,
    paths,
    isDryRun,
    reporter: {
      reportProgress: (_path, recordCount) => progressCounts.push(recordCount),
      reportWarning: (_location, message) => warnings.push(message),
      reportSkip: (_location, reason) => skipReasons.push(reason),
    },
  });
  return { keys, skipReasons, warnings, progressCounts };
}

async function listDraftBodies(): Promise<unknown[]> {
  return (await server.prisma.contentDraft.findMany()).map(({ body }) => body);
}

describe('file formats', () => {
  const { openfda, ...sections } = LABEL;

  it.each([
    ['an envelope', createEnvelope(LABEL)],
    ['a single record', JSON.stringify(LABEL)],
    ['an array', JSON.stringify([LABEL], null, 2)],
    ['an array of envelopes', `[${createEnvelope(LABEL)}]`],
    ['JSON Lines', `${JSON.stringify(LABEL)}\r\n${JSON.stringify(LABEL)}\r\n`],
    ['a wrapped record', JSON.stringify({ record: LABEL })],
    ['extracted sections', JSON.stringify({ sections, openfda_meta: openfda })],
    ['UTF-8 with a byte order mark', `\uFEFF${createEnvelope(LABEL)}`],
    ['UTF-16', Buffer.from(`\uFEFF${createEnvelope(LABEL)}`, 'utf16le')],
  ])('creates the draft from %s', async (_format, content) => {
    await importFiles([content]);

    expect(await listDraftBodies()).toMatchObject([
      {
        activeIngredient: 'examplinib',
        synonyms: ['examplinib mesylate'],
        brands: ['Exempla'],
        category: 'anticancer',
        leaflet: { en: 'EXEMPLA® treats an invented lung cancer.' },
        interactingClasses: ['strongCyp3aInhibitor'],
        sourceLabel: { setId: 'set-1', effectiveDate: '2026-03-10' },
      },
    ]);
  });

  it('warns about text that was saved in a legacy encoding', async () => {
    const { warnings } = await importFiles([Buffer.from(createEnvelope(LABEL), 'latin1')]);

    expect(warnings).toEqual([
      'examplinib has undecodable characters; check that the file is UTF-8',
    ]);
  });

  it('names the line of a syntax error', async () => {
    await expect(importFiles(['{\n"results": [],\n}'])).rejects.toThrow('JSON at line 3, column 1');
  });

  it('reports progress every 1,000 records', async () => {
    const { progressCounts } = await importFiles([createEnvelope(...Array(2001).fill(LABEL))]);

    expect(progressCounts).toEqual([1000, 2000, 2001]);
  });
});

describe('skipped records', () => {
  it.each([
    [createLabel({ generic_name: ['ACETAMINOPHEN'] }), 'paracetamol is already published'],
    [
      createLabel({ generic_name: ['UREA'], route: ['TOPICAL'] }),
      'urea has the local route TOPICAL',
    ],
    [
      createLabel({ generic_name: ['AA, BB, CC AND DD'] }),
      'it has 4 active ingredients; the maximum is 3',
    ],
    [createLabel({}), 'openfda.generic_name and openfda.substance_name are empty'],
    [{ ...LABEL, drug_interactions: 7 }, 'not a drug label: drug_interactions has the wrong type'],
  ])('gives the reason and continues (%#)', async (record, expectedReason) => {
    const result = await importFiles([createEnvelope(record, LABEL)]);

    expect(result).toMatchObject({ keys: ['examplinib'], skipReasons: [expectedReason] });
  });

  it('keeps the newest label of an ingredient', async () => {
    const newerLabel = { ...LABEL, set_id: 'set-2', effective_time: '20261101' };

    await importFiles([createEnvelope(LABEL, newerLabel, LABEL)]);

    expect(await listDraftBodies()).toMatchObject([{ sourceLabel: { setId: 'set-2' } }]);
  });
});

describe('writes', () => {
  it("keeps a pharmacist's edit on a second run", async () => {
    await importFiles([createEnvelope(LABEL)]);
    const editedBody = createDrugBody('Examplinib');
    await team.professional.api.put('/content/drug/examplinib/draft').send(editedBody).expect(200);

    await importFiles([createEnvelope(LABEL)]);

    expect(await listDraftBodies()).toEqual([editedBody]);
  });

  it('creates a draft that cannot be published unedited', async () => {
    await importFiles([createEnvelope(LABEL)]);

    const response = await team.professional.api.post('/content/drug/examplinib/publish');

    expect(response.body.code).toBe('content_invalid');
  });

  it('writes nothing in a dry run', async () => {
    const { keys } = await importFiles([createEnvelope(LABEL)], true);

    expect([keys, await listDraftBodies()]).toEqual([['examplinib'], []]);
  });

  it.each([
    ['truncated', createEnvelope(LABEL, LABEL).slice(0, -30)],
    ['XML', '<document/>'],
    ['empty', ''],
    ['an API error', JSON.stringify({ error: { code: 'NOT_FOUND' } })],
  ])('changes nothing when the second file is %s', async (_fault, content) => {
    await expect(importFiles([createEnvelope(LABEL), content])).rejects.toThrow(
      'Nothing was changed',
    );

    expect(await listDraftBodies()).toEqual([]);
  });
});
