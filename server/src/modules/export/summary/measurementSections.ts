import {
  describeMeasurementContext,
  formatMeasurement,
  formatMeasurementValue,
  getLocalDate,
  getLocalTime,
  MEASUREMENT_NAMES,
  MEASUREMENT_TYPES,
  MEASUREMENT_UNIT_LABELS,
  type Measurement,
  type MeasurementType,
} from '@senda/domain';
import { getReadingTone, renderChart } from './chart';
import type { SummaryContext } from './context';
import { html, type Html, type HtmlValue } from './html';
import { renderEmphasis, renderTableSection } from './table';

function renderFigure(context: SummaryContext, type: MeasurementType): HtmlValue {
  const { texts, language } = context;
  const measurements = context.measurements.filter(measurement => measurement.type === type);
  const latestMeasurement = measurements.at(-1);
  return (
    latestMeasurement &&
    html`<figure>
      <figcaption>
        <strong>${MEASUREMENT_NAMES[type][language]}</strong>
        <small>${texts.latest}: ${formatMeasurement(latestMeasurement, language)}</small>
      </figcaption>
      ${renderChart(context, type, measurements)}
    </figure>`
  );
}

export function renderMeasurementCharts(context: SummaryContext): Html {
  const { texts, measurements } = context;
  const figures = MEASUREMENT_TYPES.map(type => renderFigure(context, type));
  return html`<h2>${texts.measurements}</h2>
    ${measurements.length > 0 ? html`<div class="charts">${figures}</div>` : html`<p>${texts.nothingInPeriod}</p>`}`;
}

function renderReading({ language, patient }: SummaryContext, measurement: Measurement): Html {
  const time = getLocalTime(measurement.takenAt, patient.timeZone);
  const value = renderEmphasis(
    formatMeasurementValue(measurement, language),
    getReadingTone(measurement),
  );
  // The source is left out: it would repeat beside every reading of a monitor.
  const note = describeMeasurementContext({ ...measurement, source: 'manual' })[language];
  return html`<span class="reading"
    ><small>${time}</small> ${value} ${note && html`<small>${note}</small>`}</span
  >`;
}

/** Lists every reading once, in a row for each day and a column for each type. */
export function renderReadings(context: SummaryContext): HtmlValue {
  const { texts, language, measurements } = context;
  const types = MEASUREMENT_TYPES.filter(type =>
    measurements.some(measurement => measurement.type === type),
  );
  const measurementsByDate = new Map<string, Measurement[]>();
  for (const measurement of measurements) {
    const date = getLocalDate(measurement.takenAt, context.patient.timeZone);
    measurementsByDate.set(date, [...(measurementsByDate.get(date) ?? []), measurement]);
  }
  return renderTableSection({
    title: texts.allReadings,
    columns: [
      { heading: texts.date, widthPercent: 14 },
      ...types.map(type => {
        const unit = MEASUREMENT_UNIT_LABELS[type][language];
        return { heading: MEASUREMENT_NAMES[type][language] + (unit && ` (${unit})`) };
      }),
    ],
    rows: [...measurementsByDate].map(([date, dayMeasurements]) => [
      context.formatDate(date),
      ...types.map(type =>
        dayMeasurements
          .filter(measurement => measurement.type === type)
          .map(measurement => renderReading(context, measurement)),
      ),
    ]),
  });
}
