import { createProtocol, createStopRule } from './builders';
import {
  BREATHLESSNESS_SIGN,
  CHEST_PAIN_SIGN,
  createRedFlagQuestion,
  FEVER_SIGN,
} from './sharedQuestions';

/** Drugs whose labels warn of interstitial lung disease or pneumonitis. */
const PNEUMONITIS_RULES = [
  createStopRule('urgent', [
    'abemaciclib',
    'afatinib',
    'alectinib',
    'crizotinib',
    'erlotinib',
    'everolimus',
    'gefitinib',
    'lapatinib',
    'olaparib',
    'osimertinib',
    'palbociclib',
    'ribociclib',
    'trametinib',
  ]),
];

export const shortnessOfBreathProtocol = createProtocol({
  title: { en: 'Shortness of breath', es: 'Falta de aire' },
  icon: 'wind',
  gradingSource: 'CTCAE v5.0: Dyspnea',
  questions: [
    createRedFlagQuestion([
      {
        id: 'cannot_speak',
        label: {
          en: 'Blue lips, or too breathless to speak',
          es: 'Labios azulados o tanto ahogo que no puedo hablar',
        },
        grade: 4,
        redFlag: 'other',
        isEmergency: true,
      },
      { ...BREATHLESSNESS_SIGN, grade: 3 },
      CHEST_PAIN_SIGN,
      {
        id: 'coughing_blood',
        label: { en: 'Coughing up blood', es: 'Tos con sangre' },
        redFlag: 'bleeding',
      },
      FEVER_SIGN,
    ]),
    {
      id: 'effort',
      text: { en: 'When do you get short of breath?', es: '¿Cuándo te falta el aire?' },
      options: [
        {
          id: 'moderate_effort',
          label: { en: 'With some effort', es: 'Con algo de esfuerzo' },
          hint: { en: 'Climbing stairs or walking fast', es: 'Al subir escaleras o andar deprisa' },
          action: 'contact24h',
          drugRules: PNEUMONITIS_RULES,
        },
        {
          id: 'slight_effort',
          label: { en: 'With very little effort', es: 'Con muy poco esfuerzo' },
          hint: { en: 'Dressing, or walking around the house', es: 'Al vestirme o andar por casa' },
          grade: 2,
          action: 'urgent',
          nextQuestionId: null,
        },
      ],
    },
    {
      id: 'onset',
      text: { en: 'How did it start?', es: '¿Cómo empezó?' },
      options: [
        {
          id: 'gradual',
          label: { en: 'Slowly, over days or weeks', es: 'Poco a poco, en días o semanas' },
        },
        {
          id: 'sudden',
          label: { en: 'Suddenly, today or yesterday', es: 'De repente, hoy o ayer' },
          action: 'urgent',
        },
      ],
    },
  ],
  advice: {
    selfcare: {
      en: 'Pace yourself, and report it again if your breathing changes at all.',
      es: 'Dosifica tus esfuerzos y vuelve a registrarlo si notas cualquier cambio al respirar.',
    },
    contact24h: {
      en: 'Any new breathlessness during treatment needs to be checked. Call at once if it happens at rest, or with chest pain or a fever.',
      es: 'Cualquier falta de aire nueva durante el tratamiento debe revisarse. Llama enseguida si aparece en reposo, o con dolor de pecho o fiebre.',
    },
    urgent: {
      en: 'Your breathing needs to be assessed now. Sit upright. If you are struggling to breathe, call emergency services.',
      es: 'Deben valorar tu respiración ahora. Siéntate con la espalda recta. Si te ahogas, llama a emergencias.',
    },
  },
  selfCareSteps: [
    {
      en: 'Stop and sit leaning slightly forward until your breath returns.',
      es: 'Para y siéntate con el cuerpo algo inclinado hacia delante hasta recuperar el aliento.',
    },
    {
      en: 'Breathe in through your nose, and slowly out through pursed lips.',
      es: 'Coge aire por la nariz y suéltalo despacio con los labios fruncidos.',
    },
    {
      en: 'Avoid hard effort and smoke until you have spoken to your team.',
      es: 'Evita los esfuerzos y el humo hasta que hables con tu equipo.',
    },
    { en: 'Measure your temperature.', es: 'Mídete la temperatura.' },
  ],
});
