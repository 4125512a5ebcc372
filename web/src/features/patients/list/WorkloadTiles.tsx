import { Text, UnstyledButton } from '@mantine/core';
import type { Schemas } from '@senda/api-client';
import { CircleAlert, EyeOff, MessageCircle, TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconCircle } from '../../../shared/ui';
import type { PatientFilter } from './listOptions';
import classes from './PatientList.module.css';

const TILES = [
  { filter: 'redAlerts', countName: 'redAlertCount', icon: TriangleAlert, tone: 'danger' },
  { filter: 'amberAlerts', countName: 'amberAlertCount', icon: CircleAlert, tone: 'warning' },
  { filter: 'unread', countName: 'unreadMessageCount', icon: MessageCircle, tone: 'primary' },
  { filter: 'unseenChanges', countName: 'unseenChangeCount', icon: EyeOff, tone: 'accent' },
] as const;

interface WorkloadTilesProps {
  counts: Schemas['PatientCounts'] | undefined;
  activeFilter: PatientFilter;
  onSelect: (filter: PatientFilter) => void;
}

/** Each tile toggles the filter for the patients that it counts. */
export function WorkloadTiles({ counts, activeFilter, onSelect }: WorkloadTilesProps): ReactNode {
  const { t } = useTranslation('patients');

  return (
    <div className={classes.tiles}>
      {TILES.map(({ filter, countName, icon, tone }) => (
        <UnstyledButton
          key={filter}
          className={classes.tile}
          aria-pressed={filter === activeFilter}
          onClick={() => onSelect(filter === activeFilter ? 'all' : filter)}
        >
          <IconCircle icon={icon} tone={tone} />
          <div>
            <Text size="xl" fw={700}>
              {counts?.[countName] ?? '–'}
            </Text>
            <Text c="dimmed" lh={1.25}>
              {t(`tiles.${filter}`, { count: counts?.[countName] ?? 0 })}
            </Text>
          </div>
        </UnstyledButton>
      ))}
    </div>
  );
}
