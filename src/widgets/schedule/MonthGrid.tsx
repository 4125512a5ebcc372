import { getIsoWeekday, getMonthStart, listMonthWeeks } from '@senda/domain';
import { spacing } from '@senda/theme';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { capitalizeText, useFormatter } from '../../shared/localisation';
import { Card, IconButton, Text } from '../../shared/ui';
import { DayCell, MAX_CELL_FONT_SCALE, type CalendarProps } from './DayCell';
import { DayStatusMark } from './DayStatusMark';
import { SwipeArea } from './SwipeArea';
import { WeekRow } from './WeekRow';

const LEGEND_STATUSES = ['done', 'partial', 'missed'] as const;

export function MonthGrid(props: CalendarProps): ReactElement {
  const { t } = useTranslation('schedule');
  const { today, firstWeekday, formatDate, formatWeekday } = useFormatter();
  const monthStart = getMonthStart(props.selectedDate);
  const weeks = listMonthWeeks(monthStart, firstWeekday);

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
      <View aria-hidden>
        <WeekRow
          dates={weeks[0] ?? []}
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
      <SwipeArea onSwipe={selectMonth}>
        {weeks.map(dates => (
          <WeekRow
            key={dates[0]}
            dates={dates}
            renderDate={localDate =>
              getMonthStart(localDate) === monthStart && (
                <DayCell {...props} localDate={localDate} />
              )
            }
          />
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
  card: { gap: spacing.xs, paddingTop: spacing.xs, paddingHorizontal: spacing.xs },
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
