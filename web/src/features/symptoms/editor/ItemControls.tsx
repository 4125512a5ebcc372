import { ActionIcon, Group } from '@mantine/core';
import { ArrowDown, ArrowUp, Lock, Trash2 } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface ItemControlsProps {
  name: string;
  index: number;
  itemCount: number;
  isRemovable: boolean;
  onMove: (targetIndex: number) => void;
  onRemove: () => void;
}

export function ItemControls({
  name,
  index,
  itemCount,
  isRemovable,
  onMove,
  onRemove,
}: ItemControlsProps): ReactNode {
  const { t } = useTranslation('symptoms');

  return (
    <Group gap={0} wrap="nowrap">
      <ActionIcon
        aria-label={t('editor.moveUp', { name })}
        bg="transparent"
        disabled={index === 0}
        onClick={() => onMove(index - 1)}
      >
        <ArrowUp size={18} />
      </ActionIcon>
      <ActionIcon
        aria-label={t('editor.moveDown', { name })}
        bg="transparent"
        disabled={index === itemCount - 1}
        onClick={() => onMove(index + 1)}
      >
        <ArrowDown size={18} />
      </ActionIcon>
      <ActionIcon
        aria-label={t('editor.remove', { name })}
        bg="transparent"
        disabled={!isRemovable}
        onClick={onRemove}
      >
        {isRemovable ? <Trash2 size={18} /> : <Lock size={18} />}
      </ActionIcon>
    </Group>
  );
}
