import { addDays, listDatesInRange } from '@senda/domain';
import type { ReactElement } from 'react';
import { useDayStripRange } from '../../features/schedule/calendarLayout';
import { CalendarRow } from './CalendarRow';
import { DayCell, type CalendarProps } from './DayCell';
import { SwipeArea } from './SwipeArea';

export function DayStrip(props: CalendarProps): ReactElement {
  const { selectedDate, onSelectDate } = props;
  const dates = listDatesInRange(useDayStripRange(selectedDate));
  return (
    <SwipeArea onSwipe={offset => onSelectDate(addDays(selectedDate, offset * dates.length))}>
      <CalendarRow
        dates={dates}
        renderDate={localDate => <DayCell {...props} localDate={localDate} hasWeekday />}
      />
    </SwipeArea>
  );
}
