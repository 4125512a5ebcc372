import { act, fireEvent, screen } from '@testing-library/react-native';

export function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

export async function pressButton(name: string | RegExp): Promise<void> {
  const button = await findButton(name);
  // React Navigation updates state in a microtask, which only an asynchronous act() covers.
  await act(async () => {
    fireEvent.press(button);
  });
}

export async function pickValue(fieldName: RegExp, value: string) {
  await pressButton(fieldName);
  fireEvent.changeText(screen.getByTestId('date-time-picker'), value);
}
