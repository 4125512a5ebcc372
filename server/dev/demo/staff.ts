import type { ProfessionalOptions } from '../factories';

export const DEMO_STAFF = {
  pharmacist: {
    email: 'pharmacist@senda.example',
    name: 'Marta Vidal',
    role: 'pharmacist',
    isAdministrator: true,
  },
  physician: { email: 'physician@senda.example', name: 'Andrés Molina', role: 'physician' },
  nurse: { email: 'nurse@senda.example', name: 'Irene Soler', role: 'nurse' },
  unlinked: { email: 'unlinked@senda.example', name: 'Pablo Reyes', role: 'nurse' },
} satisfies Record<string, ProfessionalOptions>;
