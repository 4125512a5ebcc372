import { createProtocol, createStopRule } from './builders';
import {
  ABDOMINAL_PAIN_SIGN,
  CONFUSION_SIGN,
  createRedFlagQuestion,
  FEVER_SIGN,
} from './sharedQuestions';

export const vomitingProtocol = createProtocol({
  title: { en: 'Vomiting', es: 'Vómitos' },
  icon: 'waves',
  gradingSource: 'After CTCAE v5.0: Vomiting, with episode counts in place of interventions',
  questions: [
    createRedFlagQuestion([
      {
        id: 'blood',
        label: { en: 'Blood in my vomit', es: 'Sangre en el vómito' },
        hint: { en: 'Red, or dark like coffee grounds', es: 'Roja, u oscura como posos de café' },
        redFlag: 'bleeding',
      },
      FEVER_SIGN,
      ABDOMINAL_PAIN_SIGN,
      CONFUSION_SIGN,
    ]),
    {
      id: 'episodes',
      text: {
        en: 'How many times have you vomited in the last 24 hours?',
        es: '¿Cuántas veces has vomitado en las últimas 24 horas?',
      },
      options: [
        { id: 'once', label: { en: 'Once', es: 'Una vez' } },
        {
          id: 'twice',
          label: { en: 'Twice', es: 'Dos veces' },
          drugRules: [createStopRule('contact24h', ['capecitabine'])],
        },
        {
          id: 'from_3_to_5',
          label: { en: '3 to 5 times', es: 'De 3 a 5 veces' },
          grade: 2,
          action: 'contact24h',
          drugRules: [createStopRule('urgent', ['capecitabine'])],
        },
        {
          id: 'from_6',
          label: { en: '6 times or more', es: '6 veces o más' },
          grade: 3,
          action: 'urgent',
          nextQuestionId: null,
        },
      ],
    },
    {
      id: 'fluids',
      text: { en: 'Can you keep drinks down?', es: '¿Retienes los líquidos?' },
      options: [
        { id: 'most', label: { en: 'Most drinks stay down', es: 'Retengo casi todo lo que bebo' } },
        {
          id: 'sips',
          label: { en: 'Only small sips stay down', es: 'Solo retengo pequeños sorbos' },
          grade: 2,
          action: 'contact24h',
        },
        {
          id: 'nothing',
          label: { en: 'No drink stays down', es: 'No retengo ningún líquido' },
          grade: 3,
          action: 'urgent',
        },
      ],
    },
  ],
  advice: {
    selfcare: {
      en: 'Let your stomach settle, then start drinking again. Report it again if you vomit once more today.',
      es: 'Deja que se asiente el estómago y vuelve a beber poco a poco. Regístralo de nuevo si vomitas otra vez hoy.',
    },
    contact24h: {
      en: 'Repeated vomiting can dry you out and stop your medicines from working. Call at once if no drink stays down or you feel faint.',
      es: 'Los vómitos repetidos pueden deshidratarte e impedir que tus medicamentos hagan efecto. Llama enseguida si no retienes líquidos o te mareas.',
    },
    urgent: {
      en: 'This vomiting needs to be assessed now. Do not repeat a dose that you have vomited.',
      es: 'Estos vómitos deben valorarse ahora. No repitas una toma que hayas vomitado.',
    },
  },
  selfCareSteps: [
    {
      en: 'If you vomited after a dose, do not take that dose again.',
      es: 'Si has vomitado después de una toma, no la repitas.',
    },
    {
      en: 'Wait half an hour, then take a sip of water or rehydration drink every few minutes.',
      es: 'Espera media hora y después toma un sorbo de agua o suero oral cada pocos minutos.',
    },
    {
      en: 'When drinks stay down, try toast, crackers or rice.',
      es: 'Cuando retengas los líquidos, prueba con pan tostado, galletas saladas o arroz.',
    },
    {
      en: 'Take your anti-sickness medicine as prescribed.',
      es: 'Toma el medicamento para las náuseas como te lo pautaron.',
    },
  ],
});
