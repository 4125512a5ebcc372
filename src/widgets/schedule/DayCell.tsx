import { getDayStatus, getIsoWeekday, type Task } from '@senda/domain';
import { radius, sizes, spacing } from '@senda/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { capitalizeText, useFormatter } from '../../shared/localisation';
import { createThemedStyles, PressableSurface, Text } from '../../shared/ui';
import { DayStatusMark } from './DayStatusMark';

/** Seven cells must fit one row at any text size. */
export const MAX_CELL_FONT_SCALE = 1.2;

export interface CalendarProps {
  selectedDate: string;
  /** The tasks of the visible days. */
  tasks: Task[];
  now: Date;
  onSelectDate: (localDate: string) => void;
}

interface DayCellProps extends CalendarProps {
  localDate: string;
  hasWeekday?: boolean;
}

export function DayCell({
  localDate,
  selectedDate,
  tasks,
  now,
  onSelectDate,
  hasWeekday = false,
}: DayCellProps): ReactElement {
  const { t } = useTranslation('schedule');
  const { today, formatDate, formatWeekday } = useFormatter();
  const styles = useStyles();
  const status = getDayStatus(
    tasks.filter(task => task.localDate === localDate),
    now,
  );
  const isSelected = localDate === selectedDate;
  const dateText = formatDate(localDate, 'full');
  return (
    <PressableSurface
      accessibilityLabel={status === 'none' ? dateText : `${dateText}, ${t(`dayStatus.${status}`)}`}
      role="radio"
      aria-checked={isSelected}
      onPress={() => onSelectDate(localDate)}
      style={styles.cell}
    >
      <View
        style={[
          styles.highlight,
          localDate === today && styles.todayHighlight,
          isSelected && styles.selectedHighlight,
        ]}
      />
      {hasWeekday && (
        <Text
          variant="caption"
          color={isSelected ? 'primary' : 'textMuted'}
          maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
        >
          {capitalizeText(formatWeekday(getIsoWeekday(localDate), 'short'))}
        </Text>
      )}
      <Text
        variant={hasWeekday || isSelected ? 'bodyStrong' : 'bodyMedium'}
        color={isSelected ? 'primary' : 'text'}
        maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
      >
        {Number(localDate.slice(8))}
      </Text>
      <DayStatusMark status={status} />
    </PressableSurface>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    minHeight: sizes.minTarget,
    paddingVertical: 6,
  },
  // Narrower than the target, which reaches the edge of the month's card.
  highlight: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 3,
    right: 3,
    borderRadius: radius.tile,
    borderWidth: 1.5,
    borderColor: colors.transparent,
  },
  todayHighlight: { borderColor: colors.primary },
  selectedHighlight: { backgroundColor: colors.primaryTint },
}));
