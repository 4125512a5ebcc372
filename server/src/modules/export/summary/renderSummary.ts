import { calculateAdherence, calculateAge, type RecordPeriod } from '@senda/domain';
import type { ExportData } from '../exportData';
import { createSummaryContext, type SummaryContext } from './context';
import { renderAlerts, renderQuestionnaires, renderSymptoms, renderVisits } from './eventSections';
import { html, type Html, type HtmlValue } from './html';
import { renderMeasurementCharts, renderReadings } from './measurementSections';
import { STYLESHEET } from './stylesheet';
import {
  renderAdherence,
  renderDoseDeviations,
  renderMedicationChanges,
  renderMedications,
} from './treatmentSections';

const SECTION_RENDERERS = [
  renderMedications,
  renderMedicationChanges,
  renderMeasurementCharts,
  renderAlerts,
  renderSymptoms,
  renderQuestionnaires,
  renderDoseDeviations,
  renderVisits,
  renderReadings,
];

const LOGO = html`<svg viewBox="0 0 32 32" aria-hidden="true">
  <path
    d="M7 26h11.5a5 5 0 0 0 0-10h-5a5 5 0 0 1 0-10H18"
    fill="none"
    stroke="currentColor"
    stroke-width="4"
    stroke-linecap="round"
  />
  <circle cx="25.5" cy="6" r="3" fill="currentColor" />
</svg>`;

function renderFacts(facts: [label: string, value: HtmlValue][], className = ''): Html {
  const items = facts.map(
    ([label, value]) =>
      html`<div>
        <dt>${label}</dt>
        <dd>${value}</dd>
      </div>`,
  );
  return html`<dl class="${className}">${items}</dl>`;
}

function renderPatientFacts({ texts, patient, today, formatDate }: SummaryContext): Html {
  const age = calculateAge(patient.birthDate, today);
  return renderFacts([
    [texts.birthDate, `${formatDate(patient.birthDate)} (${age} ${texts.years})`],
    [texts.recordNumber, patient.recordNumber],
    [texts.diagnosis, patient.diagnosis || texts.notRecorded],
    [texts.allergies, patient.allergies || texts.notRecorded],
  ]);
}

function renderKeyFigures(context: SummaryContext): Html {
  const { texts, tasks, measurements, now } = context;
  const adherence = calculateAdherence(
    tasks.filter(task => task.origin === 'prescribed'),
    now,
  );
  const flaggedCount = measurements.filter(measurement => measurement.finding !== null).length;
  return renderFacts(
    [
      [texts.prescribedAdherence, renderAdherence(context, adherence)],
      [texts.symptomReports, context.symptomReports.length],
      [
        texts.flaggedReadings,
        html`${flaggedCount} <small>${texts.of} ${measurements.length}</small>`,
      ],
      [texts.alerts, context.alerts.length],
    ],
    'figures',
  );
}

/** Names the patient on each page, so that a loose sheet cannot enter another patient's notes. */
function renderPageFooterRule({ patient }: SummaryContext): Html {
  const cssEscapes = Array.from(
    `${patient.name} · ${patient.recordNumber}`,
    character => `\\${character.codePointAt(0)?.toString(16)}`,
  );
  return html`<style>
    @page {
      @bottom-left {
        content: '${cssEscapes}';
        font: 8pt sans-serif;
      }
    }
  </style>`;
}

/** Returns a self-contained A4 document that loads nothing and runs no script. */
export function renderSummary(
  data: ExportData,
  period: RecordPeriod,
): { fileName: string; html: string } {
  const context = createSummaryContext(data, period);
  const { texts, patient, centre, formatDate } = context;
  const city = patient.timeZone.split('/').at(-1)?.replaceAll('_', ' ');
  const document = html`<!doctype html>
    <html lang="${data.language}">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; style-src 'unsafe-inline'"
        />
        <title>${texts.title}</title>
        ${[STYLESHEET, renderPageFooterRule(context)]}
      </head>
      <body>
        <header>
          <div>
            <h1>${patient.name}</h1>
            <p>${texts.title} · ${formatDate(period.fromDate)} – ${formatDate(period.toDate)}</p>
          </div>
          <div class="brand">
            ${LOGO} <strong>Senda</strong>
            <p>${centre.name}</p>
          </div>
        </header>
        <main>
          ${[renderPatientFacts(context), renderKeyFigures(context), SECTION_RENDERERS.map(renderSection => renderSection(context))]}
        </main>
        <footer>
          ${texts.provenance} ${texts.timeZone} ${city}. ${texts.created}
          ${context.formatDateTime(data.now)}.
        </footer>
      </body>
    </html>`;
  // No patient name: share sheets and download lists show the file name to anybody nearby.
  return { fileName: `${texts.fileName}-${period.toDate}.pdf`, html: document.markup };
}
