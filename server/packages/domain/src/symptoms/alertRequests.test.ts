import { describe, expect, it } from 'vitest';
import { listSymptomAlertRequests } from './alertRequests';
import { createDrugRule, createReport, createText } from './test/factories';

describe('listSymptomAlertRequests', () => {
  it('requests no alert for self-care', () => {
    expect(listSymptomAlertRequests(createReport({ grade: 2 }))).toEqual([]);
  });

  it('requests an amber alert for grade 3', () => {
    expect(listSymptomAlertRequests(createReport({ grade: 3 }))).toMatchObject([
      {
        level: 'amber',
        cause: 'symptom:rash',
        title: { en: 'Rash, grade 3', es: 'Rash, grado 3' },
      },
    ]);
  });

  it('titles a red alert with its red flag instead of a grade', () => {
    const report = createReport({ redFlag: 'blistering_rash', label: createText('Blisters') });

    expect(listSymptomAlertRequests(report)).toMatchObject([
      { level: 'red', title: { en: 'Rash: Blisters' } },
    ]);
  });

  it('adds a red alert for a second amber category', () => {
    const otherReports = [{ ...createReport({ grade: 3 }), category: 'nausea' }];

    const requests = listSymptomAlertRequests(createReport({ grade: 3 }, { otherReports }));

    expect(requests.map(request => request.level)).toEqual(['amber', 'red']);
  });

  it('names the drug of a stop rule', () => {
    const [request] = listSymptomAlertRequests(createReport({ drugRules: [createDrugRule()] }));

    expect(request?.detail?.en).toContain('Stop rule: Capecitabine');
  });

  it('ranks a stop rule above a higher grade', () => {
    const [stopRequest] = listSymptomAlertRequests(createReport({ drugRules: [createDrugRule()] }));
    const [gradeRequest] = listSymptomAlertRequests(createReport({ grade: 3 }));

    expect(stopRequest?.severity).toBeGreaterThan(gradeRequest?.severity ?? Infinity);
  });

  it('warns the team when the phone displayed a milder result', () => {
    const report = createReport({ action: 'urgent' });

    const [request] = listSymptomAlertRequests({ ...report, displayedAction: 'selfcare' });

    expect(request?.detail?.en).toContain('The phone gave milder advice');
  });
});
