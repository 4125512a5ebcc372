import { Button, Group, Stack, Text } from '@mantine/core';
import {
  formatDoseTimes,
  formatRegimen,
  type Medication,
  type MedicationChange,
} from '@senda/domain';
import { Check, EyeOff } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../shared/format';
import { QueryState, SectionCard, StatusBadge } from '../../../shared/ui';
import { useDrugName } from '../../drugs/useDrugCatalog';
import { usePatientRecord } from '../../patientRecord/usePatientRecord';
import { DividedList } from '../DividedList';
import { useMedicationChanges } from '../queries';

const PAGE_SIZE = 4;

function ChangeItem({ change }: { change: MedicationChange }): ReactNode {
  const { t } = useTranslation('schedule');
  const getDrugName = useDrugName();
  const { language, formatDate, formatDayTime } = useFormat(usePatientRecord().patient.timeZone);
  const fieldFormatters: ((medication: Medication) => string)[] = [
    ({ strength }) => strength,
    medication => formatDoseTimes(medication, language),
    ({ regimen }) => formatRegimen(regimen, language),
    ({ startDate }) => t('medication.starts', { date: formatDate(startDate) }),
    ({ endDate }) =>
      endDate ? t('medication.ends', { date: formatDate(endDate) }) : t('form.endTypes.open'),
    ({ notes }) => notes || '–',
  ];
  const differences = fieldFormatters
    .map(formatField => ({ before: formatField(change.before), after: formatField(change.after) }))
    .filter(({ before, after }) => before !== after);

  return (
    <Stack component="li" gap={2}>
      <Group justify="space-between" gap="2px 8px">
        <Text fw={600}>
          {t(`changes.types.${change.type}`, { name: getDrugName(change.after) })}
        </Text>
        {change.acknowledgedAt ? (
          <StatusBadge tone="success" icon={Check}>
            {t('changes.seen', { time: formatDayTime(change.acknowledgedAt) })}
          </StatusBadge>
        ) : (
          <StatusBadge tone="accent" icon={EyeOff}>
            {t('changes.notSeen')}
          </StatusBadge>
        )}
      </Group>
      <Text>{change.reason}</Text>
      {differences.map(({ before, after }) => (
        <div key={after}>
          <Text c="dimmed">{t('changes.before', { value: before })}</Text>
          <Text fw={500}>{t('changes.after', { value: after })}</Text>
        </div>
      ))}
      <Text
        size="xs"
        c="dimmed"
      >{`${change.authorName} · ${formatDayTime(change.createdAt)}`}</Text>
    </Stack>
  );
}

export function ChangeHistoryCard(): ReactNode {
  const { t } = useTranslation(['schedule', 'common']);
  const query = useMedicationChanges(usePatientRecord().patient.id);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (query.isPending || query.data?.length === 0) {
    return null;
  }
  return (
    <SectionCard title={t('sections.changes')}>
      <QueryState query={query} isCompact>
        {changes => (
          <>
            <DividedList>
              {changes.slice(0, visibleCount).map(change => (
                <ChangeItem key={change.id} change={change} />
              ))}
            </DividedList>
            {changes.length > visibleCount && (
              <Button
                variant="default"
                mt="md"
                fullWidth
                onClick={() => setVisibleCount(visibleCount + PAGE_SIZE)}
              >
                {t('common:actions.showMore')}
              </Button>
            )}
          </>
        )}
      </QueryState>
    </SectionCard>
  );
}
