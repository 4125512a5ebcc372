import type { ReactElement } from 'react';
import { useDoseStopRules } from '../../features/schedule/doseStopRules';
import { usePatient } from '../../features/sync/hooks';
import { WaitingReadingsBanner } from '../bluetooth/WaitingReadingsBanner';
import { ReminderBanners } from '../reminders/ReminderBanners';
import { OlderPhonePrompt } from '../settings/OlderPhonePrompt';
import { StopRuleBanner } from '../symptoms/StopRuleBanner';
import { HoldBanners } from './HoldBanners';
import { MedicationChangeCards } from './MedicationChangeCards';
import { PatientStatusBanner } from './PatientStatusBanner';
import { TimeZonePrompt } from './TimeZonePrompt';

/** What the patient must know before reading the day, most urgent first. */
export function ScheduleNotices(): ReactElement {
  const { status } = usePatient();
  const stopRules = useDoseStopRules();
  return (
    <>
      {stopRules.map(rule => (
        <StopRuleBanner key={rule.drugId} rule={rule} />
      ))}
      <MedicationChangeCards />
      <HoldBanners />
      <OlderPhonePrompt />
      <WaitingReadingsBanner />
      <PatientStatusBanner />
      {status === 'active' && (
        <>
          <TimeZonePrompt />
          <ReminderBanners />
        </>
      )}
    </>
  );
}
