import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/render';
import {
  TEST_ACCESS_CODE,
  TEST_CENTRE,
  TEST_PASSWORD,
  TEST_PROFESSIONAL_ACCOUNT,
} from '../../../test/server';

function submitAccessCode(code: string, [day, month, year] = ['14', '3', '1958']): void {
  fireEvent.press(screen.getByRole('button', { name: 'Enter access code' }));
  fireEvent.changeText(screen.getByLabelText('Access code'), code);
  fireEvent.changeText(screen.getByLabelText('Day'), day);
  fireEvent.changeText(screen.getByLabelText('Month'), month);
  fireEvent.changeText(screen.getByLabelText('Year'), year);
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
}

async function submitRegistration(
  email = 'carmen@example.org',
  password = TEST_PASSWORD,
): Promise<void> {
  submitAccessCode(TEST_ACCESS_CODE);
  fireEvent.changeText(await screen.findByLabelText('E-mail'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.press(screen.getByRole('button', { name: 'Create account' }));
}

async function acceptConsent(): Promise<void> {
  fireEvent.press(await screen.findByRole('checkbox'));
  fireEvent.press(screen.getByRole('button', { name: 'Accept and continue' }));
}

describe('activation', () => {
  it('accepts a code typed in lower case with a dash', async () => {
    await renderApp();

    submitAccessCode('acde-2345');

    expect(await screen.findByText('Code accepted by Riverside Hospital')).toBeOnTheScreen();
  });

  it('rejects a valid code with another birth date', async () => {
    await renderApp();

    submitAccessCode(TEST_ACCESS_CODE, ['15', '3', '1958']);

    expect(await screen.findByText('Code not valid or expired')).toBeOnTheScreen();
  });

  it('shows the wrong-code text when attempts are blocked', async () => {
    const { services } = await renderApp();
    services.server.refuseRequests(429, 'too_many_attempts', { route: 'POST /activation' });

    submitAccessCode(TEST_ACCESS_CODE);

    expect(await screen.findByText('Code not valid or expired')).toBeOnTheScreen();
  });

  it('does not blame the code when the server is unreachable', async () => {
    const { services } = await renderApp();
    services.server.dropRequests();

    submitAccessCode(TEST_ACCESS_CODE);

    expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
  });

  it.each([
    ['31', '2', '1958'],
    ['14', '3', '58'],
  ])('rejects the birth date %s %s %s beside its fields', async (day, month, year) => {
    await renderApp();

    submitAccessCode(TEST_ACCESS_CODE, [day, month, year]);

    expect(await screen.findByText(/Enter a real date/)).toBeOnTheScreen();
  });
});

describe('registration', () => {
  it('rejects a short password', async () => {
    await renderApp();

    await submitRegistration('carmen@example.org', 'short');

    expect(await screen.findByText('Use at least 10 characters.')).toBeOnTheScreen();
  });

  it('reports an e-mail that has an account', async () => {
    await renderApp();

    await submitRegistration(TEST_PROFESSIONAL_ACCOUNT.email);

    expect(await screen.findByText(/already has an account/)).toBeOnTheScreen();
  });
});

describe('first consent', () => {
  it('cannot be accepted without the tick', async () => {
    await renderApp();

    await submitRegistration();

    expect(await screen.findByRole('button', { name: 'Accept and continue' })).toBeDisabled();
  });

  it('leads to the schedule', async () => {
    await renderApp();
    await submitRegistration();

    await acceptConsent();

    expect(await screen.findByRole('tab', { name: 'Schedule' })).toBeSelected();
  });

  it('clears the tick when the terms change before they are accepted', async () => {
    const { services } = await renderApp();
    await submitRegistration();
    await screen.findByText(TEST_CENTRE.consentTerms.en);
    services.server.centre = {
      ...TEST_CENTRE,
      consentVersion: 2,
      consentTerms: { en: 'Second terms', es: 'Segundas' },
    };

    await acceptConsent();

    await screen.findByText('Second terms');
    expect(screen.getByRole('checkbox')).not.toBeChecked();
  });
});
