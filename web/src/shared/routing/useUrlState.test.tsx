import { act, screen } from '@testing-library/react';
import userEvent from '@testing-library/user-event';
import { expect, it } from 'vitest';
import { renderWithProviders } from '../../../test/render';
import { sessionStore } from '../session/sessionStore';
import { useUrlState } from './useUrlState';

function SearchButton() {
  const { getText, update } = useUrlState();
  return <button onClick={() => update({ q: 'Ortega' })}>{getText('q')}</button>;
}

async function searchPatient() {
  const router = renderWithProviders(<SearchButton />);
  await userEvent.click(screen.getByRole('button'));
  await screen.findByText('Ortega');
  return router;
}

it('keeps the search text out of the URL', async () => {
  const router = await searchPatient();

  expect(JSON.stringify(router.state.location)).not.toContain('Ortega');
});

it('restores the search text on Back', async () => {
  const router = await searchPatient();
  await act(() => router.navigate('/alerts'));

  await act(() => router.navigate(-1));

  expect(screen.getByRole('button')).toHaveTextContent('Ortega');
});

it('deletes the search text when the session ends', async () => {
  const router = await searchPatient();
  await act(() => router.navigate('/alerts'));

  act(() => sessionStore.setState({ status: 'signedOut', wasEndedByServer: true }));
  await act(() => router.navigate(-1));

  expect(screen.getByRole('button')).toBeEmptyDOMElement();
});
