import { HOUR_MS } from '@senda/domain';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import {
  createPatientHistory,
  HISTORY_END_TIME,
  type CareTeam,
} from '../../../../test/patientHistory';
import { createTemperaturePayload } from '../../../../test/payloads';
import { setUpTestServer } from '../../../../test/testServer';

const PERIOD = { fromDate: '2026-12-01', toDate: '2027-01-13' };
const MARKUP = '</style><script>alert(1)</script>';

const server = setUpTestServer();
let team: CareTeam;

beforeAll(async () => {
  team = await server.createCareTeam({ name: MARKUP, diagnosis: MARKUP, allergies: MARKUP });
  await createPatientHistory(server, team, MARKUP);
});
beforeEach(() => server.clock.setTime(HISTORY_END_TIME, { isFrozen: true }));

function requestSummary({ api }: CareTeam['patient' | 'professional'], query: object = {}) {
  return api.get('/export/summary').query({ ...PERIOD, language: 'en', ...query });
}

async function fetchSummaryText(patient: CareTeam['patient'], query?: object): Promise<string> {
  const html: string = (await requestSummary(patient, query).expect(200)).body.html;
  return html.slice(html.indexOf('<body>')).replace(/(<[^>]*>|\s)+/g, ' ');
}

describe('GET /export/summary', () => {
  it.each([
    ['treatment', '4 tablets at 09:00 · 3 tablets at 21:00 14 days on, 7 off On hold'],
    ['adherence', 'Prescribed doses taken 33% 1 of 3'],
    ['missed doses', '12 Jan 2027, 21:00 Capecitabine: dose missed'],
    ['symptoms', 'Skin rash, grade 3 Contact the team within 24 h'],
    ['readings out of range', '13:00 38.4 Fever'],
    ['scores', /Questionnaire scores Date Event Details 13 Jan 2027, 13:00 [^:]+: \d+ of \d+/],
  ])('states the %s', async (_name, expectedText) => {
    expect(await fetchSummaryText(team.patient)).toMatch(expectedText);
  });

  it('draws a chart for each measurement type', async () => {
    expect((await requestSummary(team.patient)).body.html.match(/<figure>/g)).toHaveLength(6);
  });

  it('is written in the requested language', async () => {
    expect(await fetchSummaryText(team.patient, { language: 'es' })).toContain(
      '13 ene 2027 13:00 38,4 Fiebre',
    );
  });

  it('keeps markup in names, notes and reasons as text', async () => {
    const { html } = (await requestSummary(team.patient)).body;

    expect(html).not.toContain('<script');
    expect(html).toContain('&#60;script&#62;alert(1)');
  });

  it('lists each of 200 readings exactly once', async () => {
    const { patient } = await server.createCareTeam();
    const readings = Array.from({ length: 200 }, (_, index) => ({
      ...createTemperaturePayload(
        0,
        new Date(Date.parse(HISTORY_END_TIME) - (199 - index) * 4 * HOUR_MS),
      ),
      type: 'systolic_diastolic' as const,
      value1: 120 + (index % 20),
      value2: 70 + Math.floor(index / 20),
    }));
    for (const batch of [readings.slice(0, 100), readings.slice(100)]) {
      await patient.pushOperations(
        batch.map(reading => server.createOperation('measurement.record', reading)),
      );
    }

    const [, tableText] = (await fetchSummaryText(patient)).split('All readings');

    expect(tableText?.match(/\d{3}\/\d{2}/g)).toEqual(
      readings.map(({ value1, value2 }) => `${value1}/${value2}`),
    );
  });

  it('leaves out a retracted reading', async () => {
    const { patient } = await server.createCareTeam();
    const reading = createTemperaturePayload(36.7, server.clock.now());
    await patient.pushOperation('measurement.record', reading);

    await patient.pushOperation('measurement.retract', { measurementId: reading.id });

    expect(await fetchSummaryText(patient)).toContain('Measurements None in this period.');
  });

  it('bounds the period by the patient’s local days', async () => {
    const { patient } = await server.createCareTeam();
    await patient.pushOperation(
      'measurement.record',
      createTemperaturePayload(36.3, new Date('2027-01-11T22:59:00Z')),
    );
    await patient.pushOperation(
      'measurement.record',
      createTemperaturePayload(36.7, new Date('2027-01-11T23:00:00Z')),
    );

    const text = await fetchSummaryText(patient, { fromDate: '2027-01-12' });

    expect(text.match(/\d\d:\d\d 36\.\d/g)).toEqual(['00:00 36.7']);
  });

  it('audits a professional’s export', async () => {
    await requestSummary(team.professional, { patientId: team.patient.id }).expect(200);

    expect(
      await server.prisma.auditEntry.count({
        where: { patientId: team.patient.id, action: 'exportSummary' },
      }),
    ).toBe(1);
  });

  it('requires patientId of a professional', async () => {
    expect((await requestSummary(team.professional).expect(400)).body.field).toBe('patientId');
  });

  it('refuses an unlinked professional', async () => {
    const professional = await server.createProfessional(team.centreId);

    expect((await requestSummary(professional, { patientId: team.patient.id })).status).toBe(404);
  });
});
