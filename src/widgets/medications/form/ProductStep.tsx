import {
  drugFormSchema,
  isSameStrength,
  MAX_STRENGTH_LENGTH,
  type DrugPresentation,
} from '@senda/domain';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { DrugFormControl } from '../../../features/medications/drugFormValues';
import { Card, Chip, ChipGroup, FormTextField, Text } from '../../../shared/ui';

interface ProductStepProps {
  control: DrugFormControl;
  presentations: DrugPresentation[];
}

export function ProductStep({ control, presentations }: ProductStepProps): ReactElement {
  const { t } = useTranslation('medications');
  const { value: strength, onChange: setStrength } = useController({
    control,
    name: 'strength',
  }).field;
  const { value: form, onChange: setForm } = useController({ control, name: 'form' }).field;
  const knownStrengths = [...new Set(presentations.map(presentation => presentation.strength))];

  function chooseStrength(chosenStrength: string): void {
    const forms = presentations
      .filter(item => item.strength === chosenStrength)
      .map(item => item.form);
    setStrength(chosenStrength);
    setForm(forms.includes(form) ? form : forms[0]);
  }

  return (
    <>
      <Card>
        <Text variant="bodyStrong" isHeading>
          {t('form.product.strength')}
        </Text>
        {knownStrengths.length > 0 && (
          <ChipGroup label={t('form.product.usualStrengths')}>
            {knownStrengths.map(option => (
              <Chip
                key={option}
                label={option}
                isSelected={isSameStrength(option, strength)}
                onPress={() => chooseStrength(option)}
              />
            ))}
          </ChipGroup>
        )}
        <FormTextField
          control={control}
          name="strength"
          label={t('form.product.strength')}
          isLabelHidden
          placeholder={t(
            knownStrengths.length > 0
              ? 'form.product.otherStrength'
              : 'form.product.strengthExample',
          )}
          hint={t('form.product.strengthHint')}
          maxLength={MAX_STRENGTH_LENGTH}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
        />
      </Card>
      <Card>
        <Text variant="bodyStrong" isHeading>
          {t('form.product.form')}
        </Text>
        <ChipGroup label={t('form.product.form')}>
          {drugFormSchema.options.map(option => (
            <Chip
              key={option}
              label={t(`forms.${option}`)}
              isSelected={option === form}
              onPress={() => setForm(option)}
            />
          ))}
        </ChipGroup>
      </Card>
    </>
  );
}
