import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../../test/render';
import { Button } from './Button';

it('ignores a second tap in the same frame while the first is pending', async () => {
  const onPress = jest.fn(() => new Promise(() => undefined));
  await renderWithProviders(<Button label="Taken" onPress={onPress} />);
  const button = screen.getByRole('button', { name: 'Taken' });

  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('shows the translation of a rejection’s code', async () => {
  await renderWithProviders(
    <Button label="Save" onPress={jest.fn().mockRejectedValue({ code: 'timeout' })} />,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText(/This is taking too long/)).toBeOnTheScreen();
});

it('never shows the technical message of an unknown error', async () => {
  await renderWithProviders(
    <Button label="Save" onPress={jest.fn().mockRejectedValue(new Error('SQLITE_BUSY'))} />,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByRole('status')).toHaveTextContent(
    'Something went wrong. Please try again.',
  );
});

it('removes the error message when a retry succeeds', async () => {
  const onPress = jest.fn().mockRejectedValueOnce({ code: 'timeout' }).mockResolvedValue(undefined);
  await renderWithProviders(<Button label="Save" onPress={onPress} />);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await screen.findByRole('status');

  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Save' })));

  expect(screen.queryByRole('status')).not.toBeOnTheScreen();
});

it('can be pressed again after a rejection', async () => {
  await renderWithProviders(
    <Button label="Save" onPress={jest.fn().mockRejectedValue({ code: 'timeout' })} />,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await screen.findByRole('status');

  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});
