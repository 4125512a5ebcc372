import { TIMELINE_CATEGORIES, type TimelineEntry } from '@senda/domain';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import {
  createPatientHistory,
  HISTORY_END_TIME,
  type CareTeam,
} from '../../../test/patientHistory';
import { setUpTestServer } from '../../../test/testServer';
import { AUDIT_ENTRIES_PER_PAGE } from './accessLog';
import type { TimelinePage } from './schemas';

const server = setUpTestServer();
let team: CareTeam;

beforeAll(async () => {
  team = await server.createCareTeam();
  await createPatientHistory(server, team);
  await createPatientHistory(server, await server.createCareTeam());
});
beforeEach(() => server.clock.setTime(HISTORY_END_TIME, { isFrozen: true }));

async function fetchTimeline(query: object = {}): Promise<TimelinePage> {
  return (
    await team.patient.api.get(`/patients/${team.patient.id}/timeline`).query(query).expect(200)
  ).body;
}

describe('GET /patients/{patientId}/timeline', () => {
  it('holds entries of every category', async () => {
    const { items } = await fetchTimeline();

    expect(new Set(items.map(item => item.category))).toEqual(new Set(TIMELINE_CATEGORIES));
  });

  it('lists this patient’s doses newest first, a taken one at its intake time', async () => {
    const { items } = await fetchTimeline({ category: 'dose' });

    expect(items.map(item => [item.occurredAt, item.title.en])).toEqual([
      ['2027-01-13T08:00:00.000Z', 'Capecitabine: dose missed'],
      ['2027-01-12T20:00:00.000Z', 'Capecitabine: dose missed'],
      ['2027-01-12T08:05:00.000Z', 'Capecitabine: dose taken'],
    ]);
  });

  it.each([1, 2, 5])(
    'returns each entry once in pages of %i, although many share an instant',
    async limit => {
      const pagedItems: TimelineEntry[] = [];

      let before: string | null | undefined;
      while (before !== null) {
        const page = await fetchTimeline({ limit, before });
        pagedItems.push(...page.items);
        before = page.nextBefore;
      }

      expect(pagedItems).toEqual((await fetchTimeline()).items);
    },
  );

  it('refuses a malformed cursor', async () => {
    const response = await team.patient.api
      .get(`/patients/${team.patient.id}/timeline?before=yesterday`)
      .expect(400);

    expect(response.body.field).toBe('before');
  });
});

describe('GET /patients/{patientId}/overview', () => {
  function fetchOverview(fromDate: string, toDate: string) {
    return team.patient.api
      .get(`/patients/${team.patient.id}/overview`)
      .query({ fromDate, toDate });
  }

  it('puts doses and symptom grades on the same days', async () => {
    const { body } = await fetchOverview('2027-01-12', '2027-01-13');

    expect(body).toMatchObject({
      medications: [
        {
          rows: [
            { time: '09:00', cells: [{ status: 'taken' }, { status: 'missed' }] },
            { time: '21:00', cells: [{ status: 'missed' }, { status: 'held' }] },
          ],
        },
      ],
      symptoms: [{ category: 'skin_rash', cells: [null, { grade: 3 }] }],
    });
  });

  it.each([
    ['ends before it starts', '2027-01-14'],
    ['is longer than a year', '2026-01-01'],
  ])('refuses a period that %s', async (_name, fromDate) => {
    expect((await fetchOverview(fromDate, '2027-01-13').expect(400)).body.field).toBe('toDate');
  });
});

describe('GET /patient-record/care-team', () => {
  it('lists only the linked professionals', async () => {
    await server.createProfessional(team.centreId);

    const { body } = await team.patient.api.get('/patient-record/care-team');

    expect(body.members).toMatchObject([{ id: team.professional.id, role: 'pharmacist' }]);
  });
});

describe('GET /patient-record/access-log', () => {
  it('merges a professional’s requests of one day', async () => {
    const { patient, professional } = await server.createCareTeam();
    await professional.api.get(`/patients/${patient.id}/timeline`);
    server.clock.setTime('2027-01-13T22:59:00.000Z', { isFrozen: true });
    await professional.api.get(`/patients/${patient.id}/timeline`);

    expect((await patient.api.get('/patient-record/access-log')).body.items).toEqual([
      {
        professionalName: professional.name,
        role: 'pharmacist',
        localDate: '2027-01-13',
        lastAccessAt: '2027-01-13T22:59:00.000Z',
        hasChanges: false,
      },
    ]);
  });

  it('marks the days with a write', async () => {
    expect((await team.patient.api.get('/patient-record/access-log')).body.items).toMatchObject([
      { localDate: '2027-01-13', hasChanges: true },
      { localDate: '2027-01-12', hasChanges: true },
    ]);
  });

  it('does not split a busy day between two pages', async () => {
    const { patient, professional, centreId } = await server.createCareTeam();
    const times = [
      '2027-01-11T10:00:00Z',
      ...Array<string>(AUDIT_ENTRIES_PER_PAGE + 5).fill('2027-01-12T10:00:00Z'),
    ];
    await server.prisma.auditEntry.createMany({
      data: times.map(createdAt => ({
        centreId,
        patientId: patient.id,
        professionalId: professional.id,
        action: 'listTimeline',
        isWrite: false,
        createdAt,
      })),
    });

    const firstPage = (await patient.api.get('/patient-record/access-log')).body;
    const secondPage = (
      await patient.api.get('/patient-record/access-log').query({ before: firstPage.nextBefore })
    ).body;

    expect([firstPage, secondPage]).toMatchObject([
      { items: [{ localDate: '2027-01-12' }] },
      { items: [{ localDate: '2027-01-11' }], nextBefore: null },
    ]);
  });
});
