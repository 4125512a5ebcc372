import { describe, expect, it } from 'vitest';
import {
  downsampleSeries,
  getValueAxis,
  listDayTicks,
  listThresholdLines,
  selectSeries,
} from './chart';
import { DEFAULT_THRESHOLDS } from './protocol';
import { buildMeasurement } from './test/factories';

describe('selectSeries', () => {
  it('leaves out retracted readings and other types', () => {
    const temperature = buildMeasurement();
    const measurements = [
      buildMeasurement({ retractedAt: '2027-01-12T10:00:00.000Z' }),
      buildMeasurement({ type: 'weight', value1: 70 }),
      temperature,
    ];

    expect(selectSeries(measurements, 'temperature')).toEqual([temperature]);
  });
});

describe('downsampleSeries', () => {
  const series = Array.from({ length: 1000 }, (_, index) =>
    buildMeasurement({ value1: [500, 501, 502].includes(index) ? 38.2 : 36 + (index % 7) / 10 }),
  );

  it('thins a long series', () => {
    expect(downsampleSeries(series, 100).length).toBeLessThan(110);
  });

  it('keeps every reading that raised an alert', () => {
    expect(downsampleSeries(series, 100).filter(point => point.finding === 'fever')).toHaveLength(
      3,
    );
  });
});

describe('getValueAxis', () => {
  it('shows the fever threshold above normal temperatures', () => {
    expect(getValueAxis('temperature', [buildMeasurement()]).ticks).toEqual([36, 37, 38, 39]);
  });

  it('extends to a reading beyond the usual range', () => {
    expect(getValueAxis('temperature', [buildMeasurement({ value1: 41.3 })]).max).toBe(42);
  });

  it('gives a single weight a range around it', () => {
    expect(
      getValueAxis('weight', [buildMeasurement({ type: 'weight', value1: 70 })]).ticks,
    ).toEqual([69, 70, 71]);
  });
});

describe('listThresholdLines', () => {
  it('labels the threshold of the centre', () => {
    expect(
      listThresholdLines('temperature', { ...DEFAULT_THRESHOLDS, feverFrom: 37.8 }, 'es'),
    ).toMatchObject([{ value: 37.8, label: 'Fiebre: 37,8 °C o más' }]);
  });
});

describe('listDayTicks', () => {
  it('counts back from the last local day of the range', () => {
    const range = { from: '2027-03-21T23:00:00.000Z', to: '2027-03-28T22:00:00.000Z' };

    expect(listDayTicks(range, 'Europe/Madrid', 3).map(tick => tick.localDate)).toEqual([
      '2027-03-22',
      '2027-03-25',
      '2027-03-28',
    ]);
  });
});
