import { describe, expect, it } from 'vitest';
import { mergeSymptomAttachmentIds } from './reports';
import type { SymptomReport } from './reportSchemas';
import { createReport } from './test/factories';

const AMBER_NAUSEA: SymptomReport = {
  ...createReport({ grade: 3 }),
  id: 'earlier',
  category: 'nausea',
};

describe('concurrent amber symptoms', () => {
  it.each([
    ['exactly 24 h earlier', '2027-01-11T09:00:00.000Z'],
    ['that is later but arrived first', '2027-01-12T15:00:00.000Z'],
  ])('add the advice to call for another category %s', (_title, createdAt) => {
    const report = createReport({ grade: 3 }, { otherReports: [{ ...AMBER_NAUSEA, createdAt }] });

    expect(report.concurrentSymptom).toMatchObject({
      reportId: 'earlier',
      advice: { en: 'Call now' },
    });
  });

  it.each<[string, Partial<SymptomReport>]>([
    ['24 h and 1 min earlier', { createdAt: '2027-01-11T08:59:00.000Z' }],
    ['of the same category', { category: 'rash' }],
    ['with a self-care result', { action: 'selfcare' }],
    ['that was retracted', { retractedAt: '2027-01-12T09:00:00.000Z' }],
  ])('ignore a report %s', (_title, overrides) => {
    const report = createReport(
      { grade: 3 },
      { otherReports: [{ ...AMBER_NAUSEA, ...overrides }] },
    );

    expect(report.concurrentSymptom).toBeNull();
  });

  it('do not apply to a new self-care result', () => {
    expect(createReport({}, { otherReports: [AMBER_NAUSEA] }).concurrentSymptom).toBeNull();
  });
});

describe('mergeSymptomAttachmentIds', () => {
  it('ignores an id that is already attached', () => {
    expect(mergeSymptomAttachmentIds([...'abcd'], [...'de'])).toEqual([...'abcde']);
  });

  it('returns null for a sixth attachment', () => {
    expect(mergeSymptomAttachmentIds([...'abcde'], ['f'])).toBeNull();
  });
});
