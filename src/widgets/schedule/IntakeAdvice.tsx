import Info from 'lucide-react-native/icons/info';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactElement } from 'react';
import type { IntakeDetails } from '../../features/schedule/doseDetails';
import { useFormatter } from '../../shared/localisation';
import { Banner } from '../../shared/ui';

/** The medication's own notes, then the centre's advice on how to take the drug. */
export function IntakeAdvice({
  medication,
  drug,
}: Pick<IntakeDetails, 'medication' | 'drug'>): ReactElement | null {
  const { localizeText } = useFormatter();
  const drugAdvice = drug ? localizeText(drug.intakeAdvice) : '';
  const message = [medication.notes, drugAdvice].filter(text => text !== '').join('\n');
  return message === '' ? null : (
    <Banner icon={drugAdvice === '' ? Info : Utensils} message={message} />
  );
}
