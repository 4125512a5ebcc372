import { describe, expect, it } from 'vitest';
import {
  applyStopRules,
  calculateAdherence,
  findAdherenceLapses,
  getDayStatus,
  getTaskStatus,
  skipDose,
  type Medication,
  type StopRuleSources,
} from '..';
import { createCatalog, createDrugBody } from '../drugs/test/factories';
import { createDrugRule, createReport, createText } from '../symptoms/test/factories';
import {
  findTask,
  MADRID,
  parseMadridTime,
  reconcileTreatment,
  startTreatment,
  takeDose,
} from './test/factories';

const treatment = startTreatment();
const morningDose = findTask(treatment, '01-13 09:00');
const afternoon = parseMadridTime('01-13 15:00');
const catalog = createCatalog(
  createDrugBody('Capecitabine', {
    contraindications: [{ ingredient: 'brivudine', washoutDays: 28, advice: createText('Call') }],
  }),
);

function createSources(overrides: Partial<StopRuleSources>): StopRuleSources {
  return {
    catalog,
    medications: [treatment.medication],
    reports: [],
    timeZone: MADRID,
    ...overrides,
  };
}

function createSymptomSources(reportTime: string, closeTime?: string): StopRuleSources {
  const report = createReport(
    { drugRules: [createDrugRule()] },
    { createdAt: parseMadridTime(reportTime).toISOString() },
  );
  const closedAt = closeTime ? parseMadridTime(closeTime).toISOString() : null;
  return createSources({ reports: [{ ...report, closedAt }] });
}

function createBrivudineSources(overrides: Partial<Medication> = {}): StopRuleSources {
  const brivudine = { ...treatment.medication, id: 'own', drugId: null, name: 'Brivudine' };
  return createSources({ medications: [treatment.medication, { ...brivudine, ...overrides }] });
}

function getMorningDoseStatus(sources: StopRuleSources, now = afternoon) {
  return getTaskStatus(applyStopRules(morningDose, sources, now), now);
}

describe('applyStopRules', () => {
  it.each([
    ['01-12 22:00', undefined, 'withheld'],
    ['01-13 12:00', undefined, 'withheld'],
    ['01-13 12:01', undefined, 'missed'],
    ['01-12 22:00', '01-13 09:01', 'withheld'],
    ['01-12 22:00', '01-13 09:00', 'missed'],
  ])(
    'for a stop rule from %s to %s, makes an unanswered 01-13 09:00 dose %s',
    (reportTime, closeTime, expectedStatus) => {
      expect(getMorningDoseStatus(createSymptomSources(reportTime, closeTime))).toBe(
        expectedStatus,
      );
    },
  );

  it('keeps the dose open for its 3 h, in which the team may say to take it', () => {
    const sources = createSymptomSources('01-12 22:00');

    expect(getMorningDoseStatus(sources, parseMadridTime('01-13 12:00'))).toBe('pending');
  });

  it('makes a skipped dose withheld at once', () => {
    const now = parseMadridTime('01-13 09:10');
    const skippedDose = skipDose(morningDose, { reason: 'side_effects', note: '' }, now);

    expect(applyStopRules(skippedDose, createSymptomSources('01-13 09:10'), now)).toMatchObject({
      status: 'withheld',
      skipReason: 'side_effects',
    });
  });

  it('keeps an intake', () => {
    const takenDose = findTask(takeDose(treatment, '01-13 09:00'), '01-13 09:00');

    expect(applyStopRules(takenDose, createSymptomSources('01-12 22:00'), afternoon)).toBe(
      takenDose,
    );
  });

  it('ignores the stop rule of another drug', () => {
    const medications = [{ ...treatment.medication, drugId: 'ondansetron' }];

    expect(getMorningDoseStatus({ ...createSymptomSources('01-12 22:00'), medications })).toBe(
      'missed',
    );
  });

  it.each([
    ['2026-12-16', 'withheld'],
    ['2026-12-15', 'missed'],
  ])('after brivudine that ended on %s, makes the dose %s', (endDate, expectedStatus) => {
    expect(getMorningDoseStatus(createBrivudineSources({ startDate: '2026-12-10', endDate }))).toBe(
      expectedStatus,
    );
  });

  it('ignores a red interaction that was entered after the dose was missed', () => {
    expect(
      getMorningDoseStatus(createBrivudineSources({ createdAt: afternoon.toISOString() })),
    ).toBe('missed');
  });
});

describe('withheld doses', () => {
  const sources = createSymptomSources('01-12 20:00');
  const tasks = takeDose(treatment, '01-12 09:00').tasks.map(task =>
    applyStopRules(task, sources, afternoon),
  );

  it('are left out of adherence', () => {
    expect(calculateAdherence(tasks, afternoon)).toEqual({
      takenCount: 1,
      dueCount: 1,
      percent: 100,
    });
  });

  it('form no lapse', () => {
    expect(findAdherenceLapses(tasks, afternoon)).toEqual([]);
  });

  it('do not mark their day as missed', () => {
    const dayTasks = tasks.filter(task => task.localDate === '2027-01-12');

    expect(getDayStatus(dayTasks, afternoon)).toBe('done');
  });

  it('are not reopened by a reconciliation at an earlier time', () => {
    const reconciled = reconcileTreatment({ ...treatment, tasks }, parseMadridTime('01-13 08:00'));

    expect(findTask(reconciled, '01-13 09:00').status).toBe('withheld');
  });
});
