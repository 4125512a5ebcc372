import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';
import {
  CAPECITABINE,
  CAPECITABINE_ENTRY,
  confirmNextDose,
  getDayCell,
  getDoseLogRow,
  getTaskRow,
  pickValue,
  addPrescription,
  prescribeInConsole,
} from './support/schedule';

const REGIMENS = [
  {
    title: 'capecitabine 14/7 with unequal doses',
    entry: CAPECITABINE_ENTRY,
    expectedAmounts: ['4 tablets · 2,000 mg', '3 tablets · 1,500 mg'],
    expectedJanuaryDays: [12, 13, 14, 15, 16, 17, 18, 19, 20, 21, 22, 23, 24, 25],
  },
  {
    title: 'trifluridine on days 1–5 and 8–12',
    entry: {
      drug: 'Trifluridine',
      strength: '20 mg',
      pattern: 'Days of a cycle',
      patternFields: { 'Dose days': '1-5, 8-12', 'Cycle length in days': '28' },
      doses: [
        { time: '09:00', amount: '3' },
        { time: '21:00', amount: '3' },
      ],
    },
    expectedAmounts: ['3 tablets', '3 tablets'],
    expectedJanuaryDays: [12, 13, 14, 15, 16, 19, 20, 21, 22, 23],
  },
  {
    title: 'ixazomib on days 1, 8 and 15',
    entry: {
      drug: 'Ixazomib',
      strength: '4 mg',
      pattern: 'Days of a cycle',
      patternFields: { 'Dose days': '1, 8, 15', 'Cycle length in days': '28' },
      doses: [{ time: '09:00', amount: '1' }],
    },
    expectedAmounts: ['1 capsule · 4 mg'],
    expectedJanuaryDays: [12, 19, 26],
  },
];

async function countDoseReminders(phone: Phone) {
  const { triggers } = await phone.runCommand('getNotifications');
  return triggers.filter(trigger => trigger.notification.target).length;
}

test('acceptance 4: a 09:00 dose left unconfirmed is missed at 12:01, with a red month dot', async ({
  phone,
  patient,
  pharmacist,
  setClock,
}) => {
  await addPrescription(pharmacist, patient);
  await phone.signIn(patient);
  await setClock('2027-01-12T11:59:00+01:00');
  await expect(getTaskRow(phone, '09:00', 'Capecitabine')).toContainText('Due now');

  await setClock('2027-01-12T12:01:00+01:00');

  await expect(getTaskRow(phone, '09:00', 'Capecitabine')).toContainText('Missed');
  await phone.page.getByRole('radio', { name: 'Month' }).click();
  const dayCell = getDayCell(phone, '12 January');
  await expect(dayCell).toHaveAccessibleName(/Dose missed/);
  await expect(dayCell.getByTestId('day-status-mark')).toHaveCSS(
    'background-color',
    'rgb(200, 30, 30)',
  );
});

for (const { title, entry, expectedAmounts, expectedJanuaryDays } of REGIMENS) {
  test(`${title} is prescribed in the console and followed on the phone`, async ({
    phone,
    web,
    patient,
    pharmacist,
  }) => {
    await Promise.all([phone.signIn(patient), web.signIn(pharmacist, `/patients/${patient.id}`)]);

    await prescribeInConsole(web, entry);

    const doseRows = phone.page.getByRole('button', { name: `:00, ${entry.drug}` });
    await expect(doseRows).toContainText(expectedAmounts);
    await confirmNextDose(phone);
    await expect(getDoseLogRow(web, 'Today, 09:00')).toContainText('Taken');
    await phone.page.getByRole('radio', { name: 'Month' }).click();
    for (let day = 11; day <= 31; day += 1) {
      await getDayCell(phone, `${day} January`).check();
      await expect(doseRows, `${day} January`).toHaveCount(
        expectedJanuaryDays.includes(day) ? entry.doses.length : 0,
      );
    }
  });
}

test('a hold removes the reminders, and the console shows it as not seen until acknowledged', async ({
  phone,
  web,
  patient,
  pharmacist,
}) => {
  await addPrescription(pharmacist, patient);
  await phone.signIn(patient);
  await phone.runCommand('setPermission', 'notifications', 'granted');
  await phone.restartApp();
  await expect.poll(() => countDoseReminders(phone)).toBeGreaterThan(0);
  await web.signIn(pharmacist, `/patients/${patient.id}/treatment`);

  await web.page.getByRole('link', { name: 'Hold' }).click();
  await web.page.getByLabel('Reason').fill('Sore hands and feet');
  await web.page.getByRole('button', { name: 'Hold treatment' }).click();

  await expect(getTaskRow(phone, '09:00', 'Capecitabine')).toContainText('On hold: do not take');
  await expect.poll(() => countDoseReminders(phone)).toBe(0);
  const unseenBanner = web.page.getByText('The patient has not seen the change to Capecitabine');
  await expect(unseenBanner).toBeVisible();
  await phone.page.getByRole('button', { name: 'I understand' }).click();
  await expect(unseenBanner).toBeHidden();
});

test('a dose confirmed offline while the team moved and reduced it is kept and not asked for again', async ({
  phone,
  web,
  patient,
  pharmacist,
  setClock,
}) => {
  const { id, revision } = await addPrescription(pharmacist, patient);
  await phone.signIn(patient);
  await phone.setFlightMode(true);
  const doseTimes = [
    { time: '11:00', quantity: 2 },
    { time: '21:00', quantity: 2 },
  ];
  await pharmacist.api.put(`/patients/${patient.id}/medications/${id}`, {
    medication: { ...CAPECITABINE, doseTimes },
    reason: 'Lower dose',
    expectedRevision: revision,
  });
  await setClock('2027-01-12T09:05:00+01:00');
  await confirmNextDose(phone);

  await setClock('2027-01-12T10:30:00+01:00');
  await phone.setFlightMode(false);

  await expect(phone.page.getByText('Your team changed Capecitabine')).toBeVisible();
  await expect(phone.page.getByRole('button', { name: ':00, Capecitabine' })).toContainText([
    /Taken at 09:05.*4 tablets/,
    /Upcoming.*2 tablets/,
  ]);
  await expect(phone.page.getByText('Next dose | 21:00')).toBeVisible();
  await web.signIn(pharmacist, `/patients/${patient.id}/treatment`);
  await expect(web.page.getByText('previous dose taken after a change')).toBeVisible();
  await expect(getDoseLogRow(web, 'Today, 09:00')).toContainText(/4 tablets.*Today, 09:05/);
});

test('visits added in the console and on the phone reach the other side', async ({
  phone,
  web,
  patient,
  pharmacist,
}) => {
  await Promise.all([
    phone.signIn(patient),
    web.signIn(pharmacist, `/patients/${patient.id}/treatment`),
  ]);
  const visitsCard = web.page.getByRole('region', { name: 'Visits' });

  await visitsCard.getByRole('button', { name: 'Add' }).click();
  await web.page.getByLabel('Title').fill('Blood test');
  await web.page.getByLabel('Date').fill('2027-01-12');
  await web.page.getByLabel('Time', { exact: true }).fill('11:30');
  await web.page.getByRole('button', { name: 'Save' }).click();
  await phone.page.getByRole('button', { name: 'Add an appointment or check-up' }).click();
  await phone.page.getByLabel('What is it for?').fill('Dentist');
  await pickValue(phone, 'Time', '17:00');
  await phone.page.getByRole('button', { name: 'Save' }).click();

  await expect(getTaskRow(phone, '11:30', 'Blood test')).toBeVisible();
  await expect(visitsCard.getByRole('listitem')).toContainText([
    /Blood test/,
    /Dentist.*Today, 17:00/,
  ]);
});

test('a recurring measurement assigned in the console becomes a task that opens its entry', async ({
  phone,
  web,
  patient,
  pharmacist,
}) => {
  await Promise.all([
    phone.signIn(patient),
    web.signIn(pharmacist, `/patients/${patient.id}/treatment?action=assign`),
  ]);

  await web.page.getByLabel('What to ask for').selectOption({ label: 'Temperature' });
  await web.page.getByLabel('How often').selectOption({ label: 'Every day' });
  await web.page.getByRole('button', { name: 'Assign', exact: true }).click();

  await getDayCell(phone, '13 January').click();
  await getTaskRow(phone, '10:00', 'Temperature').click();
  await expect(phone.page.getByRole('textbox', { name: 'Temperature' })).toBeVisible();
});
