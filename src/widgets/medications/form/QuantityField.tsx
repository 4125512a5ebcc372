import { getDoseUnitName, MAX_DOSE_QUANTITY, parseDecimalInput } from '@senda/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { DrugFormControl } from '../../../features/medications/drugFormValues';
import { useFormatter } from '../../../shared/localisation';
import { FormTextField } from '../../../shared/ui';

interface QuantityFieldProps {
  control: DrugFormControl;
  name: 'regimen.quantity' | `doseTimes.${number}.quantity`;
  label: string;
}

export function QuantityField({ control, name, label }: QuantityFieldProps): ReactElement {
  const { t } = useTranslation('medications');
  const { language } = useFormatter();
  const [form, quantity] = useWatch({ control, name: ['form', name] });
  return (
    <FormTextField
      control={control}
      name={name}
      label={label}
      suffix={getDoseUnitName(form, parseDecimalInput(quantity) ?? 0, language)}
      invalidMessage={t('form.schedule.invalidQuantity', { max: MAX_DOSE_QUANTITY })}
      inputMode="decimal"
      returnKeyType="done"
      maxLength={6}
      selectTextOnFocus
    />
  );
}
