import { fireEvent, screen } from '@testing-library/react-native';
import {
  createDrugRule,
  createReport,
} from '../../../server/packages/domain/src/symptoms/test/factories';
import { findButton, pressButton } from '../../../test/interactions';
import { parseMadridTime, renderSchedule, startTreatment, takeDose } from '../../../test/schedule';

const report = createReport(
  { drugRules: [createDrugRule()] },
  { createdAt: parseMadridTime('01-12 20:00').toISOString() },
);

/** The first dose was taken; the next two passed under the stop rule, on a phone that is offline. */
async function renderWithheldDoses(symptomReport = report) {
  const { server, setTime } = await renderSchedule({
    time: '01-13 10:00',
    records: {
      symptomReport: [symptomReport],
      task: takeDose(startTreatment(), '01-12 09:00').tasks,
    },
  });
  await findButton(/^09:00, Capecitabine/);
  server.dropRequests();
  setTime('01-13 12:01');
}

describe('a dose that is not taken under a stop rule', () => {
  it('reads as withheld on advice after its 3 h', async () => {
    await renderWithheldDoses();

    expect(await findButton(/^09:00, Capecitabine.*Withheld on advice/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/Dose missed/)).toBeNull();
  });

  it('does not lower adherence', async () => {
    await renderWithheldDoses();

    fireEvent.press(screen.getByRole('tab', { name: 'Treatment' }));

    expect(await screen.findByText('100% taken, last 30 days')).toBeOnTheScreen();
  });

  it('is named in the timeline', async () => {
    await renderWithheldDoses();

    await pressButton('Personal folder');

    expect(await screen.findAllByText('Capecitabine: dose withheld on advice')).toHaveLength(2);
  });

  it('is not offered again after the team lifts the rule', async () => {
    await renderWithheldDoses({
      ...report,
      status: 'closed',
      closedAt: parseMadridTime('01-13 09:30').toISOString(),
    });

    await pressButton(/^09:00, Capecitabine/);

    expect(await screen.findByText('Withheld on advice: do not take it now')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Taken' })).toBeNull();
  });

  it('can still be recorded as taken', async () => {
    await renderWithheldDoses();

    await pressButton(/^09:00, Capecitabine/);
    await pressButton('I have already taken it');

    expect(await findButton(/^09:00, Capecitabine.*Taken at/)).toBeOnTheScreen();
  });

  it('needs no answer while it is due', async () => {
    await renderSchedule({ time: '01-12 21:00', records: { symptomReport: [report] } });

    await pressButton('Open');

    expect(await screen.findByText(/You do not need to record it/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Skipped' })).toBeNull();
  });
});
