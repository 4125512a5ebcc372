import {
  buildTimeline,
  calculateAdherence,
  formatDoseTimes,
  formatMedicationName,
  formatRegimen,
  getLastTreatmentDate,
  getMedicationPhase,
  type Adherence,
  type Medication,
  type Task,
} from '@senda/domain';
import type { SummaryContext } from './context';
import { renderEntrySection } from './eventSections';
import { html, type HtmlValue } from './html';
import { renderEmphasis, renderTableSection, renderTwoLines } from './table';

export function renderAdherence(
  { texts }: SummaryContext,
  { percent, takenCount, dueCount }: Adherence,
): HtmlValue {
  return percent === null
    ? '–'
    : html`<strong>${percent}%</strong> <small>${`${takenCount} ${texts.of} ${dueCount}`}</small>`;
}

function listDoses({ tasks }: SummaryContext, medication: Medication): Task[] {
  return tasks.filter(task => task.kind === 'dose' && task.refId === medication.id);
}

function createMedicationRow(context: SummaryContext, medication: Medication): HtmlValue[] {
  const { texts, language, formatDate } = context;
  const doses = listDoses(context, medication);
  const startText = formatDate(medication.startDate);
  const lastDate = getLastTreatmentDate(medication, context.patient.timeZone);
  const phase = getMedicationPhase(medication, context.today);
  return [
    renderTwoLines(
      html`<strong>${formatMedicationName(medication)}</strong>`,
      medication.origin === 'patient' ? texts.ownDrug : medication.prescriberName,
    ),
    renderTwoLines(
      formatDoseTimes(medication, language),
      formatRegimen(medication.regimen, language),
    ),
    renderTwoLines(
      renderEmphasis(texts.phases[phase], phase === 'held' ? 'warning' : null),
      lastDate ? `${startText} – ${formatDate(lastDate)}` : `${texts.from} ${startText}`,
    ),
    medication.regimen.type === 'asNeeded'
      ? `${texts.intakes}: ${doses.filter(dose => dose.status === 'done').length}`
      : renderAdherence(context, calculateAdherence(doses, context.now)),
  ];
}

export function renderMedications(context: SummaryContext): HtmlValue {
  const { texts, period, patient } = context;
  const medications = context.medications.filter(medication => {
    const lastDate = getLastTreatmentDate(medication, patient.timeZone);
    return lastDate === null || lastDate >= period.fromDate;
  });
  return renderTableSection({
    title: texts.treatment,
    columns: [
      { heading: texts.drug, widthPercent: 25 },
      { heading: texts.regimen },
      { heading: texts.dates, widthPercent: 23 },
      { heading: texts.adherence, widthPercent: 18 },
    ],
    rows: ['prescribed', 'patient']
      .flatMap(origin => medications.filter(medication => medication.origin === origin))
      .map(medication => createMedicationRow(context, medication)),
    emptyText: texts.nothingInPeriod,
  });
}

export function renderMedicationChanges(context: SummaryContext): HtmlValue {
  const entries = buildTimeline({ medicationChange: context.medicationChanges }, context);
  return renderEntrySection(context, context.texts.treatmentChanges, entries);
}

export function renderDoseDeviations(context: SummaryContext): HtmlValue {
  const doses = context.tasks.filter(
    task => task.kind === 'dose' && (task.status !== 'done' || task.cancelReason !== null),
  );
  return renderEntrySection(
    context,
    context.texts.doseDeviations,
    buildTimeline({ task: doses }, context),
  );
}
