import { MAX_DOSE_TIMES } from '@senda/domain';
import { Fragment, type ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  resizeDoseTimes,
  type DrugFormControl,
} from '../../../features/medications/drugFormValues';
import { useFormatter } from '../../../shared/localisation';
import { Card, Divider, FieldMessage, FormTimeField, Stepper } from '../../../shared/ui';
import { QuantityField } from './QuantityField';

export function DoseTimeFields({ control }: { control: DrugFormControl }): ReactElement {
  const { t } = useTranslation('medications');
  const { formatLocalTime } = useFormatter();
  const { replace } = useFieldArray({ control, name: 'doseTimes' });
  const doseTimes = useWatch({ control, name: 'doseTimes' });
  return (
    <Card>
      <Stepper
        label={t('form.schedule.timesPerDay')}
        value={doseTimes.length}
        min={1}
        max={MAX_DOSE_TIMES}
        onChange={count => replace(resizeDoseTimes(doseTimes, count))}
      />
      {doseTimes.map(({ time }, index) => (
        <Fragment key={index}>
          <Divider />
          <FormTimeField
            control={control}
            name={`doseTimes.${index}.time`}
            label={t('form.schedule.doseTime', { number: index + 1 })}
          />
          {doseTimes.findIndex(other => other.time === time) < index && (
            <FieldMessage error={t('form.schedule.duplicateTime')} />
          )}
          <QuantityField
            control={control}
            name={`doseTimes.${index}.quantity`}
            label={t('form.schedule.quantityAt', { time: formatLocalTime(time) })}
          />
        </Fragment>
      ))}
    </Card>
  );
}
