import { addDays, getLocalTime } from '@senda/domain';
import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { MeasurementFormValues } from '../../features/measurements/useMeasurementForm';
import { useFormatter } from '../../shared/localisation';
import { useNow } from '../../shared/services';
import { DateField, TimeField } from '../../shared/ui';

const MAX_BACKDATING_DAYS = 90;

export function TakenAtFields({
  form,
}: {
  form: UseFormReturn<MeasurementFormValues>;
}): ReactElement {
  const { t } = useTranslation('measurements');
  const now = useNow();
  const { today, timeZone, formatTime } = useFormatter();
  const date = useController({ control: form.control, name: 'localDate' });
  const time = useController({ control: form.control, name: 'localTime' });
  const isNow = time.field.value === null && (date.field.value ?? today) === today;

  function updateField(name: 'localDate' | 'localTime', value: string): void {
    form.setValue(name, value, { shouldDirty: true });
    form.clearErrors('localTime');
  }

  return (
    <>
      <DateField
        label={t('entry.date')}
        value={date.field.value ?? today}
        minimumDate={addDays(today, -MAX_BACKDATING_DAYS)}
        maximumDate={today}
        onChange={value => updateField('localDate', value)}
      />
      <TimeField
        label={t('entry.time')}
        value={time.field.value ?? getLocalTime(now, timeZone)}
        displayValue={isNow ? t('entry.now', { time: formatTime(now) }) : undefined}
        error={time.fieldState.error?.message}
        onChange={value => updateField('localTime', value)}
      />
    </>
  );
}
