import { randomUUID } from 'node:crypto';
import { normalizeSearchText } from '@senda/domain';
import type { Prisma } from '../src/generated/prisma/client';
import { starterContent } from '../src/modules';
import { createUser } from '../src/modules/auth/accounts';
import { issueCode } from '../src/modules/auth/codes';
import { hashPassword } from '../src/modules/auth/passwords';
import { insertStarterContent } from '../src/modules/content/starterContent';
import type { Services } from '../src/services';
import { CENTRE_DETAILS, CONSENT_TERMS } from './centreDetails';

export const DEMO_PASSWORD = 'senda-demo-password';

export interface Login {
  userId: string;
  email: string;
  password: string;
}

export interface Person {
  id: string;
  centreId: string;
  name: string;
}

export type CentreOptions = Partial<Prisma.CentreUncheckedCreateInput>;
export type ProfessionalOptions = Partial<Prisma.ProfessionalUncheckedCreateInput> & {
  email?: string;
};
export type PatientOptions = Partial<Omit<Prisma.PatientUncheckedCreateInput, 'birthDate'>> & {
  email?: string;
  birthDate?: string;
  /** Ids of the professionals who get a CareLink. */
  careTeam?: string[];
};

let demoPasswordHash: Promise<string> | undefined;

async function createLogin(
  services: Services,
  email = `${randomUUID()}@senda.example`,
): Promise<Login> {
  demoPasswordHash ??= hashPassword(DEMO_PASSWORD);
  const userId = await createUser(
    services.prisma,
    email,
    await demoPasswordHash,
    services.clock.now(),
  );
  return { userId, email, password: DEMO_PASSWORD };
}

/** Inserts a centre with approved starter content, and returns its id. */
export async function insertCentre(
  services: Services,
  options: CentreOptions = {},
): Promise<string> {
  const now = services.clock.now();
  const { id } = await services.prisma.centre.create({
    data: {
      ...CENTRE_DETAILS,
      createdAt: now,
      contentApprovedAt: now,
      consentVersion: 1,
      consentTerms: { create: { version: 1, text: CONSENT_TERMS, publishedAt: now } },
      ...options,
    },
  });
  await insertStarterContent(services.prisma, id, starterContent, now);
  return id;
}

export async function insertProfessional(
  services: Services,
  centreId: string,
  { email, ...options }: ProfessionalOptions = {},
): Promise<Person & Login> {
  const login = await createLogin(services, email);
  const { id, name } = await services.prisma.professional.create({
    data: {
      centreId,
      userId: login.userId,
      name: 'Marta Vidal',
      role: 'pharmacist',
      createdAt: services.clock.now(),
      ...options,
    },
  });
  return { id, centreId, name, ...login };
}

async function insertPatientRow(
  services: Services,
  centreId: string,
  options: Omit<PatientOptions, 'email'>,
): Promise<Person & { birthDate: string }> {
  const {
    name = 'Carmen Ortega',
    recordNumber = '104821',
    birthDate = '1954-03-17',
    careTeam = [],
    ...columns
  } = options;
  const now = services.clock.now();
  const { id } = await services.prisma.patient.create({
    data: {
      centreId,
      name,
      recordNumber,
      searchText: normalizeSearchText(`${name} ${recordNumber}`),
      birthDate: new Date(birthDate),
      phone: '+34 600 000 000',
      language: 'en',
      timeZone: CENTRE_DETAILS.timeZone,
      createdAt: now,
      careLinks: { create: careTeam.map(professionalId => ({ professionalId, grantedAt: now })) },
      ...columns,
    },
  });
  return { id, centreId, name, birthDate };
}

/** Inserts a patient who has activated the app and consented. */
export async function insertPatient(
  services: Services,
  centreId: string,
  { email, ...options }: PatientOptions = {},
): Promise<Person & Login & { birthDate: string }> {
  const login = await createLogin(services, email);
  const patient = await insertPatientRow(services, centreId, {
    userId: login.userId,
    consentAt: services.clock.now(),
    consentVersion: 1,
    ...options,
  });
  return { ...patient, ...login };
}

/** Inserts a patient with an unused access code and no account. */
export async function insertUnactivatedPatient(
  services: Services,
  centreId: string,
  options: Omit<PatientOptions, 'email'> = {},
): Promise<Person & { birthDate: string; code: string }> {
  const patient = await insertPatientRow(services, centreId, options);
  const { code } = await issueCode(services, services.prisma, 'access', { patientId: patient.id });
  return { ...patient, code };
}
