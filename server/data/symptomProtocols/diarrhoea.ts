import { createProtocol, createStopRule } from './builders';
import {
  ABDOMINAL_PAIN_SIGN,
  createRedFlagQuestion,
  DEHYDRATION_SIGN,
  FEVER_SIGN,
} from './sharedQuestions';

const FREQUENT_STOOL_RULES = [
  createStopRule('urgent', ['capecitabine']),
  createStopRule('contact24h', ['abemaciclib', 'afatinib', 'lapatinib']),
];

export const diarrhoeaProtocol = createProtocol({
  title: { en: 'Diarrhoea', es: 'Diarrea' },
  icon: 'toilet',
  gradingSource: 'CTCAE v5.0: Diarrhea',
  questions: [
    createRedFlagQuestion([
      {
        id: 'blood',
        label: {
          en: 'Blood in my stools, or black stools',
          es: 'Sangre en las heces o heces negras',
        },
        redFlag: 'bleeding',
      },
      FEVER_SIGN,
      ABDOMINAL_PAIN_SIGN,
      DEHYDRATION_SIGN,
    ]),
    {
      id: 'extra_stools',
      text: {
        en: 'How many more times a day are you going than usual?',
        es: '¿Cuántas veces más de lo habitual vas al baño al día?',
      },
      hint: { en: 'Count the last 24 hours.', es: 'Cuenta las últimas 24 horas.' },
      options: [
        {
          id: 'up_to_3',
          label: { en: '1 to 3 more times a day', es: 'De 1 a 3 veces más al día' },
          hint: {
            en: 'With a stoma: a little more output',
            es: 'Con estoma: algo más de cantidad',
          },
        },
        {
          id: 'from_4_to_6',
          label: { en: '4 to 6 more times a day', es: 'De 4 a 6 veces más al día' },
          hint: {
            en: 'With a stoma: clearly more output',
            es: 'Con estoma: bastante más cantidad',
          },
          grade: 2,
          action: 'contact24h',
          drugRules: FREQUENT_STOOL_RULES,
        },
        {
          id: 'from_7',
          label: { en: '7 or more extra times a day', es: '7 veces más al día, o más' },
          hint: { en: 'With a stoma: much more output', es: 'Con estoma: muchísima más cantidad' },
          grade: 3,
          action: 'urgent',
          nextQuestionId: null,
        },
      ],
    },
    {
      id: 'night_stools',
      text: { en: 'Does it wake you at night?', es: '¿Te despierta por la noche?' },
      options: [
        { id: 'daytime_only', label: { en: 'It only happens by day', es: 'Solo me pasa de día' } },
        {
          id: 'at_night',
          label: { en: 'It wakes me at night', es: 'Me despierta por la noche' },
          action: 'contact24h',
          drugRules: FREQUENT_STOOL_RULES,
        },
      ],
    },
    {
      id: 'duration',
      text: { en: 'How long have you had it?', es: '¿Desde cuándo la tienes?' },
      options: [
        { id: 'under_2_days', label: { en: 'Less than 2 days', es: 'Desde hace menos de 2 días' } },
        {
          id: 'from_2_days',
          label: { en: '2 days or longer', es: 'Desde hace 2 días o más' },
          action: 'contact24h',
        },
      ],
    },
  ],
  advice: {
    selfcare: {
      en: 'Replace the fluid that you lose. Report it again if you go 4 or more extra times a day, if it wakes you at night or if it lasts 2 days.',
      es: 'Repón el líquido que pierdes. Vuelve a registrarla si vas 4 veces más al día, si te despierta por la noche o si dura 2 días.',
    },
    contact24h: {
      en: 'Diarrhoea like this can dry you out quickly. Call at once if you see blood, have a fever, feel faint or pass little urine.',
      es: 'Una diarrea así puede deshidratarte deprisa. Llama enseguida si ves sangre, tienes fiebre, te mareas u orinas poco.',
    },
    urgent: {
      en: 'This diarrhoea needs to be assessed now. Keep sipping fluids while you call.',
      es: 'Esta diarrea debe valorarse ahora. Sigue bebiendo a sorbos mientras llamas.',
    },
  },
  selfCareSteps: [
    {
      en: 'Drink about 2 litres a day, unless you were told to limit fluids: water, broth or a rehydration drink.',
      es: 'Bebe unos 2 litros al día, salvo que te hayan limitado los líquidos: agua, caldo o suero oral.',
    },
    {
      en: 'Eat small, plain meals: rice, toast, banana or boiled chicken.',
      es: 'Haz comidas pequeñas y suaves: arroz, pan tostado, plátano o pollo hervido.',
    },
    {
      en: 'Avoid milk, coffee, alcohol, and fatty, spicy or high-fibre food.',
      es: 'Evita la leche, el café, el alcohol y las comidas grasas, picantes o con mucha fibra.',
    },
    {
      en: 'Take no laxatives. If your team gave you a medicine for diarrhoea, take it as they told you.',
      es: 'No tomes laxantes. Si tu equipo te dio un medicamento para la diarrea, tómalo como te indicó.',
    },
  ],
});
