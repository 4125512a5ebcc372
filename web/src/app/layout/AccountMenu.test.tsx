import { screen } from '@testing-library/react';
import userEvent from '@testing-library/user-event';
import { expect, it, vi } from 'vitest';
import { renderWithProviders } from '../../../test/render';
import { api } from '../../shared/api';
import { UnsavedChangesGuard } from '../../shared/forms';
import { AccountMenu } from './AccountMenu';

async function chooseSignOut({ isDirty }) {
  const post = vi.spyOn(api, 'post').mockReturnValue(new Promise(() => undefined));
  renderWithProviders(
    <>
      <AccountMenu onNavigate={vi.fn()} />
      <UnsavedChangesGuard isDirty={isDirty} />
    </>,
  );
  await userEvent.click(screen.getByRole('button', { name: /Marta Vidal/ }));
  await userEvent.click(await screen.findByText('Sign out'));
  return post;
}

it('signs out at once when nothing is unsaved', async () => {
  expect(await chooseSignOut({ isDirty: false })).toHaveBeenCalledWith('/auth/logout');
});

it('signs out only after unsaved input is discarded', async () => {
  const post = await chooseSignOut({ isDirty: true });
  expect(post).not.toHaveBeenCalled();

  await userEvent.click(screen.getByRole('button', { name: /^Discard/ }));

  expect(post).toHaveBeenCalledWith('/auth/logout');
});
