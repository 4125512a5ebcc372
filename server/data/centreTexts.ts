import type { LocalizedText } from '@senda/domain';

// A model wrote these texts; they have had no clinical or legal review. A centre's first run
// presents both for editing before any patient can see them.

export const STARTER_EMERGENCY_INSTRUCTIONS: LocalizedText = {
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
};

export function createStarterConsentTerms(centreName: string): LocalizedText {
  return {
    en: [
      `${centreName} uses the doses, measurements, symptoms, photos and messages that you record in Senda to follow your treatment.`,
      'Only the professionals in your care team can read them. You can see who opened your folder.',
      'You can export your data, or ask for it to be deleted, at any time. This does not affect your care.',
      'Senda is not an emergency service. If you feel very unwell, telephone us.',
    ].join('\n\n'),
    es: [
      `${centreName} usa las tomas, mediciones, síntomas, fotos y mensajes que registras en Senda para hacer el seguimiento de tu tratamiento.`,
      'Solo pueden leerlos los profesionales de tu equipo. Puedes ver quién ha abierto tu carpeta.',
      'Puedes exportar tus datos o pedir que se borren en cualquier momento. Esto no afecta a tu atención.',
      'Senda no es un servicio de urgencias. Si te encuentras muy mal, llámanos.',
    ].join('\n\n'),
  };
}
