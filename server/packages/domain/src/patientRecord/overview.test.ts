import { describe, expect, it } from 'vitest';
import {
  changeTreatment,
  MADRID,
  parseMadridTime,
  setTreatmentStatus,
  startTreatment,
  takeDose,
  type Treatment,
} from '../schedule/test/factories';
import type { SymptomReport } from '../symptoms';
import { createReport } from '../symptoms/test/factories';
import { buildPatientOverview, type OverviewInput } from './overview';
import type { PatientOverview } from './schemas';

const QUARTER = { fromDate: '2026-10-15', toDate: '2027-01-13' };

function buildOverview(
  { medication, tasks }: Treatment,
  overrides: Partial<OverviewInput> = {},
): PatientOverview {
  return buildPatientOverview({
    period: { fromDate: '2027-01-11', toDate: '2027-01-13' },
    timeZone: MADRID,
    now: parseMadridTime('01-13 10:00'),
    medications: [medication],
    tasks: tasks.filter(task => task.localDate <= '2027-01-13'),
    symptomReports: [],
    ...overrides,
  });
}

function describeDoseRows({ medications }: PatientOverview): string[] {
  return medications.flatMap(({ rows }) =>
    rows.map(({ time, cells }) => [time, ...cells.map(cell => cell.status)].join(' ')),
  );
}

function buildSymptomRows(...reports: Partial<SymptomReport>[]): PatientOverview['symptoms'] {
  const symptomReports = reports.map(report => ({
    ...createReport(),
    createdAt: '2027-01-12T10:00:00.000Z',
    ...report,
  }));
  return buildOverview(startTreatment(), { symptomReports }).symptoms;
}

describe('buildPatientOverview', () => {
  it('gives each time of day a row of daily statuses', () => {
    expect(describeDoseRows(buildOverview(takeDose(startTreatment(), '01-12 09:00')))).toEqual([
      '09:00 none taken pending',
      '21:00 none missed pending',
    ]);
  });

  it('keeps a moved dose time in one row', () => {
    const treatment = changeTreatment(
      startTreatment({ doseTimes: [{ time: '09:00', quantity: 3 }] }),
      { doseTimes: [{ time: '11:00', quantity: 3 }] },
      parseMadridTime('01-12 22:00'),
    );

    expect(describeDoseRows(buildOverview(treatment))).toEqual(['11:00 none missed pending']);
  });

  it('tells a held dose from one taken despite the hold', () => {
    const heldTreatment = setTreatmentStatus(
      startTreatment(),
      'held',
      parseMadridTime('01-12 08:30'),
    );

    expect(describeDoseRows(buildOverview(takeDose(heldTreatment, '01-12 09:00')))).toContain(
      '09:00 none unexpected held',
    );
  });

  it('splits 91 days into 13 weeks', () => {
    const { columns } = buildOverview(startTreatment(), { period: QUARTER });

    expect(columns).toHaveLength(13);
    expect(columns.at(-1)).toEqual({ fromDate: '2027-01-07', toDate: '2027-01-13' });
  });

  it('gives a week the adherence of all its doses', () => {
    const { medications } = buildOverview(takeDose(startTreatment(), '01-12 09:00'), {
      period: QUARTER,
    });

    expect(medications[0]?.rows[0]?.cells.at(-1)).toMatchObject({
      status: 'partial',
      adherence: { percent: 50 },
    });
  });

  it('puts a report of 00:30 under its local day', () => {
    expect(buildSymptomRows({ createdAt: '2027-01-12T23:30:00.000Z' })).toMatchObject([
      { cells: [null, null, { grade: 1 }] },
    ]);
  });

  it('shows both the highest grade and the highest urgency of a day', () => {
    const [row] = buildSymptomRows(
      { grade: 1, action: 'urgent' },
      { grade: 3, action: 'contact24h' },
    );

    expect(row?.cells[1]).toMatchObject({ grade: 3, action: 'urgent' });
  });

  it('leaves out a retracted report', () => {
    expect(buildSymptomRows({ retractedAt: '2027-01-12T11:00:00.000Z' })).toEqual([]);
  });
});
