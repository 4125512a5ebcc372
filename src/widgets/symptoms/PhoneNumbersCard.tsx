import Ambulance from 'lucide-react-native/icons/ambulance';
import Hospital from 'lucide-react-native/icons/hospital';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCentre } from '../../features/sync/hooks';
import { ListCard, ListRow } from '../../shared/ui';

/** Spells the numbers out, for dialling from another telephone. */
export function PhoneNumbersCard(): ReactElement {
  const { t } = useTranslation('symptoms');
  const { urgentPhone, emergencyPhone } = useCentre();
  return (
    <ListCard>
      <ListRow icon={Hospital} tone="danger" title={urgentPhone} subtitle={t('urgent.teamLine')} />
      <ListRow
        icon={Ambulance}
        tone="danger"
        title={emergencyPhone}
        subtitle={t('urgent.emergencyLine')}
      />
    </ListCard>
  );
}
