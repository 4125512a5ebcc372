import {
  getMedicationNamesById,
  getReconciliationRange,
  getTimeZoneCity,
  MINUTE_MS,
  moveTasksToTimeZone,
  type ShortenedGap,
  type Task,
} from '@senda/domain';
import Globe from 'lucide-react-native/icons/globe';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useDrugCatalog } from '../../features/medications/useDrugCatalog';
import { useMedications, useTasks } from '../../features/schedule/hooks';
import { useScheduleZones } from '../../features/schedule/useScheduleZones';
import { useEnqueueOperation } from '../../features/sync/hooks';
import { useStoredValue } from '../../features/sync/useStoredValue';
import { useNow } from '../../shared/services';
import {
  Banner,
  Button,
  ButtonRow,
  ConfirmSheet,
  ListCard,
  ListRow,
  QueryState,
  Skeleton,
} from '../../shared/ui';

const declinedMoveSchema = z.string();

function MoveWarnings(): ReactElement {
  const { t } = useTranslation('schedule');
  const now = useNow();
  const { local, home } = useScheduleZones();
  const tasksQuery = useTasks(getReconciliationRange(home.timeZone, now));
  const drugNames = getMedicationNamesById(useDrugCatalog(), useMedications().data ?? []);

  function renderOmittedDose({ id, refId, title, localTime }: Task): ReactElement {
    const name = drugNames.get(refId ?? '')?.[local.language] ?? title;
    return (
      <Banner
        key={id}
        tone="warning"
        icon={TriangleAlert}
        title={t('timeZone.omittedTitle', { name, time: local.formatLocalTime(localTime) })}
        message={t('timeZone.omittedMessage')}
      />
    );
  }

  function renderGap(gap: ShortenedGap): ReactElement {
    const name = drugNames.get(gap.medicationId)?.[local.language] ?? gap.medicationName;
    return (
      <Banner
        key={gap.medicationId}
        tone="warning"
        icon={TriangleAlert}
        title={t('timeZone.gapTitle', { name })}
        message={t('timeZone.gapMessage', {
          gap: local.formatDuration(gap.gapMinutes * MINUTE_MS),
          previousGap: local.formatDuration(gap.previousGapMinutes * MINUTE_MS),
        })}
      />
    );
  }

  return (
    <QueryState query={tasksQuery} skeleton={<Skeleton />}>
      {tasks => {
        const plannedDoses = tasks.filter(
          ({ kind, status }) => kind === 'dose' && status !== 'cancelled',
        );
        const { changedTasks, shortenedGaps } = moveTasksToTimeZone(
          plannedDoses,
          local.timeZone,
          now,
        );
        const omittedDoses = changedTasks.filter(({ status }) => status === 'cancelled');
        return [...omittedDoses.map(renderOmittedDose), ...shortenedGaps.map(renderGap)];
      }}
    </QueryState>
  );
}

/** Asks once for a pair of zones whether to move the schedule, then stays as a row that reopens the choice. */
export function TimeZonePrompt(): ReactElement | null {
  const { t } = useTranslation('schedule');
  const { isTravelling, local, home, homeCity } = useScheduleZones();
  const enqueueOperation = useEnqueueOperation();
  const declinedMove = useStoredValue('user', 'declinedTimeZoneMove', declinedMoveSchema, '');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!isTravelling || declinedMove.isLoading) {
    return null;
  }
  const moveKey = `${home.timeZone} ${local.timeZone}`;
  const cities = { homeCity, localCity: getTimeZoneCity(local.timeZone, local.language) };

  async function moveSchedule(): Promise<void> {
    await enqueueOperation('patient.setTimeZone', { timeZone: local.timeZone });
    setIsSheetOpen(false);
  }

  return (
    <>
      {declinedMove.value === moveKey ? (
        <ListCard>
          <ListRow
            icon={Globe}
            title={t('timeZone.keptTitle', cities)}
            subtitle={t('timeZone.keptMessage', cities)}
            onPress={() => setIsSheetOpen(true)}
          />
        </ListCard>
      ) : (
        <Banner
          icon={Globe}
          title={t('timeZone.title', cities)}
          message={t('timeZone.message', cities)}
        >
          <ButtonRow>
            <Button
              label={t('timeZone.keep', cities)}
              variant="surface"
              size="compact"
              onPress={() => declinedMove.setValue(moveKey)}
            />
            <Button
              label={t('timeZone.move', cities)}
              variant="surface"
              size="compact"
              onPress={() => setIsSheetOpen(true)}
            />
          </ButtonRow>
        </Banner>
      )}
      <ConfirmSheet
        isOpen={isSheetOpen}
        title={t('timeZone.confirmTitle', cities)}
        message={t('timeZone.confirmMessage', cities)}
        confirmLabel={t('timeZone.confirm')}
        onConfirm={moveSchedule}
        onClose={() => setIsSheetOpen(false)}
      >
        <MoveWarnings />
      </ConfirmSheet>
    </>
  );
}
