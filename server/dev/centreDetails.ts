import type { LocalizedText } from '@senda/domain';
import type { Prisma } from '../src/generated/prisma/client';

/** A fictional centre that has finished its first run. */
export const CENTRE_DETAILS = {
  name: 'Demo Hospital',
  timeZone: 'Europe/Madrid',
  languages: ['en', 'es'],
  teamHours: { weekdays: [1, 2, 3, 4, 5], opensAt: '08:00', closesAt: '15:00' },
  urgentPhone: '+34 900 000 000',
  emergencyPhone: '112',
  emergencyInstructions: {
    en: [
      'Call at any hour, day or night.',
      'Do not take your next dose or a fever medicine until you have spoken to us.',
      'If nobody answers, go to the emergency department and say that you are on cancer treatment.',
    ].join('\n'),
    es: [
      'Llama a cualquier hora, de día o de noche.',
      'No tomes la siguiente dosis ni nada para la fiebre hasta hablar con nosotros.',
      'Si nadie contesta, ve a urgencias y di que estás en tratamiento oncológico.',
    ].join('\n'),
  },
  contentApprovedBy: 'Demo data',
} satisfies Partial<Prisma.CentreCreateInput>;

export const CONSENT_TERMS: LocalizedText = {
  en: [
    'Demo Hospital uses the doses, measurements, symptoms, photos and messages that you record in Senda to follow your treatment.',
    'Only the professionals in your care team can read them. You can see who opened your folder.',
    'You can export your data, or ask for it to be deleted, at any time. This does not affect your care.',
    'Senda is not an emergency service. If you feel very unwell, telephone us.',
  ].join('\n\n'),
  es: [
    'Demo Hospital usa las tomas, mediciones, síntomas, fotos y mensajes que registras en Senda para hacer el seguimiento de tu tratamiento.',
    'Solo pueden leerlos los profesionales de tu equipo. Puedes ver quién ha abierto tu carpeta.',
    'Puedes exportar tus datos o pedir que se borren en cualquier momento. Esto no afecta a tu atención.',
    'Senda no es un servicio de urgencias. Si te encuentras muy mal, llámanos.',
  ].join('\n\n'),
};
