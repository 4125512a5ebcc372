import type { MedicationInput, ProfessionalRole } from '@senda/domain';
import type { Services } from '../../src/services';
import type { Login, PatientOptions, Person } from '../factories';

export interface DemoContext {
  /** Its clock stands at the time of the event being replayed. */
  services: Services;
  /** Of the centre and of every patient. */
  timeZone: string;
  patient: Person & Login;
  staff: Record<ProfessionalRole, Person & Login>;
}

export type DemoAction = (context: DemoContext) => Promise<unknown>;

export type EventTime = { daysAgo: number; localTime: string } | { minutesAgo: number };

export type DemoMedication = Omit<MedicationInput, 'startDate' | 'endDate'> & {
  durationDays?: number;
};

/** A fictional patient and their history, relative to the time of seeding. */
export interface Scenario {
  patient: PatientOptions & { name: string; email: string };
  enrolledDaysAgo: number;
  prescriptions: DemoMedication[];
  weightKg: number;
  /** The first dose of one day in this many is forgotten. */
  missedDoseInterval?: number;
  /** Time since the phone's last sync. */
  silentMinutes: number;
  events: [EventTime, DemoAction][];
}
