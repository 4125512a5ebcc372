import {
  ActionIcon,
  Autocomplete,
  Button,
  Checkbox,
  Group,
  Input,
  Stack,
  TextInput,
} from '@mantine/core';
import { getDoseUnitName, MAX_DOSE_TIMES } from '@senda/domain';
import { Plus, X } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../shared/format';
import { createDoseTimeValues, type PrescriptionForm } from './prescriptionValues';

/** Aligns a control that has no label with the inputs beside it. */
const LABEL_HEIGHT = 28;

interface DoseTimeFieldsProps {
  form: PrescriptionForm;
  strengths: string[];
}

export function DoseTimeFields({ form, strengths }: DoseTimeFieldsProps): ReactNode {
  const { t } = useTranslation('schedule');
  const { language } = useFormat();
  const { doseTimes } = form.values;
  const unit = getDoseUnitName(form.values.form, 2, language);

  return (
    <Stack gap="xs">
      {doseTimes.map(({ key, extraUnits }, index) => {
        const path = `doseTimes.${index}`;
        const doseName = t('form.doseName', { number: index + 1 });
        return (
          <Stack key={key} role="group" aria-label={doseName} gap="xs">
            <Group gap="0 12px" align="flex-start">
              <TextInput
                type="time"
                label={t('form.time')}
                w={130}
                {...form.getInputProps(`${path}.time`)}
              />
              <TextInput
                label={t('form.quantity', { unit })}
                inputMode="decimal"
                flex="1 1 8rem"
                {...form.getInputProps(`${path}.quantity`)}
              />
              <Group
                gap="xs"
                justify="space-between"
                w={{ base: '100%', md: 'auto' }}
                mt={{ md: LABEL_HEIGHT }}
              >
                <Checkbox
                  label={t('form.hasExtraUnits')}
                  checked={extraUnits !== null}
                  onChange={() =>
                    form.setFieldValue(
                      `${path}.extraUnits`,
                      extraUnits ? null : { quantity: '', strength: '' },
                    )
                  }
                />
                <ActionIcon
                  aria-label={t('form.removeDose', { number: index + 1 })}
                  disabled={doseTimes.length === 1}
                  onClick={() => form.removeListItem('doseTimes', index)}
                >
                  <X size={18} />
                </ActionIcon>
              </Group>
            </Group>
            {extraUnits && (
              <Group gap="sm" align="flex-start" grow pl={{ md: 142 }}>
                <TextInput
                  label={t('form.extraQuantity', { unit })}
                  inputMode="decimal"
                  {...form.getInputProps(`${path}.extraUnits.quantity`)}
                />
                <Autocomplete
                  label={t('form.extraStrength')}
                  data={strengths}
                  {...form.getInputProps(`${path}.extraUnits.strength`)}
                />
              </Group>
            )}
          </Stack>
        );
      })}
      {form.errors.doseTimes && <Input.Error role="alert">{form.errors.doseTimes}</Input.Error>}
      {doseTimes.length < MAX_DOSE_TIMES && (
        <Button
          variant="light"
          mr="auto"
          leftSection={<Plus size={16} />}
          onClick={() => form.insertListItem('doseTimes', createDoseTimeValues())}
        >
          {t('form.addTime')}
        </Button>
      )}
    </Stack>
  );
}
