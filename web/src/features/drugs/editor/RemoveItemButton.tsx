import { ActionIcon } from '@mantine/core';
import { Trash2 } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface RemoveItemButtonProps {
  itemLabel: string;
  onClick: () => void;
}

export function RemoveItemButton({ itemLabel, onClick }: RemoveItemButtonProps): ReactNode {
  const { t } = useTranslation('drugs');

  return (
    <ActionIcon
      variant="subtle"
      color="neutral"
      aria-label={t('remove', { itemLabel })}
      onClick={onClick}
    >
      <Trash2 size={18} />
    </ActionIcon>
  );
}
