import { DAYS_PER_WEEK } from '@senda/domain';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { DrugFormControl } from '../../../features/medications/drugFormValues';
import { capitalizeText, useFormatter } from '../../../shared/localisation';
import { Card, Chip, ChipGroup, FieldMessage, Text } from '../../../shared/ui';

export function WeekdayField({ control }: { control: DrugFormControl }): ReactElement {
  const { t } = useTranslation('medications');
  const { firstWeekday, formatWeekday } = useFormatter();
  const { field, fieldState } = useController({ control, name: 'regimen.weekdays' });
  const { value: chosenWeekdays, onChange } = field;
  const weekdays = Array.from(
    { length: DAYS_PER_WEEK },
    (_, index) => ((firstWeekday - 1 + index) % DAYS_PER_WEEK) + 1,
  );

  function toggleWeekday(weekday: number): void {
    const otherWeekdays = chosenWeekdays.filter(day => day !== weekday);
    onChange(chosenWeekdays.includes(weekday) ? otherWeekdays : [...otherWeekdays, weekday].sort());
  }

  return (
    <Card>
      <Text variant="bodyMedium">{t('form.schedule.weekdays')}</Text>
      <ChipGroup label={t('form.schedule.weekdays')}>
        {weekdays.map(weekday => (
          <Chip
            key={weekday}
            role="checkbox"
            label={capitalizeText(formatWeekday(weekday, 'short'))}
            accessibilityLabel={formatWeekday(weekday, 'long')}
            isSelected={chosenWeekdays.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
      </ChipGroup>
      <FieldMessage error={fieldState.error && t('form.schedule.missingWeekdays')} />
    </Card>
  );
}
