import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../../test/render';
import { DateField } from './PickerFields';
import { ScaleField } from './ScaleField';
import { TextField } from './TextField';

it('reveals a password on request', async () => {
  await renderWithProviders(<TextField label="Password" secureTextEntry />);

  fireEvent.press(screen.getByRole('button', { name: 'Show what I type' }));

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

it('starts an empty date picker inside its range', async () => {
  await renderWithProviders(
    <DateField label="End" value={null} minimumDate="2027-02-01" onChange={jest.fn()} />,
  );

  fireEvent.press(screen.getByRole('button', { name: 'End, Choose' }));

  expect(screen.getByTestId('date-time-picker')).toHaveDisplayValue('2027-02-01');
});

it('gives an unanswered scale its minimum on the first press', async () => {
  const onChange = jest.fn();
  await renderWithProviders(
    <ScaleField label="Pain" value={null} min={0} max={10} onChange={onChange} />,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Increase: Pain' }));

  expect(onChange).toHaveBeenCalledWith(0);
});

it('stops a scale at its maximum', async () => {
  await renderWithProviders(
    <ScaleField label="Pain" value={10} min={0} max={10} onChange={jest.fn()} />,
  );

  expect(screen.getByRole('button', { name: 'Increase: Pain' })).toBeDisabled();
});
