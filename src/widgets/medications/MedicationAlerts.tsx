import type { ReactElement } from 'react';
import { hasRedInteraction, type TreatmentEntry } from '../../features/medications/treatment';
import { useAlertDelivery } from '../../features/medications/useAlertDelivery';
import { useActiveStopRules } from '../../features/symptoms/hooks';
import { StopRuleBanner } from '../symptoms/StopRuleBanner';
import { InteractionBanners } from './InteractionBanners';

interface MedicationAlertsProps {
  entry: TreatmentEntry;
  /** In the list, a prescription's amber warnings are only a badge, and none is explained. */
  isCompact?: boolean;
}

export function MedicationAlerts({
  entry,
  isCompact = false,
}: MedicationAlertsProps): ReactElement {
  const { medication, check, isCurrent } = entry;
  const delivery = useAlertDelivery(medication.id);
  const stopRule = useActiveStopRules().data?.find(rule => rule.drugId === medication.drugId);
  const showsAmberWarnings = isCurrent && (!isCompact || medication.origin === 'patient');
  return (
    <>
      {isCurrent && stopRule && <StopRuleBanner rule={stopRule} />}
      {(showsAmberWarnings || hasRedInteraction(check)) && (
        <InteractionBanners check={check} delivery={delivery} hasExplanations={!isCompact} />
      )}
    </>
  );
}
