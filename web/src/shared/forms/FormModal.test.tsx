import { act, screen } from '@testing-library/react';
import { expect, it, vi } from 'vitest';
import { renderWithProviders } from '../../../test/render';
import { FormModal } from './FormModal';

function renderModal(props) {
  return renderWithProviders(
    <FormModal title="Prescribe" submitLabel="Save" onSubmit={vi.fn()} onClose={vi.fn()} {...props}>
      Fields
    </FormModal>,
  );
}

it('asks before a navigation discards input', async () => {
  const router = renderModal({ isDirty: true });

  await act(() => router.navigate('/alerts'));

  expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeVisible();
});

it('asks before a reload discards input', () => {
  renderModal({ isDirty: true });
  const event = new Event('beforeunload', { cancelable: true });

  window.dispatchEvent(event);

  expect(event.defaultPrevented).toBe(true);
});

it('does not block the navigation that ends a save', async () => {
  const router = renderModal({ isDirty: true, isPending: true });

  await act(() => router.navigate('/alerts'));

  expect(router.state.location.pathname).toBe('/alerts');
});
