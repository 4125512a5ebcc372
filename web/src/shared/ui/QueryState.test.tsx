import { ApiError } from '@senda/api-client';
import { useQuery } from '@tanstack/react-query';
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

function QueryText({ name, fetchText }: { name: string; fetchText: () => Promise<string> }) {
  const query = useQuery({ queryKey: [name], queryFn: fetchText });
  return <QueryState query={query}>{text => <p>{text}</p>}</QueryState>;
}

function createFetchThatFailsOnce(text: string) {
  return vi.fn().mockRejectedValueOnce(new Error('Simulated')).mockResolvedValue(text);
}

it('offers a retry when the first load fails', async () => {
  const refetch = renderQuery(undefined, NETWORK_ERROR);

  await userEvent.click(screen.getByRole('button', { name: 'Try again' }));

  expect(refetch).toHaveBeenCalledOnce();
});

it('retries every failed query of the page with one click', async () => {
  renderWithProviders(
    <>
      <QueryText name="patient" fetchText={createFetchThatFailsOnce('Carmen Ortega')} />
      <QueryText name="drug" fetchText={createFetchThatFailsOnce('Capecitabine')} />
    </>,
  );
  const [firstRetryButton] = await screen.findAllByRole('button', { name: 'Try again' });

  await userEvent.click(firstRetryButton);

  expect(await screen.findByText('Capecitabine')).toBeVisible();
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
