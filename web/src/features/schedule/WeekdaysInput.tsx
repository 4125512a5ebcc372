import { Checkbox, Group, type CheckboxGroupProps } from '@mantine/core';
import type { ReactNode } from 'react';
import { useFormat } from '../../shared/format';

export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** Its values are ISO weekday numbers as strings. */
export function WeekdaysInput(props: Omit<CheckboxGroupProps, 'children'>): ReactNode {
  const { formatWeekday } = useFormat();
  return (
    <Checkbox.Group {...props}>
      <Group gap="sm" my={4}>
        {ISO_WEEKDAYS.map(weekday => (
          <Checkbox key={weekday} value={String(weekday)} label={formatWeekday(weekday)} />
        ))}
      </Group>
    </Checkbox.Group>
  );
}
