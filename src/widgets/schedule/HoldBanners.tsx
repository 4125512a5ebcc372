import { getMedicationName, getMedicationPhase } from '@senda/domain';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDrugCatalog } from '../../features/medications/useDrugCatalog';
import { useMedications, useUnacknowledgedChanges } from '../../features/schedule/hooks';
import { useFormatter } from '../../shared/localisation';
import { Banner } from '../../shared/ui';

/** Takes over from a hold's change card once it is acknowledged, since a day may have no dose row. */
export function HoldBanners(): ReactElement {
  const { t } = useTranslation('schedule');
  const { language, today } = useFormatter();
  const catalog = useDrugCatalog();
  const { data: medications = [] } = useMedications();
  const { data: changes } = useUnacknowledgedChanges();
  const heldMedications = medications.filter(
    medication =>
      getMedicationPhase(medication, today) === 'held' &&
      changes?.every(change => change.medicationId !== medication.id),
  );
  return (
    <>
      {heldMedications.map(medication => (
        <Banner
          key={medication.id}
          tone="warning"
          icon={CirclePause}
          title={t('change.titles.held', {
            name: getMedicationName(catalog, medication, language),
          })}
          message={t('change.instructions.held')}
        />
      ))}
    </>
  );
}
