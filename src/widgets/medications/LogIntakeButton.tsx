import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TreatmentEntry } from '../../features/medications/treatment';
import { useFormatter } from '../../shared/localisation';
import { Button } from '../../shared/ui';

/** Renders only for an active drug that is taken as needed. */
export function LogIntakeButton({ entry }: { entry: TreatmentEntry }): ReactElement | null {
  const { t } = useTranslation('medications');
  const { localizeText } = useFormatter();
  const navigation = useNavigation();
  if (entry.phase !== 'active' || entry.medication.regimen.type !== 'asNeeded') {
    return null;
  }
  return (
    <Button
      label={t('logIntake')}
      accessibilityLabel={`${t('logIntake')}: ${localizeText(entry.check.name)}`}
      icon={Check}
      variant="tinted"
      size="compact"
      onPress={() => navigation.navigate('AsNeededIntake', { medicationId: entry.medication.id })}
    />
  );
}
