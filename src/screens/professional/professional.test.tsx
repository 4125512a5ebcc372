import { MINUTE_MS } from '@senda/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createAlert, renderProfessionalApp } from '../../../test/professionalMode';
import { navigateTo, renderApp } from '../../../test/render';
import { restartApp, TEST_PATIENT } from '../../../test/server';

const patientId = TEST_PATIENT.id;
const STOP_RULE = {
  sourceType: 'symptom',
  stopRuleDrugNames: [{ en: 'Capecitabine', es: 'Capecitabina' }],
};

async function fillClosureForm(): Promise<void> {
  navigateTo('Alert', { patientId, alertId: 'alert-1' });
  fireEvent.press(await screen.findByRole('radio', { name: 'Advice given' }));
  fireEvent.changeText(screen.getByLabelText('Note for the team'), 'Spoke to her.');
}

function submitClosure(): void {
  fireEvent.press(screen.getByRole('button', { name: 'Close alert' }));
}

describe('patient list', () => {
  it('filters the patients with alerts', async () => {
    await renderProfessionalApp([createAlert()]);
    await screen.findByText('Luis Serrano');

    fireEvent.press(screen.getByRole('radio', { name: 'With alerts' }));

    await screen.findByText(TEST_PATIENT.name);
    expect(screen.queryByText('Luis Serrano')).not.toBeOnTheScreen();
  });

  it('shows a new alert without a refresh', async () => {
    const alerts = [];
    const { services } = await renderProfessionalApp(alerts);
    await screen.findByText(TEST_PATIENT.name);

    alerts.push(createAlert());
    act(() => services.server.emitEvent('patient:changed', { patientId }));

    expect(await screen.findByText('Fever 38.4 °C')).toBeOnTheScreen();
  });

  it('has no patient to show after an offline restart, and says why', async () => {
    const { services } = await renderProfessionalApp();
    await screen.findByText(TEST_PATIENT.name);
    screen.unmount();
    services.flightMode.set(true);

    await renderApp({ services: restartApp(services) });

    expect(
      await screen.findByText(/not stored on this phone, so you need a connection/),
    ).toBeOnTheScreen();
  });
});

describe('patient folder', () => {
  it('calls the patient’s telephone', async () => {
    const { services } = await renderProfessionalApp();
    navigateTo('ProfessionalPatient', { patientId });

    fireEvent.press(await screen.findByRole('button', { name: 'Call' }));

    expect(services.telephone.callNumber).toHaveBeenCalledWith(TEST_PATIENT.phone);
  });

  it('deletes leftover files on the return to the tabs', async () => {
    const { services } = await renderProfessionalApp();
    navigateTo('ProfessionalPatient', { patientId });
    await screen.findByText(/Colon cancer/);
    services.fileStorage.sizeBytesByUri.set('file:///cache/rash.jpg', 1);

    fireEvent.press(screen.getByRole('button', { name: 'Back' }));

    await waitFor(() => expect(services.fileStorage.sizeBytesByUri.size).toBe(0));
  });

  it('closes when the care link ends', async () => {
    const { services } = await renderProfessionalApp();
    navigateTo('ProfessionalPatient', { patientId });
    await screen.findByText(/Colon cancer/);

    services.server.refuseRequests(404, 'not_found');
    act(() => services.server.emitEvent('access:changed'));

    await waitFor(() => expect(screen.queryByText(/Colon cancer/)).not.toBeOnTheScreen());
  });
});

describe('attachment', () => {
  function openFile(kind): void {
    const files = [{ owner: 'patient', id: 'file-1', kind, title: 'Rash' }];
    navigateTo('ProfessionalPatient', { patientId });
    navigateTo('FileViewer', { files, initialIndex: 0 });
  }

  it('is deleted from the phone when its viewer closes', async () => {
    const { sizeBytesByUri } = (await renderProfessionalApp()).services.fileStorage;
    openFile('pdf');
    await waitFor(() => expect(sizeBytesByUri.size).toBe(1));

    fireEvent.press(screen.getByRole('button', { name: 'Close' }));

    await waitFor(() => expect(sizeBytesByUri.size).toBe(0));
  });

  it('is not written to the phone when it is a photo', async () => {
    const { server, fileStorage } = (await renderProfessionalApp()).services;

    openFile('image');

    await waitFor(() => expect(server.countRequests('GET /attachments/file-1/content')).toBe(1));
    expect(fileStorage.downloadedUrls).toEqual([]);
  });
});

describe('alert', () => {
  it('becomes overdue as the clock passes its due time', async () => {
    const { services } = await renderProfessionalApp([createAlert()]);
    navigateTo('Alert', { patientId, alertId: 'alert-1' });
    await screen.findByText('Due in 30 min');

    act(() => services.clock.advanceBy(35 * MINUTE_MS));

    expect(screen.getByText('5 min overdue')).toBeOnTheScreen();
  });

  it('is not called closed when it is newer than a list that cannot be refetched', async () => {
    const { services } = await renderProfessionalApp();
    navigateTo('ProfessionalPatient', { patientId });
    await screen.findByText('No current treatment');
    services.server.dropRequests();

    navigateTo('Alert', { patientId, alertId: 'alert-1' });

    expect(await screen.findByText('No connection')).toBeOnTheScreen();
  });

  it('is assigned to the professional in one tap', async () => {
    await renderProfessionalApp([createAlert()]);
    navigateTo('Alert', { patientId, alertId: 'alert-1' });

    fireEvent.press(await screen.findByRole('button', { name: 'Assign to me' }));

    expect(await screen.findByText('Elena Vidal')).toBeOnTheScreen();
  });

  it('is closed with the chosen outcome and the note', async () => {
    const { closures } = await renderProfessionalApp([createAlert()]);
    await fillClosureForm();

    submitClosure();
    await screen.findByText('Alert closed');

    expect(closures).toEqual([
      { outcome: 'advice_given', note: 'Spoke to her.', occurrenceCount: 1 },
    ]);
  });

  it('cannot be closed without a decision on its stop rule', async () => {
    const { closures } = await renderProfessionalApp([createAlert(STOP_RULE)]);
    await fillClosureForm();

    submitClosure();

    await screen.findByText('Choose whether to continue or hold.');
    expect(closures).toEqual([]);
  });

  it('can record an admission without pausing follow-up', async () => {
    const { closures } = await renderProfessionalApp([createAlert()]);
    await fillClosureForm();
    fireEvent.press(screen.getByRole('radio', { name: 'Admitted' }));
    fireEvent.press(await screen.findByRole('switch', { name: /Pause follow-up/ }));

    submitClosure();
    await screen.findByText('Alert closed');

    expect(closures).toMatchObject([{ outcome: 'admitted', pausesFollowUp: false }]);
  });

  it('sends the decision on its stop rule', async () => {
    const { closures } = await renderProfessionalApp([createAlert(STOP_RULE)]);
    await fillClosureForm();
    fireEvent.press(screen.getByRole('radio', { name: 'Hold until it is resumed' }));

    submitClosure();
    await screen.findByText('Alert closed');

    expect(closures).toMatchObject([{ stopRuleDecision: 'hold' }]);
  });

  it('cannot be closed over an entry that joined it while the note was typed', async () => {
    const alert = createAlert();
    const { services } = await renderProfessionalApp([alert]);
    await fillClosureForm();

    alert.occurrences.push({ ...alert.occurrences[0], sourceId: 'source-2' });
    act(() => services.server.emitEvent('patient:changed', { patientId }));

    await screen.findByText('A new entry has joined this alert');
    expect(screen.getByRole('button', { name: 'Close alert' })).toBeDisabled();
  });
});
