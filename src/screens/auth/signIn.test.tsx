import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ApiError } from '@senda/api-client';
import { navigateTo, renderApp } from '../../../test/render';
import {
  TEST_PASSWORD,
  TEST_PATIENT_ACCOUNT,
  TEST_PROFESSIONAL_ACCOUNT,
  TEST_RECOVERY_CODE,
} from '../../../test/server';

function submitSignIn(email: string, password: string): void {
  navigateTo('SignIn');
  fireEvent.changeText(screen.getByLabelText('E-mail'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

function submitRecovery(): void {
  fireEvent.changeText(screen.getByLabelText('Recovery code'), TEST_RECOVERY_CODE);
  fireEvent.changeText(screen.getByLabelText('New password'), 'blue mountain evening');
  fireEvent.press(screen.getByRole('button', { name: 'Save and sign in' }));
}

describe('sign-in', () => {
  it('ignores the capital and the trailing space that a keyboard adds to an e-mail', async () => {
    await renderApp();

    submitSignIn('Carmen@example.org ', TEST_PASSWORD);

    expect(await screen.findByRole('tab', { name: 'Schedule' })).toBeSelected();
  });

  it('reports a wrong password', async () => {
    await renderApp();

    submitSignIn(TEST_PATIENT_ACCOUNT.email, 'wrong password');

    expect(await screen.findByText('The e-mail or password is not right.')).toBeOnTheScreen();
  });

  it('sends the authenticator code once the server has asked for it', async () => {
    const { services } = await renderApp();
    services.server.addRoute('post', '/auth/login', ({ body }) => {
      throw new ApiError(
        401,
        body.totpCode === '123456' ? 'totp_invalid' : 'totp_required',
        'totpCode',
      );
    });
    submitSignIn(TEST_PROFESSIONAL_ACCOUNT.email, TEST_PASSWORD);

    fireEvent.changeText(await screen.findByLabelText('Authenticator code'), '123456');
    fireEvent.press(await screen.findByRole('button', { name: 'Sign in', disabled: false }));

    expect(await screen.findByText(/That code is not right/)).toBeOnTheScreen();
  });
});

describe('password recovery', () => {
  it('requires a patient’s birth date', async () => {
    await renderApp();
    navigateTo('PasswordRecovery');

    submitRecovery();

    expect(await screen.findByText(/Enter a real date/)).toBeOnTheScreen();
  });

  it('needs no birth date from staff', async () => {
    const { services } = await renderApp();
    navigateTo('PasswordRecovery');
    fireEvent.press(screen.getByRole('radio', { name: 'Hospital staff' }));

    submitRecovery();

    await waitFor(() => expect(services.server.countRequests('POST /auth/recovery')).toBe(1));
  });
});
