import { randomUUID } from 'node:crypto';
import { expect, test as baseTest } from '../support/fixtures';
import type { Phone } from '../support/phone';
import {
  CAPECITABINE,
  CAPECITABINE_ENTRY,
  fillPrescriptionForm,
  getDayCell,
  getTaskRow,
  addPrescription,
} from '../support/schedule';
import { capturePhone, captureWeb } from '../support/screenshots';
import { createSymptomPayload } from '../support/symptoms';

const ONDANSETRON = {
  drugId: 'ondansetron',
  name: 'Ondansetron',
  strength: '8 mg',
  regimen: { type: 'asNeeded', quantity: 1, maxPerDay: 2 },
  doseTimes: [],
  notes: 'For nausea.',
};
const WARFARIN = {
  ...CAPECITABINE,
  drugId: 'warfarin',
  name: 'Warfarin',
  strength: '2.5 mg',
  regimen: { type: 'daily' },
  doseTimes: [{ time: '18:00', quantity: 1 }],
  startDate: '2027-01-22',
};
const DOSE_REDUCTION = {
  medication: {
    ...CAPECITABINE,
    doseTimes: CAPECITABINE.doseTimes.map(({ time, quantity }) => ({
      time,
      quantity: quantity - 1,
    })),
  },
  reason: 'A lower dose, because of your sore hands.',
  expectedRevision: 1,
};
const UNCONFIRMED_DOSES = ['2027-01-14 21:00', '2027-01-16 21:00', '2027-01-21 21:00'];

/** `treatmentPath` is the API path of a capecitabine prescription at 20:35 on its tenth day. */
const test = baseTest.extend<{ treatmentPath: string }>({
  treatmentPath: async ({ patient, pharmacist, setClock }, provide) => {
    const patientPath = `/patients/${patient.id}`;
    const { id } = await addPrescription(pharmacist, patient);
    await addPrescription(pharmacist, patient, ONDANSETRON);
    const { items: tasks } = await pharmacist.api.get(
      `${patientPath}/tasks?fromDate=2027-01-12&toDate=2027-01-21`,
    );
    for (const task of tasks) {
      if (!UNCONFIRMED_DOSES.includes(`${task.localDate} ${task.localTime}`)) {
        const takenAt = new Date(Date.parse(task.dueAt) + 5 * 60_000).toISOString();
        await setClock(takenAt);
        await patient.api.pushOperation('dose.confirm', { ...task, medicationId: id, takenAt });
      }
    }
    await setClock('2027-01-21T20:35:00+01:00');
    await patient.api.pushOperation('dose.skip', {
      taskId: tasks[5].id,
      reason: 'felt_unwell',
      note: '',
    });
    await patient.api.pushOperation('medication.add', {
      medicationId: randomUUID(),
      medication: WARFARIN,
    });
    const visit = {
      kind: 'checkup',
      title: 'Blood test',
      localDate: '2027-01-21',
      localTime: '11:30',
      location: 'Day hospital, floor 2',
      notes: 'Come fasting.',
    };
    const { id: taskId } = await pharmacist.api.post(`${patientPath}/appointments`, visit);
    await patient.api.pushOperation('appointment.setAttended', { taskId, isAttended: true });
    const appointment = {
      ...visit,
      kind: 'appointment',
      title: 'Dentist',
      localDate: '2027-01-22',
      location: 'Calle Mayor 12',
      notes: '',
    };
    await patient.api.pushOperation('appointment.save', { taskId: randomUUID(), appointment });
    const assignment = {
      kind: 'measure',
      refId: 'temperature',
      recurrence: { type: 'daily' },
      timesOfDay: ['20:00'],
      startDate: '2027-01-21',
      endDate: null,
      notes: '',
    };
    await pharmacist.api.post(`${patientPath}/assignments`, assignment);
    await pharmacist.api.post(`${patientPath}/assignments`, {
      ...assignment,
      kind: 'questionnaire',
      refId: 'weekly-check-in',
      recurrence: { type: 'weekdays', weekdays: [5] },
      timesOfDay: ['10:00'],
    });
    await provide(`${patientPath}/medications/${id}`);
  },
  phone: async ({ phone }, provide) => {
    await phone.openApp();
    await phone.runCommand('setPermission', 'notifications', 'granted');
    await provide(phone);
  },
});

async function captureSheet(phone: Phone, name: string) {
  await expect(phone.page.getByRole('dialog').getByRole('heading').first()).toBeInViewport();
  await capturePhone(phone, name);
  await phone.pressButton('Close');
  await expect(phone.page.getByRole('dialog')).toBeHidden();
}

test('visit form', async ({ phone, patient }) => {
  await phone.signIn(patient);
  await phone.pressButton('Add a visit');
  await phone.pressButton('Save');
  await capturePhone(phone, 'schedule-visit-form-errors');
});

test('schedule under treatment', async ({ phone, patient, pharmacist, treatmentPath }) => {
  await phone.signIn(patient);
  await expect(getTaskRow(phone, '21:00', 'Capecitabine')).toBeVisible();
  await capturePhone(phone, 'schedule-day');
  await phone.pressButton('Confirm');
  await captureSheet(phone, 'schedule-dose');
  for (const step of ['Postpone', 'Skipped']) {
    await phone.pressButton('Confirm');
    await phone.pressButton(step);
    await captureSheet(phone, `schedule-dose-${step.toLowerCase()}`);
  }
  await getTaskRow(phone, '09:00', 'Capecitabine').click();
  await captureSheet(phone, 'schedule-dose-taken');
  await phone.pressButton('Log a dose of Ondansetron');
  await captureSheet(phone, 'schedule-as-needed');
  await getDayCell(phone, '22 January').click();
  await getTaskRow(phone, '09:00', 'Capecitabine').click();
  await captureSheet(phone, 'schedule-dose-early');
  await getTaskRow(phone, '11:30', 'Dentist').click();
  await captureSheet(phone, 'schedule-visit');
  await phone.page.getByRole('radio', { name: 'Month' }).click();
  await getDayCell(phone, '16 January').click();
  await capturePhone(phone, 'schedule-month');
  await getTaskRow(phone, '21:00', 'Capecitabine').click();
  await captureSheet(phone, 'schedule-dose-missed');

  await pharmacist.api.put(treatmentPath, DOSE_REDUCTION);
  await phone.restartApp();
  await expect(phone.page.getByText('Your team changed Capecitabine')).toBeVisible();
  await capturePhone(phone, 'schedule-change');
});

test('schedule with a stop rule and a hold', async ({
  phone,
  patient,
  pharmacist,
  treatmentPath,
}) => {
  await patient.api.pushOperation('symptom.report', createSymptomPayload('painfulHands'));
  await phone.signIn(patient);
  await phone.pressButton('Open');
  await captureSheet(phone, 'schedule-dose-stop-rule');
  await pharmacist.api.post(`${treatmentPath}/hold`, { reason: 'Until your hands recover.' });
  await getTaskRow(phone, '21:00', 'Capecitabine').getByText('On hold').scrollIntoViewIfNeeded();
  await capturePhone(phone, 'schedule-hold');
});

test('schedule in another time zone', async ({ addPhone, patient, pharmacist, setClock }) => {
  await addPrescription(pharmacist, patient);
  await setClock('2027-01-12T10:00:00+01:00');
  const phone = await addPhone({ timezoneId: 'Asia/Tokyo' });
  await phone.signIn(patient);
  await expect(phone.page.getByText('Your phone is on Tokyo time')).toBeVisible();
  await capturePhone(phone, 'schedule-time-zone');
  await phone.pressButton('Use Tokyo time');
  await captureSheet(phone, 'schedule-time-zone-move');
  await phone.pressButton('Keep Madrid time');
  await getTaskRow(phone, '05:00', 'Capecitabine').scrollIntoViewIfNeeded();
  await capturePhone(phone, 'schedule-time-zone-kept');
});

test('console prescribing', async ({ web, patient, pharmacist }) => {
  await web.signIn(pharmacist, `/patients/${patient.id}/treatment`);
  await expect(web.page.getByText('No doses in this period')).toBeVisible();
  await captureWeb(web, 'schedule-treatment-empty');
  await web.page.getByRole('link', { name: 'Prescribe a drug' }).click();
  await web.page.getByRole('button', { name: 'Prescribe', exact: true }).click();
  await captureWeb(web, 'schedule-prescription-errors');
  await fillPrescriptionForm(web, CAPECITABINE_ENTRY);
  await captureWeb(web, 'schedule-prescription');
});

test('console treatment', async ({ web, patient, pharmacist, treatmentPath }) => {
  await pharmacist.api.put(treatmentPath, DOSE_REDUCTION);
  await web.signIn(pharmacist, `/patients/${patient.id}/treatment`);
  await expect(web.page.getByRole('table', { name: 'Doses' })).toBeVisible();
  await captureWeb(web, 'schedule-treatment');
  const dialogNames = { Hold: 'hold', 'Change dose': 'change', Assign: 'assignment', Add: 'visit' };
  for (const [label, name] of Object.entries(dialogNames)) {
    await web.page.getByText(label, { exact: true }).first().click();
    await expect(web.page.getByRole('button', { name: 'Cancel' })).toBeVisible();
    await captureWeb(web, `schedule-${name}`);
    await web.page.getByRole('button', { name: 'Cancel' }).click();
  }
});
