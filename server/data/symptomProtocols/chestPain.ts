import { createProtocol, createStopRule } from './builders';
import { BREATHLESSNESS_SIGN } from './sharedQuestions';

export const chestPainProtocol = createProtocol({
  title: { en: 'Chest pain', es: 'Dolor en el pecho' },
  icon: 'heart',
  gradingSource: 'CTCAE v5.0: Chest pain - cardiac, Non-cardiac chest pain, Palpitations',
  questions: [
    {
      id: 'timing',
      text: {
        en: 'Do you have pain, pressure or tightness in your chest?',
        es: '¿Tienes dolor, presión u opresión en el pecho?',
      },
      hint: {
        en: 'It may spread to an arm, your jaw or your back.',
        es: 'Puede extenderse a un brazo, la mandíbula o la espalda.',
      },
      options: [
        {
          id: 'now',
          label: { en: 'I have it now', es: 'Lo tengo ahora' },
          grade: 3,
          redFlag: 'chest_pain',
          isEmergency: true,
        },
        {
          id: 'earlier',
          label: { en: 'I had it, and it has passed', es: 'Lo he tenido y se me ha pasado' },
          grade: 2,
          redFlag: 'chest_pain',
          isEmergency: true,
        },
        {
          id: 'none',
          label: {
            en: 'No pain, but I notice something else',
            es: 'No me duele, pero noto otra cosa',
          },
        },
      ],
    },
    {
      id: 'other_sensation',
      text: { en: 'What do you notice?', es: '¿Qué es lo que notas?' },
      options: [
        {
          id: 'reflux',
          label: { en: 'Acid rising after meals', es: 'Acidez después de comer' },
          action: 'contact24h',
          drugRules: [createStopRule('urgent', ['capecitabine'])],
        },
        {
          id: 'palpitations',
          label: { en: 'A racing or irregular heartbeat', es: 'Latidos rápidos o irregulares' },
          grade: 2,
          redFlag: 'other',
        },
        BREATHLESSNESS_SIGN,
      ],
    },
  ],
  advice: {
    selfcare: {
      en: 'Call emergency services if you feel any pain or pressure in your chest.',
      es: 'Llama a emergencias si notas cualquier dolor o presión en el pecho.',
    },
    contact24h: {
      en: 'Your team needs to check any discomfort in your chest. Call emergency services if it turns into pain or pressure.',
      es: 'Tu equipo debe revisar cualquier molestia en el pecho. Llama a emergencias si se convierte en dolor o presión.',
    },
    urgent: {
      en: 'For any chest pain, call emergency services first, even if it has passed. Sit down, and do not drive yourself.',
      es: 'Ante cualquier dolor en el pecho, llama primero a emergencias, aunque ya se te haya pasado. Siéntate y no conduzcas.',
    },
  },
  selfCareSteps: [
    {
      en: 'Avoid hard effort until you have spoken to your team.',
      es: 'Evita los esfuerzos hasta que hables con tu equipo.',
    },
    {
      en: 'Eat small meals, and stay upright for 2 hours afterwards.',
      es: 'Haz comidas ligeras y no te tumbes hasta 2 horas después.',
    },
    {
      en: 'Ask before taking an antacid or a stomach protector: some stop your treatment from working.',
      es: 'Consulta antes de tomar un antiácido o un protector de estómago: algunos restan efecto al tratamiento.',
    },
  ],
});
