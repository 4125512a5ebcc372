import CirclePause from 'lucide-react-native/icons/circle-pause';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDoseStopRules } from '../../features/schedule/doseStopRules';
import { usePatient } from '../../features/sync/hooks';
import { Banner } from '../../shared/ui';
import { WaitingReadingsBanner } from '../bluetooth/WaitingReadingsBanner';
import { ReminderBanners } from '../reminders/ReminderBanners';
import { StopRuleBanner } from '../symptoms/StopRuleBanner';
import { MedicationChangeCards } from './MedicationChangeCards';
import { TimeZonePrompt } from './TimeZonePrompt';

/** What the patient must know before reading the day, most urgent first. */
export function ScheduleNotices(): ReactElement {
  const { t } = useTranslation('schedule');
  const { status } = usePatient();
  const stopRules = useDoseStopRules();
  return (
    <>
      {stopRules.map(rule => (
        <StopRuleBanner key={rule.drugId} rule={rule} />
      ))}
      <MedicationChangeCards />
      <WaitingReadingsBanner />
      {status === 'active' ? (
        <>
          <TimeZonePrompt />
          <ReminderBanners />
        </>
      ) : (
        <Banner
          icon={CirclePause}
          title={t(`patientStatus.${status}.title`)}
          message={t(`patientStatus.${status}.message`)}
        />
      )}
    </>
  );
}
