import { ApiError } from '@senda/api-client';
import { screen } from '@testing-library/react';
import userEvent from '@testing-library/user-event';
import { expect, it, vi } from 'vitest';
import { renderWithProviders } from '../../../test/render';
import { QueryState } from './QueryState';

const NETWORK_ERROR = new ApiError(0, 'network_error', '');

function renderQuery(data: string | undefined, error: Error) {
  const refetch = vi.fn();
  renderWithProviders(
    <QueryState query={{ data, error, isFetching: false, refetch }}>
      {name => <p>{name}</p>}
    </QueryState>,
  );
  return refetch;
}

it('offers a retry when the first load fails', async () => {
  const refetch = renderQuery(undefined, NETWORK_ERROR);

  await userEvent.click(screen.getByRole('button', { name: 'Try again' }));

  expect(refetch).toHaveBeenCalledOnce();
});

it('keeps loaded data, marked as out of date, when a refetch fails', () => {
  renderQuery('Carmen Ortega', NETWORK_ERROR);

  expect(screen.getByText('Carmen Ortega')).toBeVisible();
  expect(screen.getByText(/may be out of date/)).toBeVisible();
});

it.each([404, 423])('removes loaded data when a refetch answers %i', status => {
  renderQuery('Carmen Ortega', new ApiError(status, 'not_found', ''));

  expect(screen.queryByText('Carmen Ortega')).not.toBeInTheDocument();
});
