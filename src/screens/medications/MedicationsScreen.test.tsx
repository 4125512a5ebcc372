import { screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../test/interactions';
import { OWN_WARFARIN, renderTreatment } from '../../../test/medications';
import { TEST_NOW } from '../../../test/services';

const ON_OFF_REGIMEN = { type: 'onOff', daysOn: 14, daysOff: 7 } as const;

const OWN_BRIVUDINE = { origin: 'patient', drugId: 'brivudine', strength: '125 mg' } as const;

describe('Treatment tab', () => {
  it('shows the cycle day and the first rest day', async () => {
    await renderTreatment({ regimen: ON_OFF_REGIMEN, startDate: '2027-01-04' });

    expect(await screen.findByTestId('medication-card')).toHaveTextContent(
      /Cycle 1 · day 9 of 21Rest from 18 Jan/,
    );
  });

  it('says that a rest day has no dose', async () => {
    await renderTreatment({ regimen: ON_OFF_REGIMEN, startDate: '2026-12-27' });

    expect(await screen.findByTestId('medication-card')).toHaveTextContent(
      /Next dose 17 JanRest day: no dose today/,
    );
  });

  it('says not to take a held drug', async () => {
    await renderTreatment({ status: 'held' });

    expect(await screen.findByTestId('medication-card')).toHaveTextContent(/On hold: do not take/);
  });

  it('warns about brivudine that ended three weeks ago', async () => {
    const brivudine = { drugId: 'brivudine', startDate: '2026-12-16', endDate: '2026-12-22' };

    await renderTreatment({}, { ...brivudine, origin: 'patient' });

    expect(await screen.findByText('Dangerous with Brivudine')).toBeOnTheScreen();
  });

  it('lists a drug that the team marked as a mistake without its warning', async () => {
    await renderTreatment({}, { ...OWN_BRIVUDINE, status: 'stopped', retractedAt: TEST_NOW });

    await pressButton('Show 1 past drug');

    expect(await screen.findByText('Added by mistake')).toBeOnTheScreen();
    expect(screen.queryByText(/Dangerous with|call first/, { hidden: true })).toBeNull();
  });
});

describe('Drug Detail', () => {
  it('offers no edit or stop for a prescription', async () => {
    await renderTreatment({});

    await pressButton(/Capecitabine 500 mg/);

    expect(await screen.findByText('Only your care team can change or stop it.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Edit|Stop taking)$/ })).toBeNull();
  });

  it('sends the patient to the team instead of editing a drug with a red interaction', async () => {
    await renderTreatment({}, OWN_BRIVUDINE);

    await pressButton(/Brivudine 125 mg/);

    expect(await screen.findByText('Did you add it by mistake?')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
  });

  it('shows a dash for adherence until a dose is due', async () => {
    await renderTreatment({});

    await pressButton(/Capecitabine 500 mg/);

    expect(await screen.findByText('–')).toBeOnTheScreen();
  });

  it('removes a drug stopped offline, with its warning', async () => {
    const { services } = await renderTreatment({}, OWN_WARFARIN);
    await screen.findAllByText('1 interaction');
    services.server.dropRequests();

    await pressButton(/Warfarin 5 mg/);
    await pressButton('Stop taking');
    await pressButton('Stop this drug');

    expect(await screen.findByRole('button', { name: 'Show 1 past drug' })).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryByText('1 interaction')).toBeNull());
  });
});
