import { ActionIcon, Menu } from '@mantine/core';
import { Ellipsis, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export interface RowAction {
  label: string;
  icon: LucideIcon;
  isAvailable: boolean;
  isDestructive?: boolean;
  onSelect: () => void;
}

interface RowMenuProps {
  /** Names the row for screen readers. */
  name: string;
  actions: RowAction[];
}

export function RowMenu({ name, actions }: RowMenuProps): ReactNode {
  const { t } = useTranslation();
  const availableActions = actions.filter(action => action.isAvailable);

  return (
    <Menu>
      <Menu.Target>
        <ActionIcon size={40} aria-label={t('actions.menu', { name })}>
          <Ellipsis size={20} />
        </ActionIcon>
      </Menu.Target>
      <Menu.Dropdown>
        {availableActions.map(({ label, icon: Icon, isDestructive, onSelect }) => (
          <Menu.Item
            key={label}
            color={isDestructive ? 'danger' : undefined}
            leftSection={<Icon size={18} />}
            onClick={onSelect}
          >
            {label}
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}
