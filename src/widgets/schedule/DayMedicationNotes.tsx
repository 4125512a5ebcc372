import { useNavigation } from '@react-navigation/native';
import {
  formatRegimen,
  getCycleDay,
  getMedicationName,
  getMedicationPhase,
  type Medication,
} from '@senda/domain';
import Moon from 'lucide-react-native/icons/moon';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDrugCatalog } from '../../features/medications/useDrugCatalog';
import { useMedications } from '../../features/schedule/hooks';
import { usePatient } from '../../features/sync/hooks';
import { useFormatter } from '../../shared/localisation';
import { IconCircle, ListCard, ListRow } from '../../shared/ui';
import { DrugImage } from '../medications/DrugImage';

/** Lists the active medications that have no task on `localDate`: rest days and as-needed drugs. */
export function DayMedicationNotes({ localDate }: { localDate: string }): ReactElement | null {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  const { language, today, formatDate } = useFormatter();
  const catalog = useDrugCatalog();
  const { status } = usePatient();
  const { data: medications = [] } = useMedications();

  function renderRow(medication: Medication): ReactElement | null {
    const { id, regimen } = medication;
    const name = getMedicationName(catalog, medication, language);
    const cycleDay = getCycleDay(medication, localDate);
    if (cycleDay?.isRestDay) {
      const subtitle = cycleDay.nextDoseDate
        ? t('restDay.nextDose', { date: formatDate(cycleDay.nextDoseDate, 'dayMonthLong') })
        : t('restDay.noMoreDoses');
      return (
        <ListRow
          key={id}
          icon={Moon}
          tone="accent"
          title={t('restDay.title', { name })}
          subtitle={subtitle}
        />
      );
    }
    if (regimen.type !== 'asNeeded' || localDate !== today) {
      return null;
    }
    return (
      <ListRow
        key={id}
        title={name}
        subtitle={formatRegimen(regimen, language)}
        accessibilityLabel={t('asNeeded.open', { name })}
        leading={<DrugImage medication={medication} size={40} />}
        trailing={<IconCircle icon={Plus} size={40} />}
        onPress={() => navigation.navigate('AsNeededIntake', { medicationId: id })}
      />
    );
  }

  const rows = medications
    .filter(medication => getMedicationPhase(medication, localDate) === 'active')
    .flatMap(medication => renderRow(medication) ?? []);
  // The current regimen says nothing about a past day, when another may have applied.
  return status === 'active' && localDate >= today && rows.length > 0 ? (
    <ListCard>{rows}</ListCard>
  ) : null;
}
