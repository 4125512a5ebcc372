import { Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMatch } from 'react-router';
import { useUrlState } from '../../shared/routing';
import { TabLinks } from '../../shared/ui';
import { PeriodControl } from './PeriodControl';
import { PERIOD_NAMES } from './periods';
import { usePatientRecord } from './usePatientRecord';

const TABS = [
  { name: 'overview', path: '.', hasPeriod: true },
  { name: 'timeline', path: 'timeline', hasPeriod: false },
  { name: 'treatment', path: 'treatment', hasPeriod: true },
  { name: 'measurements', path: 'measurements', hasPeriod: true },
  { name: 'symptoms', path: 'symptoms', hasPeriod: true },
  { name: 'questionnaires', path: 'questionnaires', hasPeriod: true },
  { name: 'careTeam', path: 'care-team', hasPeriod: false },
  { name: 'messages', path: 'messages', hasPeriod: false },
  { name: 'privacy', path: 'privacy', hasPeriod: false },
] as const;

export function RecordTabs(): ReactNode {
  const { t } = useTranslation('patientRecord');
  const { isReadOnly, periodName } = usePatientRecord();
  const { update } = useUrlState();
  const currentPath = useMatch('/patients/:patientId/:tab/*')?.params.tab ?? '.';
  const search = periodName === PERIOD_NAMES[0] ? '' : `?period=${periodName}`;
  // The team opens the thread from the header, which leaves room for the period on a 1280 monitor.
  const teamTabs = TABS.filter(
    ({ path }) => path === currentPath || (path !== 'messages' && path !== 'privacy'),
  );
  const tabs = isReadOnly ? TABS : teamTabs;

  return (
    <Group justify="space-between" gap="sm">
      <TabLinks
        label={t('tabs.label')}
        tabs={tabs.map(({ name, path }) => ({
          to: { pathname: path, search },
          label: t(`tabs.${name}`),
          end: path === '.',
        }))}
      />
      {tabs.some(tab => tab.path === currentPath && tab.hasPeriod) && (
        <PeriodControl value={periodName} onChange={period => update({ period })} />
      )}
    </Group>
  );
}
