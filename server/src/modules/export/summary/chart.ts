import {
  addDays,
  countDaysBetween,
  formatDecimal,
  getMeasurementAlertLevel,
  getPeriodInstants,
  MEASUREMENT_NAMES,
  toInstant,
  type Measurement,
  type MeasurementType,
} from '@senda/domain';
import type { SummaryContext } from './context';
import { html, type Html } from './html';

const PLOT = { left: 28, right: 326, top: 8, bottom: 108 };
const VIEW_BOX = '0 0 330 126';
const TICK_STEPS = [0.5, 1, 2, 5, 10, 20, 50];
const MAX_TICK_STEP = 100;
const FIXED_TICKS: Partial<Record<MeasurementType, number[]>> = {
  pain: [0, 5, 10],
  general_condition: [1, 3, 5],
};

export function getReadingTone(measurement: Measurement): string | null {
  if (getMeasurementAlertLevel(measurement) === 'red') {
    return 'danger';
  }
  return measurement.finding && 'warning';
}

/** Returns evenly spaced round numbers that enclose `values`. */
export function createTicks(values: number[]): number[] {
  const min = values.reduce((first, second) => Math.min(first, second));
  const max = values.reduce((first, second) => Math.max(first, second));
  const step = TICK_STEPS.find(candidate => (max - min) / candidate <= 4) ?? MAX_TICK_STEP;
  const firstIndex = Math.ceil(min / step) - 1;
  const lastIndex = Math.floor(max / step) + 1;
  return Array.from(
    { length: lastIndex - firstIndex + 1 },
    (_, index) => (firstIndex + index) * step,
  );
}

function interpolateValue(
  value: number,
  [fromMin, fromMax]: [number, number],
  [toMin, toMax]: [number, number],
): number {
  return Number((toMin + ((value - fromMin) / (fromMax - fromMin)) * (toMax - toMin)).toFixed(1));
}

/** Draws `measurements`, which are of one type and not empty, over the whole period. */
export function renderChart(
  context: SummaryContext,
  type: MeasurementType,
  measurements: Measurement[],
): Html {
  const { period, language, patient } = context;
  const { from, to } = getPeriodInstants(period, patient.timeZone);
  const ticks =
    FIXED_TICKS[type] ??
    createTicks(measurements.flatMap(({ value1, value2 }) => [value1, value2 ?? value1]));
  const getX = (instant: string): number =>
    interpolateValue(
      Date.parse(instant),
      [Date.parse(from), Date.parse(to)],
      [PLOT.left, PLOT.right],
    );
  const getY = (value: number): number =>
    interpolateValue(value, [Math.min(...ticks), Math.max(...ticks)], [PLOT.bottom, PLOT.top]);

  function renderSeries(field: 'value1' | 'value2'): Html {
    const points = measurements.flatMap(measurement => {
      const value = measurement[field];
      return value === null
        ? []
        : [{ x: getX(measurement.takenAt), y: getY(value), tone: getReadingTone(measurement) }];
    });
    const markers = points.map(({ x, y, tone }) =>
      tone
        ? html`<rect class="${tone}" x="${x - 2.5}" y="${y - 2.5}" width="5" height="5" />`
        : html`<circle cx="${x}" cy="${y}" r="1.5" />`,
    );
    return html`<g class="series"
      ><polyline points="${points.map(({ x, y }) => `${x},${y}`).join(' ')}" />${markers}</g
    >`;
  }

  const gridLines = ticks.map(
    tick =>
      html`<path class="grid-line" d="M${PLOT.left} ${getY(tick)}H${PLOT.right}" />
        <text x="${PLOT.left - 4}" y="${getY(tick) + 3}" text-anchor="end"
          >${formatDecimal(tick, language, Number.isInteger(tick) ? 0 : 1)}</text
        >`,
  );
  const dayCount = countDaysBetween(period.fromDate, period.toDate);
  const dateLabels = [0.05, 0.35, 0.65, 0.95].map(fraction => {
    const date = addDays(period.fromDate, Math.round(fraction * dayCount));
    const x = getX(toInstant(date, '12:00', patient.timeZone));
    return html`<text x="${x}" y="${PLOT.bottom + 14}" text-anchor="middle"
      >${context.formatShortDate(date)}</text
    >`;
  });

  return html`<svg
    viewBox="${VIEW_BOX}"
    role="img"
    aria-label="${MEASUREMENT_NAMES[type][language]}"
  >
    ${[gridLines, dateLabels, renderSeries('value1'), renderSeries('value2')]}
  </svg>`;
}
