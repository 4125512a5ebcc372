import type { MeasurementType } from '@senda/domain';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMeasurementHistory, useMeasurementProtocol } from '../../features/measurements/hooks';
import type { ScreenProps } from '../../features/navigation';
import { useOwnAdherence, useOwnTimeline } from '../../features/patientRecord/hooks';
import { useOwnEntryAction } from '../../features/patientRecord/useOwnEntryAction';
import { useRecordPeriod } from '../../features/patientRecord/useRecordPeriod';
import { usePatient, useSyncNow } from '../../features/sync/hooks';
import {
  Button,
  IconButton,
  ListCard,
  ListRow,
  Screen,
  SectionHeader,
  StackHeader,
} from '../../shared/ui';
import { SignOutButton } from '../../widgets/auth/SignOutButton';
import { AdherenceSection } from '../../widgets/patientRecord/AdherenceSection';
import { ChartSection } from '../../widgets/patientRecord/ChartSection';
import { ExportSheet } from '../../widgets/patientRecord/ExportSheet';
import { LATEST_ENTRY_COUNT, LatestActivity } from '../../widgets/patientRecord/LatestActivity';
import { OwnProfileCard } from '../../widgets/patientRecord/OwnProfileCard';
import { PeriodSelector } from '../../widgets/patientRecord/PeriodSelector';

export function PatientRecordScreen({ navigation }: ScreenProps<'PatientRecord'>): ReactElement {
  const { t } = useTranslation(['patientRecord', 'settings']);
  const { timeZone } = usePatient();
  const syncNow = useSyncNow();
  const selection = useRecordPeriod(timeZone);
  const [chartType, setChartType] = useState<MeasurementType>('temperature');
  const [isExportOpen, setIsExportOpen] = useState(false);
  const adherenceQuery = useOwnAdherence(selection.period);
  const measurementsQuery = useMeasurementHistory(chartType, selection.from);
  const thresholds = useMeasurementProtocol()?.thresholds;
  const timelineQuery = useOwnTimeline(null, LATEST_ENTRY_COUNT);
  const getEntryAction = useOwnEntryAction();

  const settingsButton = (
    <IconButton
      icon={Settings}
      label={t('settings:title')}
      onPress={() => navigation.navigate('Settings')}
    />
  );

  return (
    <Screen
      header={<StackHeader title={t('title')} actions={settingsButton} />}
      onRefresh={syncNow}
    >
      <OwnProfileCard>
        <Button label={t('export.open')} icon={Share} onPress={() => setIsExportOpen(true)} />
      </OwnProfileCard>
      <PeriodSelector selection={selection} />
      <AdherenceSection query={adherenceQuery} />
      <ChartSection
        type={chartType}
        query={measurementsQuery}
        selection={selection}
        thresholds={thresholds}
        timeZone={timeZone}
        onTypeChange={setChartType}
      />
      <LatestActivity
        query={timelineQuery}
        timeZone={timeZone}
        getEntryAction={getEntryAction}
        onOpenTimeline={() => navigation.navigate('Timeline')}
      />
      <SectionHeader title={t('privacy')} />
      <ListCard>
        <ListRow
          icon={Users}
          title={t('careTeam.title')}
          subtitle={t('careTeam.subtitle')}
          onPress={() => navigation.navigate('CareTeam')}
        />
        <ListRow
          icon={Trash2}
          tone="danger"
          title={t('deletion.header')}
          onPress={() => navigation.navigate('DeletionRequest')}
        />
      </ListCard>
      <SignOutButton />
      <ExportSheet
        isOpen={isExportOpen}
        selection={selection}
        onClose={() => setIsExportOpen(false)}
      />
    </Screen>
  );
}
