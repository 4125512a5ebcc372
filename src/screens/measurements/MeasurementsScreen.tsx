import { useNavigation } from '@react-navigation/native';
import { MEASUREMENT_TYPES, type MeasurementType } from '@senda/domain';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecentMeasurements } from '../../features/measurements/hooks';
import { usePatient, useSyncNow } from '../../features/sync/hooks';
import { Button, IconButton, QueryState, Screen, SkeletonGroup, TabHeader } from '../../shared/ui';
import { PairedMonitorShortcuts } from '../../widgets/bluetooth/PairedMonitorShortcuts';
import { WaitingReadingsBanner } from '../../widgets/bluetooth/WaitingReadingsBanner';
import {
  MeasurementTile,
  MeasurementTileSkeleton,
  TileGrid,
} from '../../widgets/measurements/MeasurementTile';
import { MeasurementTypeSheet } from '../../widgets/measurements/MeasurementTypeSheet';
import { PendingFollowUpBanner } from '../../widgets/measurements/PendingFollowUpBanner';
import { AssignedQuestionnaires } from '../../widgets/questionnaires/AssignedQuestionnaires';
import { EmergencyButton } from '../../widgets/symptoms/EmergencyButton';

export function MeasurementsScreen(): ReactElement {
  const { t } = useTranslation(['measurements', 'bluetooth']);
  const navigation = useNavigation();
  const syncNow = useSyncNow();
  const { cardiacGroup } = usePatient();
  const query = useRecentMeasurements();
  const [isChoosingType, setIsChoosingType] = useState(false);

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
      <PendingFollowUpBanner />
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
