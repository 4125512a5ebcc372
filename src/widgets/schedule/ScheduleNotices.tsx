import type { ReactElement } from 'react';
import { usePatient } from '../../features/sync/hooks';
import { WaitingReadingsBanner } from '../bluetooth/WaitingReadingsBanner';
import { ReminderBanners } from '../reminders/ReminderBanners';
import { OlderPhonePrompt } from '../settings/OlderPhonePrompt';
import { DoseStopRuleBanners } from './DoseStopRuleBanners';
import { HoldBanners } from './HoldBanners';
import { MedicationChangeCards } from './MedicationChangeCards';
import { PatientStatusBanner } from './PatientStatusBanner';
import { TimeZonePrompt } from './TimeZonePrompt';
import { WrongClockBanner } from './WrongClockBanner';

/** What the patient must know before reading the day, most urgent first. */
export function ScheduleNotices(): ReactElement {
  const { status } = usePatient();
  return (
    <>
      <DoseStopRuleBanners />
      <MedicationChangeCards />
      <HoldBanners />
      <WrongClockBanner />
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
