import { MAX_QUESTIONNAIRE_ITEMS, type QuestionnaireItemKind } from '@senda/domain';
import { Accordion, Button, Group, Input, Menu, Stack, Text } from '@mantine/core';
import { ArrowDown, ArrowUp, Plus, Trash2 } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../shared/format';
import { SectionCard } from '../../../shared/ui';
import { createItem } from './draftParts';
import type { EditorProps } from './editorFields';
import { ItemFields } from './ItemFields';

const ITEM_KINDS: QuestionnaireItemKind[] = ['single_choice', 'scale', 'number', 'pain'];

type ItemActionsProps = Pick<ItemsCardProps, 'form' | 'onOpen'> & { index: number };

function ItemActions({ form, index, onOpen }: ItemActionsProps): ReactNode {
  const { t } = useTranslation('questionnaires');

  function moveItem(offset: number): void {
    form.reorderListItem('items', { from: index, to: index + offset });
    onOpen(index + offset);
  }

  function removeItem(): void {
    form.removeListItem('items', index);
    onOpen(null);
  }

  return (
    <Group gap="xs">
      <Button
        variant="default"
        leftSection={<ArrowUp size={16} />}
        disabled={index === 0}
        onClick={() => moveItem(-1)}
      >
        {t('editor.moveUp')}
      </Button>
      <Button
        variant="default"
        leftSection={<ArrowDown size={16} />}
        disabled={index === form.values.items.length - 1}
        onClick={() => moveItem(1)}
      >
        {t('editor.moveDown')}
      </Button>
      <Button
        variant="light"
        color="danger"
        ml="auto"
        leftSection={<Trash2 size={16} />}
        onClick={removeItem}
      >
        {t('editor.removeQuestion')}
      </Button>
    </Group>
  );
}

interface ItemsCardProps extends EditorProps {
  openIndex: number | null;
  onOpen: (index: number | null) => void;
}

export function ItemsCard({ openIndex, onOpen, ...editor }: ItemsCardProps): ReactNode {
  const { t } = useTranslation('questionnaires');
  const { localize } = useFormat();
  const { form, isReadOnly } = editor;
  const { items } = form.values;

  function addItem(kind: QuestionnaireItemKind): void {
    form.insertListItem('items', createItem(kind, items));
    form.clearFieldError('items');
    onOpen(items.length);
  }

  const addMenu = (
    <Menu>
      <Menu.Target>
        <Button
          variant="light"
          leftSection={<Plus size={16} />}
          disabled={items.length >= MAX_QUESTIONNAIRE_ITEMS}
        >
          {t('editor.addQuestion')}
        </Button>
      </Menu.Target>
      <Menu.Dropdown>
        {ITEM_KINDS.map(kind => (
          <Menu.Item key={kind} onClick={() => addItem(kind)}>
            {t(`editor.kinds.${kind}`)}
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );

  return (
    <SectionCard
      title={t('editor.questions')}
      description={t('editor.questionsDescription')}
      actions={!isReadOnly && addMenu}
      data-path="items"
    >
      {items.length === 0 && <Text c="dimmed">{t('editor.noQuestions')}</Text>}
      {form.errors.items && <Input.Error>{form.errors.items}</Input.Error>}
      <Accordion
        order={3}
        value={openIndex === null ? null : String(openIndex)}
        onChange={value => onOpen(value === null ? null : Number(value))}
      >
        {items.map((item, index) => (
          <Accordion.Item key={item.id} value={String(index)}>
            <Accordion.Control px="xs">
              <Text span display="block" fw={600}>
                {index + 1}. {localize(item.text) || t('editor.newQuestion')}
              </Text>
              <Text span size="xs" c="dimmed">
                {t(`editor.kinds.${item.kind}`)}
                {!item.isScored && ` · ${t('editor.notScored')}`}
              </Text>
            </Accordion.Control>
            <Accordion.Panel>
              {index === openIndex && (
                <Stack>
                  <ItemFields {...editor} item={item} path={`items.${index}`} />
                  {!isReadOnly && <ItemActions form={form} index={index} onOpen={onOpen} />}
                </Stack>
              )}
            </Accordion.Panel>
          </Accordion.Item>
        ))}
      </Accordion>
    </SectionCard>
  );
}
