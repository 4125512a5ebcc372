import {
  getMeasurementAlertLevel,
  getPeriodInstants,
  getValueAxis,
  listDayTicks,
  MEASUREMENT_NAMES,
  type Measurement,
  type MeasurementType,
} from '@senda/domain';
import type { SummaryContext } from './context';
import { html, type Html } from './html';

const PLOT = { left: 28, right: 314, top: 8, bottom: 100 };
const VIEW_BOX = '0 0 330 118';
const MAX_DATE_LABELS = 5;

export function getReadingTone(measurement: Measurement): string | null {
  if (getMeasurementAlertLevel(measurement) === 'red') {
    return 'danger';
  }
  return measurement.finding && 'warning';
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
  const { min, max, ticks } = getValueAxis(type, measurements);
  const getX = (timeMs: number): number =>
    interpolateValue(timeMs, [Date.parse(from), Date.parse(to)], [PLOT.left, PLOT.right]);
  const getY = (value: number): number =>
    interpolateValue(value, [min, max], [PLOT.bottom, PLOT.top]);

  function renderSeries(field: 'value1' | 'value2'): Html {
    const points = measurements.flatMap(measurement => {
      const value = measurement[field];
      return value === null
        ? []
        : [
            {
              x: getX(Date.parse(measurement.takenAt)),
              y: getY(value),
              tone: getReadingTone(measurement),
            },
          ];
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
        <text x="${PLOT.left - 4}" y="${getY(tick) + 3}" text-anchor="end">${tick}</text>`,
  );
  const dateLabels = listDayTicks({ from, to }, patient.timeZone, MAX_DATE_LABELS).map(
    ({ localDate, time }) => {
      const label = context.formatShortDate(localDate);
      return html`<text x="${getX(time)}" y="${PLOT.bottom + 14}" text-anchor="middle"
        >${label}</text
      >`;
    },
  );

  return html`<svg
    viewBox="${VIEW_BOX}"
    role="img"
    aria-label="${MEASUREMENT_NAMES[type][language]}"
  >
    ${[gridLines, dateLabels, renderSeries('value1'), renderSeries('value2')]}
  </svg>`;
}
