import {
  changeTreatment,
  createChangeRecords,
  createDoseTimes,
  parseMadridTime,
  setTreatmentStatus,
  startTreatment,
} from '../../../test/schedule';
import { hasDosingChanged, summarizeChanges } from './changeSummaries';

const now = parseMadridTime('01-12 08:30');
const original = startTreatment();
const held = setTreatmentStatus(original, 'held', now);
const reduced = changeTreatment(held, { doseTimes: createDoseTimes(['09:00'], 2) }, now);
const resumed = setTreatmentStatus(reduced, 'active', now);
const changes = [
  createChangeRecords('held', original, held),
  createChangeRecords('changed', held, reduced),
  createChangeRecords('resumed', reduced, resumed),
].flatMap(records => records.medicationChange);

describe('summarizeChanges', () => {
  it('presents a dose change during a hold as a hold', () => {
    expect(summarizeChanges(changes.slice(0, 2))).toMatchObject([{ type: 'held' }]);
  });

  it('does not present a retraction as a stop', () => {
    const stopped = setTreatmentStatus(original, 'stopped', now);
    const { medicationChange } = createChangeRecords('retracted', original, stopped);

    expect(summarizeChanges(medicationChange)).toMatchObject([{ type: 'retracted' }]);
  });

  it('compares a resumed medication with the version that the patient last saw', () => {
    expect(summarizeChanges(changes)).toMatchObject([
      { type: 'resumed', before: original.medication, after: resumed.medication },
    ]);
  });
});

describe('hasDosingChanged', () => {
  it('ignores a hold', () => {
    expect(hasDosingChanged(original.medication, held.medication)).toBe(false);
  });

  it('detects a lower dose', () => {
    expect(hasDosingChanged(held.medication, resumed.medication)).toBe(true);
  });
});
