import { addDays, DAYS_PER_WEEK, getWeekRange, listDatesInRange } from '@senda/domain';
import type { ReactElement } from 'react';
import { useFormatter } from '../../shared/localisation';
import { DayCell, type CalendarProps } from './DayCell';
import { SwipeArea } from './SwipeArea';
import { WeekRow } from './WeekRow';

export function WeekStrip(props: CalendarProps): ReactElement {
  const { selectedDate, onSelectDate } = props;
  const { firstWeekday } = useFormatter();
  return (
    <SwipeArea onSwipe={offset => onSelectDate(addDays(selectedDate, offset * DAYS_PER_WEEK))}>
      <WeekRow
        dates={listDatesInRange(getWeekRange(selectedDate, firstWeekday))}
        renderDate={localDate => <DayCell {...props} localDate={localDate} hasWeekday />}
      />
    </SwipeArea>
  );
}
