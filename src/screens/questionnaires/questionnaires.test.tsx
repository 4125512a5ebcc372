import { DAY_MS } from '@senda/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { weeklyCheckIn } from '../../../server/data/questionnaires/weeklyCheckIn';
import { STARTER_SYMPTOM_PROTOCOLS } from '../../../server/data/symptomProtocols';
import { pressButton } from '../../../test/interactions';
import { createMeasurementServices } from '../../../test/measurements';
import { navigateTo, renderApp, renderRestartedApp } from '../../../test/render';
import { restartApp, signInPatient } from '../../../test/server';
import type { TestServices } from '../../../test/services';

async function openCheckIn(services: TestServices) {
  await renderApp({ services });
  navigateTo('Questionnaire', { questionnaireKey: 'weekly-check-in' });
}

async function startCheckIn() {
  const services = await createMeasurementServices();
  services.server.publishContent(
    STARTER_SYMPTOM_PROTOCOLS.map(protocol => ({
      ...protocol,
      kind: 'symptomProtocol',
      version: 1,
    })),
  );
  const runtime = await signInPatient(services);
  await openCheckIn(services);
  await pressButton('Start');
  return { services, runtime };
}

async function reopenAfterRestart(services: TestServices, delayMs = 0) {
  screen.unmount();
  services.clock.advanceBy(delayMs);
  await openCheckIn(restartApp(services));
}

async function chooseAnswer(name: string) {
  fireEvent.press(await screen.findByRole('radio', { name }));
  await pressButton('Continue');
}

/** Scores 5 of 23. */
async function answerAllQuestions() {
  await chooseAnswer('No');
  await chooseAnswer('Yes, and I eat less');
  fireEvent.changeText(screen.getByLabelText('Your answer'), '0');
  await pressButton('Continue');
  await chooseAnswer('A little tender');
  await chooseAnswer('As usual');
  await chooseAnswer('2');
  await pressButton(/^Increase/);
  await pressButton('Finish');
}

describe('a questionnaire', () => {
  it('shows its score without the network', async () => {
    const { services } = await startCheckIn();
    act(() => services.flightMode.set(true));

    await answerAllQuestions();

    expect(await screen.findByLabelText('Score: 5 of 23')).toBeOnTheScreen();
  });

  it('offers the Symptom Wizard that matches an answer', async () => {
    await startCheckIn();
    await answerAllQuestions();

    await pressButton(/Report this symptom/);

    expect(await screen.findByText('Question 1')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: /^(Nausea|Feeling sick)/ })).toBeOnTheScreen();
  });

  it('sends the response and opens the Urgent screen after a red answer', async () => {
    const { services } = await startCheckIn();

    await chooseAnswer('Yes');

    expect(await screen.findByText(/need urgent attention\. Do not wait/)).toBeOnTheScreen();
    await waitFor(() =>
      expect(services.server.listRecords('questionnaireResponse')).toMatchObject([
        { alertLevel: 'red' },
      ]),
    );
  });

  it('shows the Urgent screen for a red answer that a full disk could not take', async () => {
    const { services } = await startCheckIn();
    services.sqlDriver.isDiskFull = true;

    await chooseAnswer('Yes');

    expect(await screen.findByText('This could not be sent')).toBeOnTheScreen();
  });

  it('keeps the answer of the previous question on going back', async () => {
    await startCheckIn();
    await chooseAnswer('No');

    await pressButton('Back');

    expect(await screen.findByRole('radio', { name: 'No' })).toBeChecked();
  });

  it('does not continue from a number outside its range', async () => {
    await startCheckIn();
    await chooseAnswer('No');
    await chooseAnswer('Not at all');

    fireEvent.changeText(screen.getByLabelText('Your answer'), '31');

    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  it('is scored by the version it began with when a newer one syncs meanwhile', async () => {
    const { services, runtime } = await startCheckIn();
    services.server.publishContent([
      {
        kind: 'questionnaire',
        key: 'weekly-check-in',
        version: 2,
        body: { ...weeklyCheckIn, scoringRule: 'percentage' },
      },
    ]);
    await act(() => runtime.sync.syncNow());

    await answerAllQuestions();

    expect(await screen.findByLabelText('Score: 5 of 23')).toBeOnTheScreen();
  });
});

describe('a draft', () => {
  it('resumes at its question after a restart', async () => {
    const { services } = await startCheckIn();
    await chooseAnswer('No');
    await reopenAfterRestart(services);

    await pressButton('Continue where I left off');

    expect(await screen.findByText('Question 2 of 7')).toBeOnTheScreen();
  });

  it('is offered on the Schedule when an answer would raise an alert', async () => {
    const { services } = await startCheckIn();
    await chooseAnswer('No');
    await chooseAnswer('Yes, and I can hardly eat or drink');

    await renderRestartedApp(services);

    expect(await screen.findByText('Weekly check-in: not sent')).toBeOnTheScreen();
  });

  it('expires after a day', async () => {
    const { services } = await startCheckIn();
    await chooseAnswer('No');

    await reopenAfterRestart(services, DAY_MS);

    expect(await screen.findByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });

  it('is not offered again once it is submitted', async () => {
    const { services } = await startCheckIn();
    await answerAllQuestions();
    await screen.findByLabelText('Score: 5 of 23');

    await reopenAfterRestart(services);

    expect(await screen.findByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });
});
