import { Box, Group, Paper, SegmentedControl, SimpleGrid, Text } from '@mantine/core';
import { AlarmClock, UserRoundX } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUrlState } from '../../shared/routing';
import { useProfessional } from '../../shared/session';
import { IconCircle, PageHeader, SectionCard } from '../../shared/ui';
import { AlarmControls } from './AlarmControls';
import { LEVEL_APPEARANCES } from './alertAppearance';
import { AlertQueue } from './AlertQueue';
import { CentreOverdueAlerts } from './CentreOverdueAlerts';
import { useAlertCounts } from './queries';

const VIEWS = ['open', 'assigned', 'unassigned', 'closed'] as const;
const ADMINISTRATOR_VIEWS = [...VIEWS, 'overdue'] as const;

const COUNTERS = [
  { name: 'redCount', ...LEVEL_APPEARANCES.red },
  { name: 'amberCount', ...LEVEL_APPEARANCES.amber },
  { name: 'unassignedRedCount', tone: 'primary', icon: UserRoundX },
  { name: 'overdueCount', tone: 'accent', icon: AlarmClock },
] as const;

export function AlertsPage(): ReactNode {
  const { t } = useTranslation('alerts');
  const url = useUrlState();
  const counts = useAlertCounts().data;
  const views = useProfessional().isAdministrator ? ADMINISTRATOR_VIEWS : VIEWS;
  const view = url.getOption<(typeof views)[number]>('view', views);

  function getViewLabel(value: typeof view): string {
    const label = t(`views.${value}`);
    return value === 'overdue' && counts?.centreOverdueCount
      ? `${label} (${counts.centreOverdueCount})`
      : label;
  }

  return (
    <>
      <PageHeader title={t('title')} actions={<AlarmControls />} />
      <SimpleGrid cols={{ base: 2, md: 4 }}>
        {COUNTERS.map(({ name, ...appearance }) => (
          <Paper key={name} p="md">
            <Group gap="sm" wrap="nowrap">
              <IconCircle {...appearance} />
              <Box>
                <Text size="xl" fw={700}>
                  {counts?.[name] ?? '–'}
                </Text>
                <Text c="dimmed">{t(`counters.${name}`, { count: counts?.[name] ?? 0 })}</Text>
              </Box>
            </Group>
          </Paper>
        ))}
      </SimpleGrid>
      <SectionCard>
        <Group justify="space-between" gap="sm" mb="xs">
          <SegmentedControl
            aria-label={t('views.label')}
            value={view}
            data={views.map(value => ({ value, label: getViewLabel(value) }))}
            onChange={value => url.update({ view: value })}
          />
          <Text c="dimmed">{t(view === 'closed' ? 'order.newestFirst' : 'order.urgentFirst')}</Text>
        </Group>
        {view === 'overdue' ? <CentreOverdueAlerts /> : <AlertQueue view={view} />}
      </SectionCard>
    </>
  );
}
