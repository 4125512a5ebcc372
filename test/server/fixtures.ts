import type { Schemas } from '@senda/api-client';
import type { Centre, Patient } from '@senda/domain';

export const TEST_ACCESS_CODE = 'ACDE2345';
export const TEST_RECOVERY_CODE = 'HJKM6789';
export const TEST_PASSWORD = 'correct horse battery';

export const TEST_CENTRE: Centre = {
  id: 'c0000000-0000-4000-8000-000000000001',
  name: 'Riverside Hospital',
  timeZone: 'Europe/Madrid',
  languages: ['en', 'es'],
  teamHours: { weekdays: [1, 2, 3, 4, 5], opensAt: '08:00', closesAt: '15:00' },
  urgentPhone: '+34 900 000 111',
  emergencyPhone: '112',
  emergencyInstructions: {
    en: 'Call at any hour, day or night.\nIf nobody answers, go to the emergency department.',
    es: 'Llama a cualquier hora, de día o de noche.\nSi nadie responde, acude a urgencias.',
  },
  consentVersion: 1,
  consentTerms: {
    en: 'Your care team will read the health data that you enter.',
    es: 'Tu equipo leerá los datos de salud que introduzcas.',
  },
};

export const TEST_PATIENT: Patient = {
  id: 'a0000000-0000-4000-8000-000000000001',
  centreId: TEST_CENTRE.id,
  name: 'Carmen Ruiz',
  recordNumber: '104821',
  birthDate: '1958-03-14',
  phone: '+34 600 000 222',
  diagnosis: 'Colon cancer',
  allergies: '',
  language: 'en',
  timeZone: 'Europe/Madrid',
  status: 'active',
  cardiacGroup: false,
  consentAt: '2027-01-04T09:00:00.000Z',
  consentVersion: 1,
  deletionRequestedAt: null,
};

export const TEST_PATIENT_ACCOUNT: Schemas['PatientAccount'] = {
  kind: 'patient',
  userId: 'b0000000-0000-4000-8000-000000000001',
  email: 'carmen@example.org',
  name: TEST_PATIENT.name,
  centreId: TEST_CENTRE.id,
  centreName: TEST_CENTRE.name,
  patientId: TEST_PATIENT.id,
  consentStatus: 'current',
  isLocked: false,
  deletionRequestedAt: null,
};

export const TEST_PROFESSIONAL_ACCOUNT: Schemas['ProfessionalAccount'] = {
  kind: 'professional',
  userId: 'b0000000-0000-4000-8000-000000000002',
  email: 'elena@example.org',
  name: 'Elena Vidal',
  centreId: TEST_CENTRE.id,
  centreName: TEST_CENTRE.name,
  professionalId: 'd0000000-0000-4000-8000-000000000001',
  role: 'pharmacist',
  isAdministrator: false,
  isTotpEnabled: false,
  needsTotpEnrolment: false,
};
