import History from 'lucide-react-native/icons/history';
import Lock from 'lucide-react-native/icons/lock';
import User from 'lucide-react-native/icons/user';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TreatmentEntry } from '../../features/medications/treatment';
import { Button, SectionHeader, type IconComponent } from '../../shared/ui';
import { MedicationCard } from './MedicationCard';

const PAST_PAGE_SIZE = 10;

interface MedicationSectionProps {
  title: string;
  icon: IconComponent;
  entries: TreatmentEntry[];
}

function MedicationSection({ title, icon, entries }: MedicationSectionProps): ReactElement {
  return (
    <>
      {entries.length > 0 && <SectionHeader title={title} icon={icon} />}
      {entries.map(entry => (
        <MedicationCard key={entry.medication.id} entry={entry} />
      ))}
    </>
  );
}

export function MedicationList({ entries }: { entries: TreatmentEntry[] }): ReactElement {
  const { t } = useTranslation('medications');
  const [shownPastCount, setShownPastCount] = useState(0);
  const currentEntries = entries.filter(entry => entry.isCurrent);
  const pastEntries = entries.filter(entry => !entry.isCurrent).reverse();
  const hiddenPastCount = pastEntries.length - shownPastCount;
  return (
    <>
      <MedicationSection
        title={t('list.prescribed')}
        icon={Lock}
        entries={currentEntries.filter(entry => entry.medication.origin === 'prescribed')}
      />
      <MedicationSection
        title={t('list.own')}
        icon={User}
        entries={currentEntries.filter(entry => entry.medication.origin === 'patient')}
      />
      <MedicationSection
        title={t('list.past')}
        icon={History}
        entries={pastEntries.slice(0, shownPastCount)}
      />
      {hiddenPastCount > 0 && (
        <Button
          label={t('list.showPast', { count: hiddenPastCount })}
          icon={History}
          variant="plain"
          onPress={() => setShownPastCount(shownPastCount + PAST_PAGE_SIZE)}
        />
      )}
    </>
  );
}
