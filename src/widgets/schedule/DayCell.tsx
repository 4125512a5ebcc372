import { getDayStatus, getIsoWeekday, type Task } from '@senda/domain';
import { radius, sizes, spacing } from '@senda/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { capitalizeText, useFormatter } from '../../shared/localisation';
import { createThemedStyles, PressableSurface, Text } from '../../shared/ui';
import { DayStatusMark } from './DayStatusMark';

/** Seven cells must fit one row at any text size. */
export const MAX_CELL_FONT_SCALE = 1.2;

export interface CalendarProps {
  selectedDate: string;
  /** The tasks of the visible week or month. */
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
      style={[
        styles.cell,
        localDate === today && styles.todayCell,
        isSelected && styles.selectedCell,
      ]}
    >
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
    paddingVertical: spacing.xs,
    borderRadius: radius.tile,
    borderWidth: 1.5,
    borderColor: colors.transparent,
  },
  todayCell: { borderColor: colors.primary },
  selectedCell: { backgroundColor: colors.primaryTint },
}));
