import { ActionIcon, Checkbox, Group, Paper, Stack, Title } from '@mantine/core';
import type { SymptomDrugRule } from '@senda/domain';
import { Trash2 } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ContentFieldsProps } from '../../../shared/content';
import { ActionSelect } from './ActionSelect';
import { DrugMultiSelect } from './DrugMultiSelect';

interface DrugRuleFieldsProps extends ContentFieldsProps<'symptomProtocol'> {
  rule: SymptomDrugRule;
  name: string;
  path: string;
  onRemove: () => void;
}

export function DrugRuleFields({
  form,
  isReadOnly,
  rule,
  name,
  path,
  onRemove,
}: DrugRuleFieldsProps): ReactNode {
  const { t } = useTranslation('symptoms');

  return (
    <Paper role="group" aria-label={name} withBorder p="md" pt="xs">
      <Stack gap="sm">
        <Group justify="space-between" mih={36}>
          <Title order={4}>{name}</Title>
          {!isReadOnly && (
            <ActionIcon aria-label={t('editor.remove', { name })} onClick={onRemove}>
              <Trash2 size={18} />
            </ActionIcon>
          )}
        </Group>
        <Checkbox
          label={t('editor.fields.everyAnticancerDrug')}
          {...form.getInputProps(`${path}.matchesEveryAnticancerDrug`, { type: 'checkbox' })}
        />
        <DrugMultiSelect
          label={t(
            rule.matchesEveryAnticancerDrug
              ? 'editor.fields.additionalDrugs'
              : 'editor.fields.drugs',
          )}
          {...form.getInputProps(`${path}.drugIds`)}
        />
        <ActionSelect
          label={t('editor.fields.drugAction')}
          {...form.getInputProps(`${path}.action`)}
        />
        <Checkbox
          label={t('editor.fields.isStopRule')}
          {...form.getInputProps(`${path}.isStopRule`, { type: 'checkbox' })}
        />
      </Stack>
    </Paper>
  );
}
