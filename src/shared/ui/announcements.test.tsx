import { NavigationContext } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { Banner } from './content/Banner';
import { FieldMessage } from './fields/FieldMessage';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);

beforeEach(() => announce.mockClear());
afterEach(() => jest.restoreAllMocks());

it('reads a field’s error to VoiceOver', () => {
  render(<FieldMessage error="Enter 34 to 43 °C" />);

  expect(announce).toHaveBeenCalledWith('Enter 34 to 43 °C', { queue: true });
});

it('reads a danger banner to VoiceOver', () => {
  render(<Banner tone="danger" title="Not saved" message="Call your team" />);

  expect(announce).toHaveBeenCalledWith('Not saved. Call your team', { queue: true });
});

it('does not read an informative banner', () => {
  render(<Banner message="Take it with food" />);

  expect(announce).not.toHaveBeenCalled();
});

it('does not read a banner of a covered route', () => {
  render(
    <NavigationContext value={{ isFocused: () => false }}>
      <Banner tone="danger" title="Not saved" />
    </NavigationContext>,
  );

  expect(announce).not.toHaveBeenCalled();
});

it('leaves the announcement to the live region on Android', () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  render(<FieldMessage error="Enter 34 to 43 °C" />);

  expect(announce).not.toHaveBeenCalled();
});
