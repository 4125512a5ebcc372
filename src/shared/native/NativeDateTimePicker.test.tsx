import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import type { DateTimePickerProps } from '../services/inputViews';
import { NativeDateTimePicker } from './NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

function renderPicker(overrides: Partial<DateTimePickerProps> = {}): DateTimePickerProps {
  const props: DateTimePickerProps = {
    mode: 'time',
    label: 'Taken at',
    value: '09:05',
    locale: 'en-GB',
    uses24HourClock: true,
    colorScheme: 'light',
    onChange: jest.fn(),
    onClose: jest.fn(),
    ...overrides,
  };
  render(<NativeDateTimePicker {...props} />);
  return props;
}

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.restoreAllMocks());

describe('on Android', () => {
  const openDialog = jest.mocked(DateTimePickerAndroid.open);

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  it('opens the dialog on the wall-clock time in UTC', () => {
    renderPicker();

    expect(openDialog.mock.lastCall[0]).toMatchObject({
      mode: 'time',
      value: new Date('2000-01-01T09:05:00Z'),
      timeZoneName: 'UTC',
      is24Hour: true,
    });
  });

  it('reports the chosen date as text', () => {
    const { onChange } = renderPicker({ mode: 'date', value: '2027-01-12' });

    openDialog.mock.lastCall[0].onValueChange({}, new Date('2027-03-28T12:00:00Z'));

    expect(onChange).toHaveBeenCalledWith('2027-03-28');
  });

  it('closes without a change when the dialog is dismissed', () => {
    const { onChange, onClose } = renderPicker();

    openDialog.mock.lastCall[0].onDismiss();

    expect(onClose).toHaveBeenCalledTimes(1);
    expect(onChange).not.toHaveBeenCalled();
  });

  it('does not reset the open dialog on a later render', () => {
    const props = renderPicker();

    screen.rerender(<NativeDateTimePicker {...props} value="09:06" onChange={jest.fn()} />);

    expect(openDialog).toHaveBeenCalledTimes(1);
  });
});

describe('on iOS', () => {
  it('selects the value that the inline picker starts on', () => {
    expect(renderPicker().onChange).toHaveBeenCalledWith('09:05');
  });

  it('reports the chosen time as text', () => {
    const { onChange } = renderPicker();

    jest
      .mocked(DateTimePicker)
      .mock.lastCall[0].onValueChange({}, new Date('2000-01-01T21:30:00Z'));

    expect(onChange).toHaveBeenLastCalledWith('21:30');
  });
});
