import type { QuestionnaireOutcome } from '@senda/domain';
import {
  ActionIcon,
  Button,
  Group,
  Input,
  NativeSelect,
  NumberInput,
  Paper,
  Stack,
  Text,
  type NumberInputProps,
} from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { Plus, Trash2 } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api, queryKeys } from '../../../shared/api';
import type { ContentFieldsProps } from '../../../shared/content';
import { useFormat } from '../../../shared/format';

export type EditorProps = Pick<ContentFieldsProps<'questionnaire'>, 'form' | 'isReadOnly'>;

/** The centre's published symptom protocols, as options of a select. */
export function useSymptomOptions(): { value: string; label: string }[] {
  const { localize } = useFormat();
  const { data } = useQuery({
    queryKey: queryKeys.content('symptomOptions'),
    queryFn: () => api.get('/published-content/symptomProtocol'),
  });
  return data?.items.map(({ key, body }) => ({ value: key, label: localize(body.title) })) ?? [];
}

export function AmountInput(props: NumberInputProps): ReactNode {
  const { language } = useFormat();
  return (
    <NumberInput
      w={104}
      allowNegative={false}
      decimalScale={2}
      decimalSeparator={language === 'es' ? ',' : '.'}
      {...props}
    />
  );
}

interface OutcomeFieldsProps extends EditorProps {
  path: string;
  outcome: QuestionnaireOutcome;
}

export function OutcomeFields({ form, isReadOnly, path, outcome }: OutcomeFieldsProps): ReactNode {
  const { t } = useTranslation('questionnaires');
  const symptomOptions = useSymptomOptions();
  return (
    <>
      <NativeSelect
        label={t('editor.alert')}
        flex="1 1 8rem"
        disabled={isReadOnly}
        value={outcome.alertLevel ?? ''}
        onChange={event =>
          form.setFieldValue(`${path}.alertLevel`, event.currentTarget.value || null)
        }
        data={[
          { value: '', label: t('editor.noAlert') },
          { value: 'amber', label: t('levels.amber') },
          { value: 'red', label: t('levels.red') },
        ]}
      />
      <NativeSelect
        label={t('editor.symptom')}
        flex="1 1 9rem"
        disabled={isReadOnly}
        value={outcome.symptomKey ?? ''}
        onChange={event =>
          form.setFieldValue(`${path}.symptomKey`, event.currentTarget.value || null)
        }
        data={[{ value: '', label: t('editor.noSymptom') }, ...symptomOptions]}
      />
    </>
  );
}

interface EntryListProps<Entry> extends EditorProps {
  path: string;
  entries: Entry[];
  maxCount: number;
  addLabel: string;
  getEntryLabel: (entryNumber: number) => string;
  createEntry: () => Entry;
  children: (entry: Entry, entryPath: string) => ReactNode;
}

/** An editable list of options, rules or bands, each in a frame with its remove button. */
export function EntryList<Entry>({
  form,
  isReadOnly,
  path,
  entries,
  maxCount,
  addLabel,
  getEntryLabel,
  createEntry,
  children,
}: EntryListProps<Entry>): ReactNode {
  const { t } = useTranslation('questionnaires');
  return (
    <Stack gap="sm" data-path={path}>
      {entries.map((entry, index) => {
        const label = getEntryLabel(index + 1);
        return (
          <Paper key={index} role="group" aria-label={label} withBorder radius="md" p="sm" pt={4}>
            <Group justify="space-between" mih={36}>
              <Text size="xs" fw={600} c="dimmed">
                {label}
              </Text>
              {!isReadOnly && (
                <ActionIcon
                  aria-label={t('editor.remove', { label })}
                  onClick={() => form.removeListItem(path, index)}
                >
                  <Trash2 size={16} />
                </ActionIcon>
              )}
            </Group>
            <Stack gap="sm">{children(entry, `${path}.${index}`)}</Stack>
          </Paper>
        );
      })}
      {form.errors[path] && <Input.Error>{form.errors[path]}</Input.Error>}
      {!isReadOnly && entries.length < maxCount && (
        <Group>
          <Button
            variant="light"
            leftSection={<Plus size={16} />}
            onClick={() => form.insertListItem(path, createEntry())}
          >
            {addLabel}
          </Button>
        </Group>
      )}
    </Stack>
  );
}
