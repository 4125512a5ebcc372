import { screen } from '@testing-library/react';
import userEvent from '@testing-library/user-event';
import { expect, it, vi } from 'vitest';
import { createMessage } from '../../../../server/packages/domain/src/messages/test/factories';
import { renderWithProviders } from '../../../test/render';
import { api, queryClient } from '../../shared/api';
import { useThread } from './useThread';

function ThreadProbe() {
  const { entries, loadOlder } = useThread('patient');
  return (
    <button onClick={loadOlder}>
      {entries.map(({ message, status }) => `${message.sequence} ${status}`).join(', ')}
    </button>
  );
}

async function renderLatestPage() {
  const get = vi
    .spyOn(api, 'get')
    .mockResolvedValueOnce({ items: [createMessage(3)], hasMore: true, cursor: 7 });
  renderWithProviders(<ThreadProbe />);
  await screen.findByText('3 sent');
  return get;
}

it('fetches every page of changes since its cursor', async () => {
  const get = await renderLatestPage();
  get
    .mockResolvedValueOnce({
      items: [createMessage(3, { readAt: '2027-01-12T07:00:00.000Z' })],
      hasMore: true,
      cursor: 8,
    })
    .mockResolvedValueOnce({ items: [createMessage(4)], hasMore: false, cursor: 9 });

  void queryClient.invalidateQueries();

  expect(await screen.findByText('3 read, 4 sent')).toBeVisible();
  expect(get).toHaveBeenLastCalledWith('/messages', { query: { patientId: 'patient', since: 8 } });
});

it('leaves out a changed message that precedes the loaded page', async () => {
  const get = await renderLatestPage();
  get.mockResolvedValueOnce({
    items: [createMessage(1), createMessage(4)],
    hasMore: false,
    cursor: 8,
  });

  void queryClient.invalidateQueries();

  expect(await screen.findByText('3 sent, 4 sent')).toBeVisible();
});

it('adds an older page before the loaded messages', async () => {
  const get = await renderLatestPage();
  get.mockResolvedValueOnce({
    items: [createMessage(1), createMessage(2)],
    hasMore: false,
    cursor: 7,
  });

  await userEvent.click(screen.getByRole('button'));

  expect(await screen.findByText('1 sent, 2 sent, 3 sent')).toBeVisible();
});
