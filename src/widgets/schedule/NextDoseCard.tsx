import { useNavigation } from '@react-navigation/native';
import {
  formatDoseQuantity,
  getLocalDate,
  getReminderTime,
  isLongBeforeDue,
  MINUTE_MS,
  type Task,
} from '@senda/domain';
import { radius, spacing } from '@senda/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNextDoses } from '../../features/schedule/useNextDoses';
import { useScheduleZones } from '../../features/schedule/useScheduleZones';
import { useTaskSubject } from '../../features/schedule/useTaskSubject';
import { useDoseStopRules } from '../../features/schedule/doseStopRules';
import { usePatient } from '../../features/sync/hooks';
import { useNow } from '../../shared/services';
import { Button, createThemedStyles, Skeleton, SkeletonGroup, Text } from '../../shared/ui';
import { DrugImage } from '../medications/DrugImage';

function NextDose({ task, otherCount }: { task: Task; otherCount: number }): ReactElement {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  const styles = useStyles();
  const now = useNow();
  const { local } = useScheduleZones();
  const { title, product } = useTaskSubject(task);
  const hasStopRule = useDoseStopRules().some(rule => rule.drugId === product?.drugId);
  const remindAt = getReminderTime(task);
  // Offering "Confirm" for tonight's dose right after the morning's would invite a double dose.
  const isConfirmable = !isLongBeforeDue(task, now);

  function formatCountdown(): string {
    const remainingMinutes = Math.ceil((Date.parse(remindAt) - now.getTime()) / MINUTE_MS);
    const localDate = getLocalDate(remindAt, local.timeZone);
    if (remainingMinutes <= 0) {
      return t('status.dueNow');
    }
    return localDate === local.today || isConfirmable
      ? t('hero.countdown', { duration: local.formatDuration(remainingMinutes * MINUTE_MS) })
      : local.formatRelativeDay(localDate);
  }

  return (
    <>
      <View style={styles.topRow}>
        <Text variant="secondary" color="onFill">
          {t(task.remindAt ? 'hero.postponedDose' : 'hero.nextDose', {
            time: local.formatTime(remindAt),
          })}
        </Text>
        <Text variant="heading" color="onFill">
          {hasStopRule ? t('hero.callFirst') : formatCountdown()}
        </Text>
      </View>
      <View style={styles.doseRow}>
        <View style={styles.dose}>
          {product && <DrugImage medication={product} size={52} />}
          <View style={styles.text}>
            <Text variant="heading" color="onFill">
              {title}
            </Text>
            {task.dose && (
              <Text variant="secondary" color="onFill">
                {formatDoseQuantity(task.dose, local.language)}
              </Text>
            )}
            {otherCount > 0 && (
              <Text variant="captionStrong" color="onFill">
                {t('hero.otherDoses', { count: otherCount })}
              </Text>
            )}
          </View>
        </View>
        {isConfirmable && (
          <Button
            label={t(hasStopRule ? 'hero.open' : 'hero.confirm')}
            variant="onHero"
            size="compact"
            style={styles.button}
            onPress={() => navigation.navigate('DoseConfirm', { taskId: task.id })}
          />
        )}
      </View>
    </>
  );
}

function NextDoseSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <SkeletonGroup style={[styles.card, styles.loadingCard]}>
      <Skeleton width="45%" color="heroControl" />
      <View style={styles.doseRow}>
        <Skeleton width={52} height={52} radius={radius.tile} color="heroControl" />
        <Skeleton width="50%" height={20} color="heroControl" />
      </View>
    </SkeletonGroup>
  );
}

export function NextDoseCard(): ReactElement {
  const { t } = useTranslation('schedule');
  const styles = useStyles();
  const [firstName] = usePatient().name.split(' ');
  const { doses, isError } = useNextDoses();
  const [task, ...otherTasks] = doses ?? [];
  if (!doses && !isError) {
    return <NextDoseSkeleton />;
  }
  return (
    <View style={styles.card}>
      {task ? (
        <NextDose task={task} otherCount={otherTasks.length} />
      ) : (
        <View>
          <Text variant="heading" color="onFill">
            {t('hero.greeting', { name: firstName })}
          </Text>
          {doses && (
            <Text variant="secondary" color="onFill">
              {t('hero.noDoses')}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: 10,
    padding: spacing.cardPadding,
    borderRadius: radius.card,
    backgroundColor: colors.heroCard,
  },
  loadingCard: { height: 118, justifyContent: 'space-between' },
  topRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  // The button takes a line of its own when the name leaves it no room.
  doseRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  dose: {
    flexGrow: 100,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flexShrink: 1 },
  button: { flexGrow: 1 },
}));
