import { createEscalationRule, createProtocol } from './builders';
import { createRedFlagQuestion } from './sharedQuestions';

export const bleedingProtocol = createProtocol({
  title: { en: 'Bleeding or bruising', es: 'Sangrado o moratones' },
  icon: 'droplet',
  gradingSource: 'CTCAE v5.0: Bruising, Epistaxis',
  questions: [
    createRedFlagQuestion([
      {
        id: 'continuing',
        label: {
          en: 'Bleeding that is heavy or does not stop',
          es: 'Sangrado abundante o que no para',
        },
        grade: 3,
        redFlag: 'bleeding',
        isEmergency: true,
      },
      {
        id: 'internal',
        label: {
          en: 'Blood in vomit, urine, stools or phlegm',
          es: 'Sangre en el vómito, la orina, las heces o las flemas',
        },
        hint: { en: 'Black stools count too', es: 'Las heces negras también cuentan' },
        grade: 2,
        redFlag: 'bleeding',
      },
      {
        id: 'recent',
        label: {
          en: 'Any other bleeding in the last 24 hours',
          es: 'Cualquier otro sangrado en las últimas 24 horas',
        },
        hint: { en: 'Such as from the nose or gums', es: 'Por ejemplo, de la nariz o las encías' },
        redFlag: 'bleeding',
      },
      {
        id: 'head_injury',
        label: {
          en: 'A blow to the head, or a severe headache',
          es: 'Un golpe en la cabeza o un dolor de cabeza fuerte',
        },
        redFlag: 'other',
      },
    ]),
    {
      id: 'skin_signs',
      text: { en: 'What have you noticed?', es: '¿Qué has notado?' },
      options: [
        {
          id: 'local_bruise',
          label: { en: 'One or two bruises', es: 'Uno o dos moratones' },
          action: 'contact24h',
        },
        {
          id: 'earlier_bleeding',
          label: {
            en: 'Slight bleeding that stopped over a day ago',
            es: 'Un sangrado leve que paró hace más de un día',
          },
          action: 'contact24h',
          drugRules: [
            createEscalationRule('urgent', [
              'acenocoumarol',
              'apixaban',
              'clopidogrel',
              'ibrutinib',
              'warfarin',
            ]),
          ],
        },
        {
          id: 'widespread',
          label: {
            en: 'Many bruises, or tiny red or purple spots',
            es: 'Muchos moratones, o puntitos rojos o morados',
          },
          grade: 2,
          action: 'urgent',
        },
      ],
    },
  ],
  advice: {
    selfcare: {
      en: 'Keep an eye on your skin, and call at once if you bleed.',
      es: 'Vigila tu piel y llama enseguida si sangras.',
    },
    contact24h: {
      en: 'Your team may want a blood test. Call at once if you bleed or more bruises appear.',
      es: 'Puede que tu equipo quiera hacerte un análisis. Llama enseguida si sangras o te salen más moratones.',
    },
    urgent: {
      en: 'This needs to be assessed now. Press firmly on any wound. If the bleeding is heavy or you feel faint, call emergency services.',
      es: 'Esto debe valorarse ahora. Presiona con firmeza si hay una herida. Si sangras mucho o te mareas, llama a emergencias.',
    },
  },
  selfCareSteps: [
    {
      en: 'Do not take aspirin or ibuprofen for pain. Ask your team before changing a prescribed blood thinner.',
      es: 'No tomes aspirina ni ibuprofeno para el dolor. Consulta a tu equipo antes de cambiar un anticoagulante pautado.',
    },
    {
      en: 'Use a soft toothbrush and an electric shaver.',
      es: 'Usa un cepillo de dientes suave y maquinilla eléctrica.',
    },
    {
      en: 'Blow your nose gently, and avoid knocks and cuts.',
      es: 'Suénate con suavidad y evita golpes y cortes.',
    },
    {
      en: 'Photograph each bruise, so that you can tell whether it grows.',
      es: 'Haz una foto de cada moratón para saber si crece.',
    },
  ],
});
