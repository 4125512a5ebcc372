import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../test/interactions';
import { navigateTo } from '../../../test/render';
import { TEST_CENTRE } from '../../../test/server';
import {
  answerQuestions,
  MILD_RASH_ANSWERS,
  PROTOCOL_CONTENT,
  renderSymptoms,
  startReport,
} from '../../../test/symptoms';
import { queryActiveStopRules } from '../../features/symptoms/stopRules';

describe('symptom wizard', () => {
  it('gives self-care advice offline', async () => {
    await renderSymptoms();
    await pressButton('Report symptom');
    await pressButton('Skin rash');
    await answerQuestions(MILD_RASH_ANSWERS);

    await pressButton('Send and see what to do');

    expect(await screen.findByText(/A small rash often settles/)).toBeOnTheScreen();
  });

  it('discards the answers of an abandoned branch', async () => {
    const { listReports } = await renderSymptoms();
    await startReport('skin_rash', [/None of these/, /Much of my body/, /bothers me a lot/]);
    await pressButton('Back');
    await pressButton('Back');

    await answerQuestions(MILD_RASH_ANSWERS.slice(1));
    await pressButton('Send and see what to do');

    await screen.findByText('You can look after this at home');
    expect(await listReports()).toMatchObject([{ grade: 1, answers: { length: 4 } }]);
  });

  it('asks before it discards answers', async () => {
    await renderSymptoms();
    await startReport('skin_rash', []);
    fireEvent.press(await screen.findByRole('radio', { name: /Blisters/ }));
    await pressButton('Back');

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: /Discard/ })).toBeOnTheScreen();
  });

  it('keeps the answered version when a newer one syncs', async () => {
    const { services, listReports, restoreConnection } = await renderSymptoms();
    await startReport('skin_rash', MILD_RASH_ANSWERS);
    services.server.publishContent(PROTOCOL_CONTENT.map(item => ({ ...item, version: 2 })));
    await restoreConnection();

    await pressButton('Send and see what to do');

    await screen.findByText('You can look after this at home');
    expect(await listReports()).toMatchObject([{ protocolVersion: 1 }]);
  });

  it('requires a description for "Something else"', async () => {
    const { listReports } = await renderSymptoms();
    await startReport('other', [
      /None of these/,
      /None of these either/,
      /getting better/,
      /everything as usual/,
    ]);

    await pressButton('Send and see what to do');

    expect(screen.getByText('Write a few words about your symptom.')).toBeOnTheScreen();
    expect(await listReports()).toEqual([]);
  });

  it('shows the stop rule of an active drug offline', async () => {
    await renderSymptoms();
    await startReport('hand_foot_syndrome', [
      /None of these/,
      /Red or swollen/,
      /everything as usual/,
    ]);

    await pressButton('Send and see what to do');

    expect(await screen.findByText('Call your team before your next dose')).toBeOnTheScreen();
  });

  it('says to call now for a second amber symptom', async () => {
    await renderSymptoms(['gradeTwoRash']);

    await startReport('constipation', [/None of these/, /^2 days ago/, /now and then/]);

    expect(await screen.findByText(/You also reported “Skin rash”/)).toBeOnTheScreen();
  });
});

describe('urgent result', () => {
  it('follows a red flag at once, with the report saved', async () => {
    const { listReports } = await renderSymptoms();

    await startReport('fever', [/Chills or shivering/]);

    expect(await screen.findByText('Your team has not received this yet')).toBeOnTheScreen();
    expect(await listReports()).toMatchObject([{ action: 'urgent' }]);
  });

  it('still says to call when the report cannot be saved', async () => {
    const { services } = await renderSymptoms();
    services.sqlDriver.isDiskFull = true;

    await startReport('fever', [/Chills or shivering/]);

    expect(await screen.findByText('This could not be sent')).toBeOnTheScreen();
    expect(screen.getByText('Call the oncology line now')).toBeOnTheScreen();
    expect(screen.getByText(/Capecitabine: Call your team before/)).toBeOnTheScreen();
  });

  it('does not claim delivery of a report that the server refused', async () => {
    const { services, restoreConnection } = await renderSymptoms();
    await startReport('fever', [/Chills or shivering/]);
    await screen.findByText('Your team has not received this yet');
    services.server.rejectOperations('symptom.report', 'symptom_protocol_not_found');

    await restoreConnection();

    expect(await screen.findByText('This could not be sent')).toBeOnTheScreen();
  });

  it('puts emergency services first for chest pain', async () => {
    await renderSymptoms();

    await startReport('chest_pain', [/I have it now/]);

    expect(await screen.findByText('Call emergency services now')).toBeOnTheScreen();
  });
});

describe('emergency help', () => {
  it.each(['Schedule', 'Medications', 'Measurements', 'Symptoms', 'Messages'] as const)(
    "dials the centre's line from the %s tab",
    async tab => {
      const { services } = await renderSymptoms();
      navigateTo('Tabs', { screen: tab });
      await pressButton('SOS: emergency help');

      await pressButton('Call the oncology line');

      expect(services.telephone.callNumber).toHaveBeenCalledWith(TEST_CENTRE.urgentPhone);
    },
  );

  it('tells a discharged patient within team hours that nobody is watching', async () => {
    const { services, restoreConnection } = await renderSymptoms();
    services.server.updatePatient({ status: 'discharged' });
    await restoreConnection();

    await pressButton('SOS: emergency help');

    expect(screen.getByText('Nobody is watching the app now.')).toBeOnTheScreen();
  });

  it('says that nobody is watching once team hours end', async () => {
    const { services } = await renderSymptoms();
    await pressButton('SOS: emergency help');
    expect(screen.queryByText('Nobody is watching the app now.')).not.toBeOnTheScreen();

    await act(async () => services.clock.setNow('2027-01-12T14:00:00.000Z'));

    expect(screen.getByText('Nobody is watching the app now.')).toBeOnTheScreen();
  });
});

describe('report detail', () => {
  it('retracts a report without lifting its stop rule', async () => {
    const { runtime } = await renderSymptoms(['painfulHands']);
    await pressButton(/Sore hands or feet/);
    await pressButton('I entered this by mistake');

    await pressButton('Mark as a mistake');

    expect(await screen.findByText('Entered by mistake')).toBeOnTheScreen();
    expect(await queryActiveStopRules(runtime.records.getStore())).toHaveLength(1);
  });

  it('adds a photo to an urgent report afterwards', async () => {
    const { services, listReports } = await renderSymptoms(['feverWithChills']);
    services.filePicker.setNextFiles([{}]);
    await pressButton(/Fever/);
    await pressButton('Add a photo or video');
    await pressButton('Choose from gallery');

    await pressButton('Add to the report');

    await waitFor(async () => expect((await listReports())[0]?.attachmentIds).toHaveLength(1));
  });
});
