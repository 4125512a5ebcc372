import { describe, expect, it } from 'vitest';
import { parseMadridTime, setTreatmentStatus, startTreatment, takeDose } from './test/factories';
import { calculateAdherence, createAdherence, findAdherenceLapses } from './adherence';
import type { Task, TaskStatus } from './taskSchemas';

const weekLater = parseMadridTime('01-19 08:00');

function createDoses(statuses: TaskStatus[]): Task[] {
  return startTreatment().tasks.flatMap((task, index) => {
    const status = statuses[index];
    return status ? { ...task, status, cancelReason: status === 'cancelled' ? 'held' : null } : [];
  });
}

describe('calculateAdherence', () => {
  it('divides taken doses by taken, skipped and missed ones', () => {
    const doses = createDoses(['done', 'done', 'skipped', 'pending']);

    expect(calculateAdherence(doses, weekLater)).toEqual({
      takenCount: 2,
      dueCount: 4,
      percent: 50,
    });
  });

  it('has no percentage while the first dose is still open', () => {
    const adherence = calculateAdherence(startTreatment().tasks, parseMadridTime('01-12 11:00'));

    expect(adherence.percent).toBeNull();
  });

  it('leaves out held doses', () => {
    expect(calculateAdherence(createDoses(['done', 'cancelled']), weekLater).percent).toBe(100);
  });

  it('gives no credit for a dose taken during a hold', () => {
    const held = setTreatmentStatus(startTreatment(), 'held', parseMadridTime('01-12 08:30'));

    expect(calculateAdherence(takeDose(held, '01-12 09:00').tasks, weekLater).takenCount).toBe(0);
  });

  it('does not round up to 100%', () => {
    expect(createAdherence(239, 240).percent).toBe(99);
  });
});

describe('findAdherenceLapses', () => {
  it.each<[TaskStatus[], number[]]>([
    [['missed', 'done', 'skipped'], []],
    [['done', 'missed', 'skipped'], [2]],
    [['missed', 'missed', 'missed'], [3]],
    [['missed', 'cancelled', 'cancelled'], []],
    [
      ['missed', 'missed', 'done', 'skipped', 'skipped'],
      [2, 2],
    ],
  ])('finds in %j lapses of lengths %j', (statuses, expectedLengths) => {
    const lapses = findAdherenceLapses(createDoses(statuses), weekLater);

    expect(lapses.map(lapse => lapse.length)).toEqual(expectedLengths);
  });
});
