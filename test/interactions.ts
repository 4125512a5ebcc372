import { act, fireEvent, screen } from '@testing-library/react-native';

export async function pressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name });
  // React Navigation updates state in a microtask, which only an asynchronous act() covers.
  await act(async () => {
    fireEvent.press(button);
  });
}
