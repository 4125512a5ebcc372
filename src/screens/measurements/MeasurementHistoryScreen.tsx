import { addDays, isStepCurrent, toInstant } from '@senda/domain';
import { spacing } from '@senda/theme';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMeasurementHistory, useMeasurementProtocol } from '../../features/measurements/hooks';
import type { ScreenProps } from '../../features/navigation';
import { useSyncNow } from '../../features/sync/hooks';
import { useFormatter } from '../../shared/localisation';
import { useNow } from '../../shared/services';
import {
  Button,
  EmptyState,
  ListCardItem,
  ListScreen,
  QueryState,
  SegmentedControl,
  StackHeader,
} from '../../shared/ui';
import {
  MeasurementChartCard,
  MeasurementChartCardSkeleton,
} from '../../widgets/measurements/MeasurementChartCard';
import { MEASUREMENT_ICONS } from '../../widgets/measurements/measurementIcons';
import { MeasurementRow } from '../../widgets/measurements/MeasurementRow';
import { ProtocolStep } from '../../widgets/measurements/ProtocolStep';

const PERIODS = [
  { name: 'week', dayCount: 7 },
  { name: 'month', dayCount: 30 },
  { name: 'quarter', dayCount: 90 },
  { name: 'year', dayCount: 365 },
] as const;

export function MeasurementHistoryScreen({
  navigation,
  route,
}: ScreenProps<'MeasurementHistory'>): ReactElement {
  const { type } = route.params;
  const { t } = useTranslation('measurements');
  const now = useNow();
  const syncNow = useSyncNow();
  const { today, timeZone } = useFormatter();
  const protocol = useMeasurementProtocol();
  const [dayCount, setDayCount] = useState<number>(PERIODS[0].dayCount);
  const from = toInstant(addDays(today, 1 - dayCount), '00:00', timeZone);
  const to = toInstant(addDays(today, 1), '00:00', timeZone);
  const query = useMeasurementHistory(type, from);
  const measurements = query.data ?? [];
  const latest = measurements.find(measurement => !measurement.retractedAt);

  const listHeader = (
    <View style={styles.listHeader}>
      <SegmentedControl
        label={t('history.period')}
        options={PERIODS.map(period => ({
          value: period.dayCount,
          label: t(`history.periods.${period.name}`),
        }))}
        value={dayCount}
        onChange={setDayCount}
      />
      <QueryState query={query} skeleton={<MeasurementChartCardSkeleton />}>
        {data =>
          latest ? (
            <MeasurementChartCard
              type={type}
              measurements={data}
              from={from}
              to={to}
              thresholds={protocol?.thresholds}
            />
          ) : (
            <EmptyState
              icon={MEASUREMENT_ICONS[type]}
              title={t('history.emptyTitle')}
              message={t('history.emptyMessage')}
            />
          )
        }
      </QueryState>
      {latest && isStepCurrent(latest, now) && <ProtocolStep measurement={latest} />}
    </View>
  );

  return (
    <ListScreen
      header={<StackHeader title={t(`types.${type}`)} />}
      footer={
        <Button
          label={t('addReading')}
          icon={Plus}
          onPress={() => navigation.navigate('MeasurementEntry', { type })}
        />
      }
      data={measurements}
      keyExtractor={measurement => measurement.id}
      onRefresh={syncNow}
      contentContainerStyle={styles.list}
      ListHeaderComponent={listHeader}
      ListHeaderComponentStyle={measurements.length === 0 && styles.grow}
      renderItem={({ item, index }) => (
        <ListCardItem isFirst={index === 0} isLast={index === measurements.length - 1}>
          <MeasurementRow
            measurement={item}
            onPress={() => navigation.navigate('MeasurementDetail', { measurementId: item.id })}
          />
        </ListCardItem>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: 0 },
  grow: { flexGrow: 1 },
  listHeader: { flexGrow: 1, gap: spacing.gap, paddingBottom: spacing.gap },
});
