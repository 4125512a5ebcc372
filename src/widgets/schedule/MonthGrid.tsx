import { getIsoWeekday, getMonthStart } from '@senda/domain';
import { spacing } from '@senda/theme';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMonthRows } from '../../features/schedule/calendarLayout';
import { capitalizeText, useFormatter } from '../../shared/localisation';
import { Card, Divider, IconButton, Text, useIsNarrowScreen } from '../../shared/ui';
import { CalendarRow } from './CalendarRow';
import { DayCell, MAX_CELL_FONT_SCALE, type CalendarProps } from './DayCell';
import { DayStatusMark } from './DayStatusMark';
import { SwipeArea } from './SwipeArea';

const LEGEND_STATUSES = ['done', 'partial', 'missed'] as const;

function WeekdayHeader({ dates }: { dates: string[] }): ReactElement {
  const { formatWeekday } = useFormatter();
  return (
    <View aria-hidden>
      <CalendarRow
        dates={dates}
        renderDate={localDate => (
          <Text
            variant="caption"
            color="textMuted"
            align="center"
            maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
          >
            {formatWeekday(getIsoWeekday(localDate), 'narrow')}
          </Text>
        )}
      />
    </View>
  );
}

/** On a narrow screen a column is not one weekday, so each cell names its own. */
export function MonthGrid(props: CalendarProps): ReactElement {
  const { t } = useTranslation('schedule');
  const { today, formatDate } = useFormatter();
  const isNarrow = useIsNarrowScreen();
  const monthStart = getMonthStart(props.selectedDate);
  const rows = useMonthRows(monthStart);
  const [firstRow = []] = rows;

  function selectMonth(monthOffset: number): void {
    const nextMonthStart = getMonthStart(monthStart, monthOffset);
    props.onSelectDate(nextMonthStart === getMonthStart(today) ? today : nextMonthStart);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconButton
          icon={ChevronLeft}
          label={t('calendar.previousMonth')}
          variant="plain"
          onPress={() => selectMonth(-1)}
        />
        <Text variant="heading" align="center" isHeading style={styles.title}>
          {capitalizeText(formatDate(monthStart, 'monthYear'))}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={t('calendar.nextMonth')}
          variant="plain"
          onPress={() => selectMonth(1)}
        />
      </View>
      {!isNarrow && <WeekdayHeader dates={firstRow} />}
      <SwipeArea onSwipe={selectMonth}>
        {rows.map(dates => (
          <Fragment key={dates[0]}>
            {isNarrow && <Divider />}
            <CalendarRow
              dates={dates}
              columnCount={firstRow.length}
              renderDate={localDate =>
                getMonthStart(localDate) === monthStart && (
                  <DayCell {...props} localDate={localDate} hasWeekday={isNarrow} />
                )
              }
            />
          </Fragment>
        ))}
      </SwipeArea>
      <View aria-hidden style={styles.legend}>
        {LEGEND_STATUSES.map(status => (
          <View key={status} style={styles.row}>
            <DayStatusMark status={status} />
            <Text variant="caption" color="textMuted">
              {t(`dayStatus.${status}`)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The cells need the card's whole width to be full-size targets at 320 and at 360 points.
  card: { gap: spacing.xs, paddingTop: spacing.xs, paddingHorizontal: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flex: 1 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
    paddingTop: spacing.xs,
  },
});
