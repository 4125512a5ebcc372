import { describe, expect, it } from 'vitest';
import { findActiveStopRules } from './stopRules';
import { createDrugRule, createReport } from './test/factories';

const REPORT = createReport({ drugRules: [createDrugRule()] });

describe('findActiveStopRules', () => {
  it('keeps the rule of a reviewed report', () => {
    expect(findActiveStopRules([{ ...REPORT, status: 'reviewed' }])).toMatchObject([
      { drugId: 'capecitabine', reportId: REPORT.id },
    ]);
  });

  it('keeps the rule of a retracted report', () => {
    expect(findActiveStopRules([{ ...REPORT, retractedAt: REPORT.createdAt }])).toHaveLength(1);
  });

  it('drops the rule of a closed report', () => {
    expect(findActiveStopRules([{ ...REPORT, status: 'closed' }])).toEqual([]);
  });

  it('returns only the most recent rule of a drug', () => {
    const recentReport = { ...REPORT, id: 'recent', createdAt: '2027-01-13T09:00:00.000Z' };

    expect(findActiveStopRules([recentReport, REPORT])).toMatchObject([{ reportId: 'recent' }]);
  });
});
