import { Autocomplete, Grid, NativeSelect, Text } from '@mantine/core';
import {
  drugFormSchema,
  findDrug,
  getMedicationName,
  searchDrugs,
  type Drug,
  type DrugCatalog,
} from '@senda/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../shared/format';
import type { PrescriptionForm } from './prescriptionValues';

const MAX_SUGGESTIONS = 8;

interface DrugFieldsProps {
  form: PrescriptionForm;
  catalog: DrugCatalog;
  isDrugLocked: boolean;
}

export function listStrengths(drug: Drug | null): string[] {
  const strengths = drug?.presentations.map(({ strength }) => strength) ?? [];
  return [...new Set(strengths)].filter(strength => strength !== '');
}

export function DrugFields({ form, catalog, isDrugLocked }: DrugFieldsProps): ReactNode {
  const { t } = useTranslation('schedule');
  const { language, localize } = useFormat();
  const drug = findDrug(catalog, form.values);
  const matches = searchDrugs(catalog, form.values.name, MAX_SUGGESTIONS);
  const usualSchedule = drug && localize(drug.usualSchedule);

  function changeName(name: string): void {
    const nextDrug =
      catalog.drugs.find(candidate => localize(candidate.name) === name) ??
      findDrug(catalog, { drugId: null, name });
    form.setFieldValue('name', name);
    if (nextDrug?.id !== drug?.id) {
      form.setFieldValue('drugId', nextDrug?.id ?? null);
      form.setFieldValue('strength', '');
      form.setFieldValue('form', nextDrug?.presentations[0]?.form ?? 'tablet');
    }
  }

  function selectStrength(strength: string): void {
    const forms =
      drug?.presentations.filter(item => item.strength === strength).map(item => item.form) ?? [];
    if (forms[0] && !forms.includes(form.values.form)) {
      form.setFieldValue('form', forms[0]);
    }
  }

  return (
    <div>
      <Grid gap="sm">
        <Grid.Col span={{ base: 12, md: 5 }}>
          <Autocomplete
            label={t('form.drug')}
            placeholder={t('form.drugPlaceholder')}
            data={[...new Set(matches.map(match => localize(match.name)))]}
            // `searchDrugs` has already filtered, and it also matches brands that the label omits.
            filter={({ options }) => options}
            disabled={isDrugLocked}
            data-autofocus={!isDrugLocked || undefined}
            {...form.getInputProps('name')}
            value={
              isDrugLocked ? getMedicationName(catalog, form.values, language) : form.values.name
            }
            onChange={changeName}
          />
        </Grid.Col>
        <Grid.Col span={{ base: 6, md: 3.5 }}>
          <Autocomplete
            label={t('form.strength')}
            data={listStrengths(drug)}
            onOptionSubmit={selectStrength}
            {...form.getInputProps('strength')}
          />
        </Grid.Col>
        <Grid.Col span={{ base: 6, md: 3.5 }}>
          <NativeSelect
            label={t('form.form')}
            data={drugFormSchema.options.map(value => ({ value, label: t(`form.forms.${value}`) }))}
            {...form.getInputProps('form')}
          />
        </Grid.Col>
      </Grid>
      {usualSchedule && (
        <Text size="xs" c="dimmed" mt="xs">
          {usualSchedule}
        </Text>
      )}
    </div>
  );
}
