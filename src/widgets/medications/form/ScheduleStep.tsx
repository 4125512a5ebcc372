import { MAX_AS_NEEDED_PER_DAY, type Drug } from '@senda/domain';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { Controller, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  OWN_REGIMEN_TYPES,
  type DrugFormControl,
} from '../../../features/medications/drugFormValues';
import { useFormatter } from '../../../shared/localisation';
import { Banner, Card, FieldMessage, SegmentedControl, Stepper } from '../../../shared/ui';
import { DoseTimeFields } from './DoseTimeFields';
import { QuantityField } from './QuantityField';
import { WeekdayField } from './WeekdayField';

function AsNeededFields({ control }: { control: DrugFormControl }): ReactElement {
  const { t } = useTranslation('medications');
  return (
    <Card>
      <QuantityField
        control={control}
        name="regimen.quantity"
        label={t('form.schedule.quantityEachTime')}
      />
      <Controller
        control={control}
        name="regimen.maxPerDay"
        render={({ field: { value, onChange } }) => (
          <Stepper
            label={t('form.schedule.maxPerDay')}
            value={value}
            min={1}
            max={MAX_AS_NEEDED_PER_DAY}
            onChange={onChange}
          />
        )}
      />
      <FieldMessage hint={t('form.schedule.asNeededHint')} />
    </Card>
  );
}

interface ScheduleStepProps {
  control: DrugFormControl;
  drug: Drug | null;
}

export function ScheduleStep({ control, drug }: ScheduleStepProps): ReactElement {
  const { t } = useTranslation('medications');
  const { language } = useFormatter();
  const { field, fieldState } = useController({ control, name: 'regimen.type' });
  const { value: regimenType, onChange } = field;
  const usualSchedule = drug?.usualSchedule[language] ?? '';
  return (
    <>
      {usualSchedule !== '' && (
        <Banner
          tone={drug?.category === 'anticancer' ? 'warning' : 'primary'}
          icon={Info}
          message={usualSchedule}
        />
      )}
      <SegmentedControl
        label={t('form.schedule.frequency')}
        options={OWN_REGIMEN_TYPES.map(type => ({
          value: type,
          label: t(`form.schedule.types.${type}`),
        }))}
        value={regimenType}
        onChange={onChange}
      />
      <FieldMessage error={fieldState.error && t('form.schedule.missingFrequency')} />
      {regimenType === 'weekdays' && <WeekdayField control={control} />}
      {(regimenType === 'daily' || regimenType === 'weekdays') && (
        <DoseTimeFields control={control} />
      )}
      {regimenType === 'asNeeded' && <AsNeededFields control={control} />}
    </>
  );
}
