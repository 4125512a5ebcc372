import { describe, expect, it } from 'vitest';
import { buildMeasurement } from '../measurements/test/factories';
import {
  findTask,
  parseMadridTime,
  setTreatmentStatus,
  startTreatment,
  takeDose,
} from '../schedule/test/factories';
import { createReport } from '../symptoms/test/factories';
import { buildTimeline } from './timeline';

const now = parseMadridTime('01-12 12:01');
const timeZone = 'Europe/Madrid';

describe('buildTimeline', () => {
  it('shows an unanswered dose as missed after 3 h, before the server has marked it', () => {
    expect(buildTimeline({ task: startTreatment().tasks }, { now, timeZone })).toMatchObject([
      { title: { en: 'Capecitabine: dose missed' }, tone: 'danger' },
    ]);
  });

  it('omits doses that are still open', () => {
    expect(
      buildTimeline(
        { task: startTreatment().tasks },
        { now: parseMadridTime('01-12 12:00'), timeZone },
      ),
    ).toEqual([]);
  });

  it('places a taken dose at its intake time', () => {
    const takenAt = parseMadridTime('01-12 10:15');
    const { tasks } = takeDose(startTreatment(), '01-12 09:00', takenAt);

    expect(buildTimeline({ task: tasks }, { now, timeZone })).toMatchObject([
      { occurredAt: takenAt.toISOString(), detail: { en: '3 tablets · 1,500 mg · due at 09:00' } },
    ]);
  });

  it('states the due time in the zone that the schedule has moved to', () => {
    const { tasks } = takeDose(startTreatment(), '01-12 09:00');

    const [entry] = buildTimeline({ task: tasks }, { now, timeZone: 'Atlantic/Canary' });

    expect(entry.detail.en).toContain('due at 08:00');
  });

  it('shows a dose taken during a hold as a danger', () => {
    const heldTreatment = setTreatmentStatus(
      startTreatment(),
      'held',
      parseMadridTime('01-12 08:30'),
    );
    const task = findTask(takeDose(heldTreatment, '01-12 09:00'), '01-12 09:00');

    expect(buildTimeline({ task: [task] }, { now, timeZone })).toMatchObject([
      { icon: 'taken', tone: 'danger' },
    ]);
  });

  it('colours a grade 1 symptom by its urgency', () => {
    const report = createReport({ grade: 1, action: 'urgent' });

    expect(buildTimeline({ symptomReport: [report] }, { now, timeZone })).toMatchObject([
      { tone: 'danger' },
    ]);
  });

  it('keeps a retracted fever, without its colour', () => {
    const measurement = buildMeasurement({ value1: 38.4, retractedAt: now.toISOString() });

    expect(buildTimeline({ measurement: [measurement] }, { now, timeZone })).toMatchObject([
      { title: { es: 'Temperatura: 38,4 °C' }, isRetracted: true, tone: 'neutral' },
    ]);
  });

  it('lists the end of a patient’s own drug above its start', () => {
    const { medication } = setTreatmentStatus(startTreatment(), 'stopped', now);

    const entries = buildTimeline(
      { medication: [{ ...medication, origin: 'patient' }] },
      { now, timeZone },
    );

    expect(entries.map(entry => entry.title.en)).toEqual([
      'Capecitabine: stopped',
      'Capecitabine: added',
    ]);
  });

  it('returns only the requested categories', () => {
    const records = { task: startTreatment().tasks, measurement: [buildMeasurement()] };

    expect(buildTimeline(records, { now, timeZone, categories: ['measurement'] })).toMatchObject([
      { category: 'measurement' },
    ]);
  });
});
