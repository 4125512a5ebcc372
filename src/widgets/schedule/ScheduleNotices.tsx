import CirclePause from 'lucide-react-native/icons/circle-pause';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePatient } from '../../features/sync/hooks';
import { Banner } from '../../shared/ui';
import { ReminderBanners } from '../reminders/ReminderBanners';
import { ActiveStopRuleBanners } from '../symptoms/ActiveStopRuleBanners';
import { MedicationChangeCards } from './MedicationChangeCards';
import { TimeZonePrompt } from './TimeZonePrompt';

/** What the patient must know before reading the day, most urgent first. */
export function ScheduleNotices(): ReactElement {
  const { t } = useTranslation('schedule');
  const { status } = usePatient();
  return (
    <>
      <ActiveStopRuleBanners hasCallButton />
      <MedicationChangeCards />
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
