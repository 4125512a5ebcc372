import { createEscalationRule, createProtocol } from './builders';
import {
  CONFUSION_SIGN,
  createDailyActivityQuestion,
  createRedFlagQuestion,
  NERVE_COMPRESSION_SIGN,
} from './sharedQuestions';

export const neuropathyProtocol = createProtocol({
  title: { en: 'Tingling or numbness', es: 'Hormigueo o falta de tacto' },
  icon: 'sparkles',
  gradingSource: 'After CTCAE v5.0: Peripheral sensory neuropathy, with mild symptoms as grade 1',
  questions: [
    createRedFlagQuestion([
      {
        id: 'one_sided_weakness',
        label: {
          en: 'Sudden weakness or numbness on one side',
          es: 'Debilidad o falta de tacto repentina en un lado',
        },
        hint: {
          en: 'Or a drooping face, or slurred speech',
          es: 'O la cara torcida, o dificultad para hablar',
        },
        redFlag: 'other',
        isEmergency: true,
      },
      NERVE_COMPRESSION_SIGN,
      CONFUSION_SIGN,
    ]),
    {
      id: 'sensation',
      text: { en: 'What does it feel like?', es: '¿Qué notas?' },
      options: [
        {
          id: 'intermittent',
          label: {
            en: 'Slight tingling that comes and goes',
            es: 'Un hormigueo leve que va y viene',
          },
        },
        {
          id: 'constant',
          label: {
            en: 'Tingling or numbness most of the time',
            es: 'Hormigueo o falta de tacto casi siempre',
          },
          grade: 2,
          drugRules: [createEscalationRule('contact24h', ['ixazomib', 'lenalidomide'])],
        },
        {
          id: 'painful',
          label: { en: 'Burning or shooting pain', es: 'Quemazón o dolor como calambres' },
          grade: 2,
          action: 'contact24h',
        },
      ],
    },
    {
      id: 'balance',
      text: { en: 'Are you steady on your feet?', es: '¿Caminas con seguridad?' },
      options: [
        { id: 'steady', label: { en: 'I walk as usual', es: 'Camino como siempre' } },
        {
          id: 'unsteady',
          label: { en: 'I stumble, or I have fallen', es: 'Tropiezo o me he caído' },
          grade: 2,
          action: 'contact24h',
        },
      ],
    },
    createDailyActivityQuestion('contact24h'),
  ],
  advice: {
    selfcare: {
      en: 'Protect your hands and feet, and mention this at your next visit. Report it again if it spreads, hurts or makes buttons hard to fasten.',
      es: 'Protege tus manos y tus pies, y coméntalo en tu próxima visita. Vuelve a registrarlo si se extiende, duele o te cuesta abrochar botones.',
    },
    contact24h: {
      en: 'Telling your team early helps to stop this from lasting. Call at once if an arm or a leg becomes weak.',
      es: 'Avisar pronto a tu equipo ayuda a que esto no se vuelva duradero. Llama enseguida si pierdes fuerza en un brazo o una pierna.',
    },
    urgent: {
      en: 'This needs to be assessed now. For sudden weakness, a drooping face or slurred speech, call emergency services.',
      es: 'Esto debe valorarse ahora. Si notas debilidad repentina, la cara torcida o dificultad para hablar, llama a emergencias.',
    },
  },
  selfCareSteps: [
    {
      en: 'Test bath water with your elbow, and use gloves for cooking.',
      es: 'Comprueba el agua del baño con el codo y usa guantes para cocinar.',
    },
    {
      en: 'Keep your hands and feet warm, and do not walk barefoot.',
      es: 'Mantén calientes las manos y los pies, y no andes sin calzado.',
    },
    {
      en: 'Check your feet each day for cuts or blisters.',
      es: 'Revísate los pies cada día por si hay cortes o ampollas.',
    },
    {
      en: 'Clear away loose rugs, and leave a light on at night.',
      es: 'Retira las alfombras sueltas y deja una luz encendida por la noche.',
    },
  ],
});
