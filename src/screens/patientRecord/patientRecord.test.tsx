import { createDoseConfirmation, createInitialDoseTasks, createMedication } from '@senda/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildMeasurement } from '../../../server/packages/domain/src/measurements/test/factories';
import { navigateTo, renderPatientApp } from '../../../test/render';
import { TEST_PASSWORD, TEST_PATIENT } from '../../../test/server';
import { TEST_NOW } from '../../../test/services';

const medication = createMedication(
  {
    id: 'e0000000-0000-4000-8000-000000000001',
    origin: 'prescribed',
    prescriberName: 'Elena Vidal',
  },
  {
    drugId: null,
    name: 'Capecitabine',
    strength: '500 mg',
    form: 'tablet',
    regimen: { type: 'daily' },
    doseTimes: [
      { time: '09:00', quantity: 4 },
      { time: '21:00', quantity: 3 },
    ],
    startDate: '2027-01-12',
    endDate: '2027-01-13',
    notes: '',
  },
  new Date(TEST_NOW),
);
const tasks = createInitialDoseTasks(medication, TEST_PATIENT, new Date(TEST_NOW));
const temperature = buildMeasurement({ type: 'temperature', value1: 36.8, takenAt: TEST_NOW });
const records = { medication: [medication], task: tasks, measurement: [temperature] };

function submitDeletionRequest(password: string): void {
  navigateTo('DeletionRequest');
  fireEvent.press(screen.getByRole('button', { name: 'Continue to deletion' }));
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.press(screen.getByRole('button', { name: 'Lock and delete my data' }));
}

function exportSummary(periodLabel: string): void {
  navigateTo('PatientRecord');
  fireEvent.press(screen.getByRole('button', { name: 'Export PDF summary' }));
  fireEvent.press(screen.getByRole('radio', { name: periodLabel }));
  fireEvent.press(screen.getByRole('button', { name: 'Create and share' }));
}

describe('adherence', () => {
  it('shows a dash while no dose has been due', async () => {
    await renderPatientApp(records);

    navigateTo('PatientRecord');

    expect(await screen.findByText('–')).toBeOnTheScreen();
  });

  it('counts a dose that becomes missed while the screen is open', async () => {
    const { services, runtime } = await renderPatientApp(records);
    await act(() =>
      runtime.enqueueOperation('dose.confirm', createDoseConfirmation(tasks[0], TEST_NOW)),
    );
    navigateTo('PatientRecord');
    await screen.findByText('100%');

    act(() => services.clock.setNow('2027-01-13T00:01:00+01:00'));

    expect(await screen.findByText('50%')).toBeOnTheScreen();
  });
});

describe('timeline', () => {
  it('shows only the chosen category', async () => {
    await renderPatientApp(records);
    navigateTo('Timeline');
    await screen.findByText(/^Capecitabine:/);

    fireEvent.press(screen.getByRole('radio', { name: 'Readings' }));

    await waitFor(() => expect(screen.queryByText(/^Capecitabine:/)).not.toBeOnTheScreen());
    expect(screen.getByText(/^Temperature: 36.8/)).toBeOnTheScreen();
  });

  it('marks a retracted reading in words', async () => {
    await renderPatientApp({ measurement: [{ ...temperature, retractedAt: TEST_NOW }] });

    navigateTo('Timeline');

    expect(await screen.findByText('Marked as a mistake')).toBeOnTheScreen();
  });
});

describe('export', () => {
  it('shares the summary of the chosen period', async () => {
    const { services } = await renderPatientApp();
    services.server.addRoute('get', '/export/summary', ({ query }) => ({
      fileName: 'summary.pdf',
      html: `${query.fromDate} to ${query.toDate}`,
    }));

    exportSummary('14 days');

    await waitFor(() =>
      expect(services.fileSharing.sharedFiles).toEqual([
        { fileName: 'summary.pdf', content: '2026-12-30 to 2027-01-12' },
      ]),
    );
  });

  it('says that it needs a connection', async () => {
    const { services } = await renderPatientApp();
    act(() => services.flightMode.set(true));

    exportSummary('14 days');

    expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
  });
});

describe('deletion request', () => {
  it('shows the locked state with the 30-day deadline', async () => {
    await renderPatientApp(records);

    submitDeletionRequest(TEST_PASSWORD);

    expect(await screen.findByText(/will erase the rest by 11 February 2027/)).toBeOnTheScreen();
  });

  it('is refused with a wrong password', async () => {
    await renderPatientApp(records);

    submitDeletionRequest('wrong password');

    expect(await screen.findByText('This is not your current password.')).toBeOnTheScreen();
  });
});
