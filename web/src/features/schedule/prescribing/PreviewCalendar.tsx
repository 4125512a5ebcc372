import { ActionIcon, Group, Text, VisuallyHidden } from '@mantine/core';
import {
  addDays,
  DAYS_PER_WEEK,
  getWeekRange,
  ISO_WEEKDAYS,
  listDatesInRange,
} from '@senda/domain';
import { ChevronLeft, ChevronRight } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../shared/format';
import classes from './PreviewCalendar.module.css';
import type { PrescriptionPreview } from './previewPrescription';

/** Shows a 28-day cycle and the start of the next, whichever weekday it begins on. */
const WEEKS_PER_PAGE = 6;
const DAYS_PER_PAGE = WEEKS_PER_PAGE * DAYS_PER_WEEK;
const MONDAY = 1;

export function PreviewCalendar({
  preview,
  today,
}: {
  preview: PrescriptionPreview;
  today: string;
}): ReactNode {
  const { t } = useTranslation('schedule');
  const { formatDate, formatWeekday } = useFormat();
  const [pageIndex, setPageIndex] = useState(0);
  const { startDate } = preview.medication;
  const firstWeek = getWeekRange(startDate > today ? startDate : today, MONDAY);
  const fromDate = addDays(firstWeek.fromDate, pageIndex * DAYS_PER_PAGE);
  const toDate = addDays(fromDate, DAYS_PER_PAGE - 1);
  const doses = preview.listDoses({ fromDate, toDate });
  const weeks = Array.from({ length: WEEKS_PER_PAGE }, (_, weekIndex) =>
    listDatesInRange(getWeekRange(addDays(fromDate, weekIndex * DAYS_PER_WEEK), MONDAY)),
  );

  function renderDay(localDate: string): ReactNode {
    const count = doses.filter(dose => dose.localDate === localDate).length;
    const dayOfMonth = Number(localDate.slice(8));
    return (
      <td
        key={localDate}
        className={classes.day}
        data-has-doses={count > 0}
        data-today={localDate === today}
      >
        <div aria-hidden>
          {dayOfMonth === 1 ? formatDate(localDate, 'short') : dayOfMonth}
          <div className={classes.doses}>
            {Array.from({ length: count }, (_, index) => (
              <span key={index} />
            ))}
          </div>
        </div>
        <VisuallyHidden>
          {t('preview.day', { date: formatDate(localDate, 'short'), count })}
        </VisuallyHidden>
      </td>
    );
  }

  return (
    <div>
      <Group justify="space-between" wrap="nowrap" gap={0}>
        <ActionIcon
          aria-label={t('preview.earlier')}
          disabled={pageIndex === 0}
          onClick={() => setPageIndex(pageIndex - 1)}
        >
          <ChevronLeft size={18} />
        </ActionIcon>
        <Text fw={600}>{`${formatDate(fromDate, 'short')} – ${formatDate(toDate)}`}</Text>
        <ActionIcon aria-label={t('preview.later')} onClick={() => setPageIndex(pageIndex + 1)}>
          <ChevronRight size={18} />
        </ActionIcon>
      </Group>
      <table className={classes.calendar} aria-label={t('preview.calendar')}>
        <thead>
          <tr>
            {ISO_WEEKDAYS.map(weekday => (
              <th key={weekday} scope="col">
                {formatWeekday(weekday)}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {weeks.map(dates => (
            <tr key={dates[0]}>{dates.map(renderDay)}</tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}
