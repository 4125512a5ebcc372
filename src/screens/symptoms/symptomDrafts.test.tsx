import { HOUR_MS } from '@senda/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { findButton, pressButton } from '../../../test/interactions';
import { navigateTo, renderRestartedApp } from '../../../test/render';
import {
  answerQuestions,
  MILD_RASH_ANSWERS,
  PROTOCOL_CONTENT,
  renderSymptoms,
  startReport,
} from '../../../test/symptoms';

const NOTE_LABEL = 'Note for your team (optional)';
const RASH_BANNER_TITLE = 'Skin rash: report not sent';

/** Reaches the last step with a note and a photo. */
async function writeRashReport() {
  const phone = await renderSymptoms();
  await startReport('skin_rash', MILD_RASH_ANSWERS);
  fireEvent.changeText(screen.getByLabelText(NOTE_LABEL), 'On my arm');
  phone.services.filePicker.setNextFiles([{}]);
  await pressButton('Add a photo or video');
  await pressButton('Choose from gallery');
  await screen.findByText(/\d kB/i);
  return phone;
}

async function sendReport() {
  await pressButton('Send and see what to do');
  await screen.findByText('You can look after this at home');
}

describe('an unfinished symptom report', () => {
  it('is sent with its answers, note and photo after a restart', async () => {
    const { services } = await writeRashReport();
    const runtime = await renderRestartedApp(services);

    await pressButton('Finish report');
    await findButton('Remove Photo');
    await sendReport();

    expect(await runtime.records.getStore().listRecords('symptomReport')).toMatchObject([
      { answers: { length: 4 }, note: 'On my arm', attachmentIds: { length: 1 } },
    ]);
  });

  it('asks the questions again after an hour, and retains the note', async () => {
    const { services } = await writeRashReport();
    await renderRestartedApp(services, HOUR_MS);

    await pressButton('Finish report');
    await answerQuestions(MILD_RASH_ANSWERS);

    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('On my arm');
  });

  it('asks the questions again when the protocol has changed', async () => {
    const { services, restoreConnection } = await writeRashReport();
    services.server.publishContent(PROTOCOL_CONTENT.map(item => ({ ...item, version: 2 })));
    await restoreConnection();
    await renderRestartedApp(services);

    await pressButton('Finish report');

    expect(await screen.findByRole('radio', { name: /None of these/ })).not.toBeChecked();
  });

  it('says to call when a red flag was selected but not confirmed', async () => {
    const { services } = await renderSymptoms();
    await startReport('fever', []);
    fireEvent.press(await screen.findByRole('radio', { name: /Chills/ }));

    await renderRestartedApp(services);

    expect(await screen.findByText(/One of your answers is urgent/)).toBeOnTheScreen();
  });

  it('schedules a reminder', async () => {
    const { services } = await writeRashReport();

    expect(services.notifications.state.get().triggers[0].notification.title).toBe(
      'You left something unfinished',
    );
  });

  it('outlasts another report', async () => {
    const { services } = await writeRashReport();
    await renderRestartedApp(services);
    await startReport('fever', [/Chills or shivering/]);
    await screen.findByText('Call the oncology line now');

    navigateTo('Tabs', { screen: 'Symptoms' });

    expect(await screen.findByText(/report not sent/)).toHaveTextContent(RASH_BANNER_TITLE);
  });

  it('leaves no photo when it is discarded', async () => {
    const { services } = await writeRashReport();
    await renderRestartedApp(services);
    await pressButton('Discard');

    await pressButton('Discard report');

    await waitFor(() => expect(screen.queryByText(RASH_BANNER_TITLE)).not.toBeOnTheScreen());
    expect(services.fileStorage.sizeBytesByUri.size).toBe(0);
  });
});
