import type { ReactElement } from 'react';
import { usePatient } from '../../features/sync/hooks';
import { ReminderBanners } from '../reminders/ReminderBanners';
import { OlderPhonePrompt } from '../settings/OlderPhonePrompt';
import { DoseStopRuleBanners } from './DoseStopRuleBanners';
import { HoldBanners } from './HoldBanners';
import { MedicationChangeCards } from './MedicationChangeCards';
import { PatientStatusBanner } from './PatientStatusBanner';
import { TimeZonePrompt } from './TimeZonePrompt';
import { UnfinishedEntryBanners } from './UnfinishedEntryBanners';
import { WrongClockBanner } from './WrongClockBanner';

/** What the patient must know before reading the day, most urgent first. */
export function ScheduleNotices(): ReactElement {
  const { status } = usePatient();
  return (
    <>
      <DoseStopRuleBanners />
      <MedicationChangeCards />
      <UnfinishedEntryBanners />
      <HoldBanners />
      <WrongClockBanner />
      <OlderPhonePrompt />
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
