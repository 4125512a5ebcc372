import type { Tone } from '@senda/theme';
import { fireEvent, screen, waitForElementToBeRemoved } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { renderWithProviders } from '../../../../test/render';
import { Button } from '../controls/Button';
import { useToast } from './toastContext';

function ToastButton({ tone }: { tone: Tone }): ReactElement {
  const { showToast } = useToast();
  return (
    <Button
      label="Show"
      onPress={() =>
        showToast({ message: 'Message', tone, action: { label: 'Action', onPress: jest.fn() } })
      }
    />
  );
}

async function showToastAndTouchOutside(tone: Tone): Promise<void> {
  await renderWithProviders(<ToastButton tone={tone} />);
  fireEvent.press(screen.getByText('Show'));
  await screen.findByText('Action');
  fireEvent(screen.getByText('Show'), 'startShouldSetResponderCapture');
}

it('withdraws a success’s action when the user touches something else', async () => {
  await showToastAndTouchOutside('success');

  expect(screen.queryByText('Action')).not.toBeOnTheScreen();
});

it('stays for the time that the accessibility settings recommend', async () => {
  const { services } = await renderWithProviders(<ToastButton tone="danger" />);
  jest.mocked(services.getRecommendedTimeoutMs).mockResolvedValue(1);

  fireEvent.press(screen.getByText('Show'));

  await waitForElementToBeRemoved(() => screen.queryByText('Message'), { timeout: 3000 });
});

it('keeps an alert’s action when the user touches something else', async () => {
  await showToastAndTouchOutside('danger');

  expect(screen.getByText('Action')).toBeOnTheScreen();
});
