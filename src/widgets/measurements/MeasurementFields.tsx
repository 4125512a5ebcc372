import {
  formatMeasurementNumber,
  MEASUREMENT_LIMITS,
  MEASUREMENT_UNIT_LABELS,
  type MeasurementType,
} from '@senda/domain';
import { spacing } from '@senda/theme';
import Annoyed from 'lucide-react-native/icons/annoyed';
import Frown from 'lucide-react-native/icons/frown';
import Laugh from 'lucide-react-native/icons/laugh';
import Meh from 'lucide-react-native/icons/meh';
import Smile from 'lucide-react-native/icons/smile';
import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MeasurementFormValues } from '../../features/measurements/useMeasurementForm';
import { useFormatter } from '../../shared/localisation';
import { Card, FieldMessage, FormTextField, Icon, OptionCard } from '../../shared/ui';
import { PainScale } from './PainScale';

interface MeasurementFieldsProps {
  type: MeasurementType;
  form: UseFormReturn<MeasurementFormValues>;
  onSubmit: () => void;
}

const CONDITION_OPTIONS = [
  { value: 5, icon: Laugh },
  { value: 4, icon: Smile },
  { value: 3, icon: Meh },
  { value: 2, icon: Annoyed },
  { value: 1, icon: Frown },
];

function ChoiceField({ type, form }: MeasurementFieldsProps): ReactElement {
  const { t } = useTranslation('measurements');
  const { language } = useFormatter();
  const { field, fieldState } = useController({ control: form.control, name: 'value1' });
  const value = field.value === '' ? null : Number(field.value);
  const error = fieldState.error?.message;

  function selectValue(nextValue: number): void {
    field.onChange(String(nextValue));
    form.clearErrors('value1');
  }

  if (type === 'pain') {
    return <PainScale value={value} error={error} onChange={selectValue} />;
  }
  return (
    <>
      <FieldMessage error={error} />
      <View role="radiogroup" aria-label={t('types.general_condition')} style={styles.options}>
        {CONDITION_OPTIONS.map(option => (
          <OptionCard
            key={option.value}
            title={formatMeasurementNumber(type, option.value, language)}
            isSelected={option.value === value}
            onPress={() => selectValue(option.value)}
            trailing={
              <Icon
                icon={option.icon}
                color={option.value === value ? 'primary' : 'textMuted'}
                size={28}
              />
            }
          />
        ))}
      </View>
    </>
  );
}

function NumberFields({ type, form, onSubmit }: MeasurementFieldsProps): ReactElement {
  const { t } = useTranslation('measurements');
  const { language } = useFormatter();
  const isPressure = type === 'systolic_diastolic';
  const inputProps = {
    control: form.control,
    size: 'large',
    suffix: MEASUREMENT_UNIT_LABELS[type][language],
    keyboardType: MEASUREMENT_LIMITS[type].isInteger ? 'number-pad' : 'decimal-pad',
    maxLength: 10,
    autoComplete: 'off',
    onChangeText: () => form.clearErrors(['value1', 'value2']),
  } as const;

  return (
    <Card>
      <FormTextField
        {...inputProps}
        name="value1"
        label={isPressure ? t('entry.systolic') : t(`types.${type}`)}
        autoFocus
        returnKeyType={isPressure ? 'next' : 'done'}
        submitBehavior={isPressure ? 'submit' : 'blurAndSubmit'}
        onSubmitEditing={isPressure ? () => form.setFocus('value2') : onSubmit}
      />
      {isPressure && (
        <FormTextField
          {...inputProps}
          name="value2"
          label={t('entry.diastolic')}
          returnKeyType="done"
          onSubmitEditing={onSubmit}
        />
      )}
    </Card>
  );
}

export function MeasurementFields(props: MeasurementFieldsProps): ReactElement {
  const isChoice = props.type === 'pain' || props.type === 'general_condition';
  return isChoice ? <ChoiceField {...props} /> : <NumberFields {...props} />;
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
});
