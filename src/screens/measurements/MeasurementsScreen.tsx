import { useNavigation } from '@react-navigation/native';
import {
  isFollowUpPending,
  isStepCurrent,
  MEASUREMENT_TYPES,
  type MeasurementType,
} from '@senda/domain';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecentMeasurements } from '../../features/measurements/hooks';
import { usePatient, useSyncNow } from '../../features/sync/hooks';
import { useNow } from '../../shared/services';
import {
  Banner,
  Button,
  IconButton,
  QueryState,
  Screen,
  SkeletonGroup,
  TabHeader,
} from '../../shared/ui';
import { PairedMonitorShortcuts } from '../../widgets/bluetooth/PairedMonitorShortcuts';
import { WaitingReadingsBanner } from '../../widgets/bluetooth/WaitingReadingsBanner';
import {
  MeasurementTile,
  MeasurementTileSkeleton,
  TileGrid,
} from '../../widgets/measurements/MeasurementTile';
import { MeasurementTypeSheet } from '../../widgets/measurements/MeasurementTypeSheet';
import { AssignedQuestionnaires } from '../../widgets/questionnaires/AssignedQuestionnaires';
import { EmergencyButton } from '../../widgets/symptoms/EmergencyButton';

export function MeasurementsScreen(): ReactElement {
  const { t } = useTranslation(['measurements', 'bluetooth']);
  const navigation = useNavigation();
  const now = useNow();
  const syncNow = useSyncNow();
  const { cardiacGroup } = usePatient();
  const query = useRecentMeasurements();
  const [isChoosingType, setIsChoosingType] = useState(false);
  const unanswered = query.data?.find(
    measurement => isFollowUpPending(measurement) && isStepCurrent(measurement, now),
  );

  function openEntry(type: MeasurementType): void {
    setIsChoosingType(false);
    navigation.navigate('MeasurementEntry', { type });
  }

  const actions = (
    <>
      <IconButton icon={Plus} label={t('addReading')} onPress={() => setIsChoosingType(true)} />
      <EmergencyButton />
    </>
  );
  const skeleton = (
    <SkeletonGroup>
      <TileGrid>
        {MEASUREMENT_TYPES.map(type => (
          <MeasurementTileSkeleton key={type} />
        ))}
      </TileGrid>
    </SkeletonGroup>
  );

  return (
    <Screen header={<TabHeader title={t('title')} actions={actions} />} onRefresh={syncNow}>
      <WaitingReadingsBanner />
      {unanswered && (
        <Banner
          tone="warning"
          icon={CircleQuestionMark}
          title={t('followUp.pendingTitle')}
          message={t('followUp.pendingMessage')}
          action={{
            label: t('followUp.answer'),
            onPress: () =>
              navigation.navigate('MeasurementDetail', { measurementId: unanswered.id }),
          }}
        />
      )}
      <QueryState query={query} skeleton={skeleton}>
        {measurements => (
          <TileGrid>
            {MEASUREMENT_TYPES.map(type => (
              <MeasurementTile
                key={type}
                type={type}
                measurements={measurements}
                onOpenHistory={() => navigation.navigate('MeasurementHistory', { type })}
                onAdd={() => openEntry(type)}
              />
            ))}
          </TileGrid>
        )}
      </QueryState>
      <AssignedQuestionnaires />
      {cardiacGroup && (
        <>
          <PairedMonitorShortcuts />
          <Button
            label={t('bluetooth:pairing.title')}
            icon={Bluetooth}
            variant="tinted"
            onPress={() => navigation.navigate('DevicePairing')}
          />
        </>
      )}
      <MeasurementTypeSheet
        isOpen={isChoosingType}
        onSelect={openEntry}
        onClose={() => setIsChoosingType(false)}
      />
    </Screen>
  );
}
