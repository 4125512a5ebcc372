import { createEscalationRule, createProtocol, createStopRule } from './builders';
import { createRedFlagQuestion, DEHYDRATION_SIGN, FEVER_SIGN } from './sharedQuestions';

export const mucositisProtocol = createProtocol({
  title: { en: 'Sore mouth', es: 'Llagas en la boca' },
  icon: 'mouth',
  gradingSource: 'CTCAE v5.0: Mucositis oral',
  questions: [
    createRedFlagQuestion([
      FEVER_SIGN,
      {
        id: 'cannot_swallow',
        label: { en: 'Unable to swallow even saliva', es: 'No puedo tragar ni la saliva' },
        grade: 4,
        redFlag: 'other',
      },
      {
        id: 'bleeding',
        label: { en: 'Bleeding in my mouth', es: 'Sangrado en la boca' },
        redFlag: 'bleeding',
      },
      DEHYDRATION_SIGN,
    ]),
    {
      id: 'soreness',
      text: { en: 'How sore is your mouth?', es: '¿Cuánto te duele la boca?' },
      options: [
        {
          id: 'mild',
          label: { en: 'A little tender or red', es: 'Algo sensible o enrojecida' },
          hint: { en: 'I eat as usual', es: 'Como con normalidad' },
          drugRules: [
            createEscalationRule('contact24h', ['capecitabine']),
            createStopRule('contact24h', ['methotrexate']),
          ],
        },
        {
          id: 'painful',
          label: { en: 'Painful, or with ulcers', es: 'Me duele o tengo llagas' },
          hint: { en: 'I can eat soft food', es: 'Puedo comer alimentos blandos' },
          grade: 2,
          action: 'contact24h',
          drugRules: [createStopRule('contact24h', ['capecitabine', 'everolimus', 'methotrexate'])],
        },
        {
          id: 'severe',
          label: {
            en: 'So painful that eating or drinking is hard',
            es: 'Me duele tanto que me cuesta comer o beber',
          },
          grade: 3,
          action: 'urgent',
          nextQuestionId: null,
        },
      ],
    },
    {
      id: 'white_patches',
      text: {
        en: 'Can you see white patches on your tongue or cheeks?',
        es: '¿Ves placas blancas en la lengua o por dentro de las mejillas?',
      },
      hint: { en: 'Use a mirror and a good light.', es: 'Mírate en un espejo con buena luz.' },
      options: [
        { id: 'absent', label: { en: 'No white patches', es: 'No veo placas blancas' } },
        {
          id: 'present',
          label: { en: 'There are white patches', es: 'Veo placas blancas' },
          action: 'contact24h',
        },
      ],
    },
  ],
  advice: {
    selfcare: {
      en: 'Gentle mouth care helps to keep this mild. Report it again if ulcers appear or eating hurts.',
      es: 'Cuidar la boca con suavidad ayuda a que no vaya a más. Vuelve a registrarlo si aparecen llagas o te duele al comer.',
    },
    contact24h: {
      en: 'Your team can prescribe something to ease your mouth. Call at once if you have a fever or cannot drink.',
      es: 'Tu equipo puede recetarte algo para aliviar la boca. Llama enseguida si tienes fiebre o no puedes beber.',
    },
    urgent: {
      en: 'Your mouth needs to be assessed now. Take small sips of cool water if you can swallow.',
      es: 'Deben valorarte la boca ahora. Bebe pequeños sorbos de agua fresca si puedes tragar.',
    },
  },
  selfCareSteps: [
    {
      en: 'Rinse after meals and at bedtime with half a teaspoon of salt or bicarbonate in a glass of water. Spit it out.',
      es: 'Enjuágate tras las comidas y al acostarte con media cucharadita de sal o bicarbonato en un vaso de agua. No lo tragues.',
    },
    {
      en: 'Use a soft toothbrush, and no mouthwash that contains alcohol.',
      es: 'Usa un cepillo suave y evita los colutorios con alcohol.',
    },
    {
      en: 'Choose soft, cool food. Avoid anything acidic, spicy or crunchy.',
      es: 'Elige alimentos blandos y frescos. Evita lo ácido, lo picante y lo crujiente.',
    },
    {
      en: 'Keep your lips moist, and leave dentures out when you can.',
      es: 'Hidrata los labios y quítate la dentadura postiza cuando puedas.',
    },
  ],
});
