import { getCycleDay, getLastTreatmentDate } from '@senda/domain';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Moon from 'lucide-react-native/icons/moon';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TreatmentEntry } from '../../features/medications/treatment';
import { useFormatter } from '../../shared/localisation';
import { Badge } from '../../shared/ui';

/** Says why a drug is not to be taken today; renders nothing on an ordinary day. */
export function PhaseBadge({
  entry: { medication, phase },
}: {
  entry: TreatmentEntry;
}): ReactElement | null {
  const { t } = useTranslation('medications');
  const { today, timeZone, formatDate } = useFormatter();
  switch (phase) {
    case 'active':
      return getCycleDay(medication, today)?.isRestDay ? (
        <Badge tone="accent" icon={Moon} label={t('phase.restDay')} />
      ) : null;
    case 'held':
      return <Badge tone="danger" icon={Pause} label={t('phase.held')} />;
    case 'upcoming': {
      const date = formatDate(medication.startDate, 'dayMonth');
      return <Badge tone="primary" icon={CalendarClock} label={t('phase.upcoming', { date })} />;
    }
    case 'finished':
    case 'stopped': {
      const date = formatDate(getLastTreatmentDate(medication, timeZone) ?? today);
      return <Badge label={t(`phase.${medication.retractedAt ? 'retracted' : phase}`, { date })} />;
    }
  }
}
