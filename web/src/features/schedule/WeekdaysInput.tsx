import { Checkbox, Group, type CheckboxGroupProps } from '@mantine/core';
import { ISO_WEEKDAYS } from '@senda/domain';
import type { ReactNode } from 'react';
import { useFormat } from '../../shared/format';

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
