import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { pressButton } from '../../../test/interactions';
import { renderSchedule } from '../../../test/schedule';

function setWindowWidth(width: number): void {
  Dimensions.set({ window: { ...Dimensions.get('window'), width } });
}

function listDayNumbers(): number[] {
  return screen
    .getAllByLabelText(/January 2027/)
    .map(cell => Number(/\d+/.exec(cell.props.accessibilityLabel)));
}

describe('at 360 points', () => {
  beforeEach(() => setWindowWidth(360));

  it('shows the whole week', async () => {
    await renderSchedule();

    expect(listDayNumbers()).toEqual([11, 12, 13, 14, 15, 16, 17]);
  });
});

describe('at 320 points', () => {
  beforeEach(() => setWindowWidth(320));

  it('shows five days with today in the middle', async () => {
    await renderSchedule();

    expect(listDayNumbers()).toEqual([10, 11, 12, 13, 14]);
  });

  it('shows the previous five days once the selection leaves the page', async () => {
    await renderSchedule();
    fireEvent.press(screen.getByLabelText(/10 January 2027/));

    await pressButton('Previous day');

    expect(listDayNumbers()).toEqual([5, 6, 7, 8, 9]);
  });

  it('names the weekday in each cell of the month', async () => {
    await renderSchedule();

    fireEvent.press(screen.getByText('Month'));

    expect(await screen.findByLabelText(/31 January 2027/)).toHaveTextContent('Sun31');
  });
});
