import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState, type ReactElement } from 'react';
import { BackHandler, Keyboard } from 'react-native';
import { renderWithProviders } from '../../../../test/render';
import { Text } from '../content/Text';
import { Sheet, SheetScreen } from './Sheet';

function ScreenWithSheet(): ReactElement {
  const [drugName, setDrugName] = useState<string | null>('Capecitabine');
  return (
    <>
      <Text>Screen content</Text>
      <Sheet isOpen={drugName !== null} title="Stop this drug?" onClose={() => setDrugName(null)}>
        <Text>{drugName}</Text>
      </Sheet>
    </>
  );
}

it('hides the screen under it from screen readers', async () => {
  await renderWithProviders(<ScreenWithSheet />);

  expect(screen.getByText('Capecitabine')).toBeOnTheScreen();
  expect(screen.queryByText('Screen content')).toBeNull();
});

it('closes on Android’s back button', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderWithProviders(<ScreenWithSheet />);
  const [, handleBackPress] = addListener.mock.lastCall;

  act(() => void handleBackPress());

  expect(screen.getByText('Screen content')).toBeOnTheScreen();
});

it('keeps drawing its last content while it slides out', async () => {
  await renderWithProviders(<ScreenWithSheet />);

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(screen.getByText('Capecitabine', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('dismisses the keyboard of the route that a sheet route covers', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await renderWithProviders(
    <SheetScreen title="Confirm dose">
      <Text>Capecitabine</Text>
    </SheetScreen>,
  );

  expect(dismissKeyboard).toHaveBeenCalled();
});
