import {
  ALERT_TONES,
  buildTimeline,
  getSymptomReportSummary,
  isVisitTask,
  RECORD_TEXTS,
  type SymptomReport,
  type TimelineEntry,
} from '@senda/domain';
import type { SummaryContext } from './context';
import { html, type HtmlValue } from './html';
import {
  DATE_TIME_WIDTH_PERCENT,
  renderEmphasis,
  renderTableSection,
  renderTwoLines,
} from './table';

const ACTION_TONES = { selfcare: null, contact24h: 'warning', urgent: 'danger' };

/** `entries` are newest first, as the timeline gives them; the summary reads oldest first. */
export function renderEntrySection(
  { texts, language, formatDateTime }: SummaryContext,
  title: string,
  entries: TimelineEntry[],
): HtmlValue {
  return renderTableSection({
    title,
    columns: [
      { heading: texts.date, widthPercent: DATE_TIME_WIDTH_PERCENT },
      { heading: texts.event, widthPercent: 36 },
      { heading: texts.details },
    ],
    rows: entries
      .toReversed()
      .map(entry => [
        formatDateTime(entry.occurredAt),
        entry.title[language],
        entry.detail[language],
      ]),
  });
}

function createSymptomRow(
  { texts, language, formatDateTime }: SummaryContext,
  report: SymptomReport,
): HtmlValue[] {
  const answers = report.answers.map(
    ({ question, label, hint }) =>
      html`<p>
        <small>${question[language]}</small> ${label[language]}
        ${hint[language] && html`<small>(${hint[language]})</small>`}
      </p>`,
  );
  return [
    formatDateTime(report.createdAt),
    renderTwoLines(
      renderEmphasis(getSymptomReportSummary(report)[language], ACTION_TONES[report.action]),
      RECORD_TEXTS[language].symptomAction[report.action],
    ),
    [
      answers,
      report.note && html`<p>“${report.note}”</p>`,
      report.teamNote && html`<p><strong>${texts.teamNote}:</strong> ${report.teamNote}</p>`,
    ],
  ];
}

export function renderSymptoms(context: SummaryContext): HtmlValue {
  const { texts } = context;
  return renderTableSection({
    title: texts.symptoms,
    columns: [
      { heading: texts.date, widthPercent: DATE_TIME_WIDTH_PERCENT },
      { heading: texts.symptom, widthPercent: 26 },
      { heading: texts.answers },
    ],
    rows: context.symptomReports.map(report => createSymptomRow(context, report)),
    emptyText: texts.nothingInPeriod,
  });
}

export function renderAlerts({
  texts,
  language,
  alerts,
  formatDateTime,
}: SummaryContext): HtmlValue {
  return renderTableSection({
    title: texts.alerts,
    columns: [
      { heading: texts.date, widthPercent: DATE_TIME_WIDTH_PERCENT },
      { heading: texts.event },
      { heading: texts.outcome, widthPercent: 25 },
    ],
    rows: alerts.map(({ raisedAt, level, title, outcome }) => [
      formatDateTime(raisedAt),
      [renderEmphasis(texts.alertLevels[level], ALERT_TONES[level]), ` · ${title[language]}`],
      outcome ? texts.alertOutcomes[outcome] : renderEmphasis(texts.alertOpen, 'warning'),
    ]),
  });
}

export function renderQuestionnaires(context: SummaryContext): HtmlValue {
  const entries = buildTimeline({ questionnaireResponse: context.responses }, context);
  return renderEntrySection(context, context.texts.questionnaires, entries);
}

export function renderVisits(context: SummaryContext): HtmlValue {
  const entries = buildTimeline({ task: context.tasks.filter(isVisitTask) }, context);
  return renderEntrySection(context, context.texts.visits, entries);
}
