import { createProtocol, createStopRule } from './builders';
import {
  ABDOMINAL_PAIN_SIGN,
  CONFUSION_SIGN,
  createRedFlagQuestion,
  DEHYDRATION_SIGN,
  FEVER_SIGN,
} from './sharedQuestions';

export const nauseaProtocol = createProtocol({
  title: { en: 'Nausea', es: 'Náuseas' },
  icon: 'frown',
  gradingSource: 'CTCAE v5.0: Nausea',
  questions: [
    createRedFlagQuestion([FEVER_SIGN, ABDOMINAL_PAIN_SIGN, DEHYDRATION_SIGN, CONFUSION_SIGN]),
    {
      id: 'intake',
      text: {
        en: 'How much are you eating and drinking?',
        es: '¿Cuánto estás comiendo y bebiendo?',
      },
      options: [
        {
          id: 'usual',
          label: { en: 'About as much as usual', es: 'Más o menos como siempre' },
          hint: { en: 'Even if I have less appetite', es: 'Aunque tenga menos apetito' },
        },
        {
          id: 'reduced',
          label: { en: 'I eat much less than usual', es: 'Como mucho menos de lo habitual' },
          hint: { en: 'I can still drink', es: 'Todavía puedo beber' },
          grade: 2,
          action: 'contact24h',
          drugRules: [createStopRule('contact24h', ['capecitabine'])],
        },
        {
          id: 'inadequate',
          label: { en: 'I can hardly eat or drink', es: 'Apenas puedo comer ni beber' },
          grade: 3,
          action: 'urgent',
          nextQuestionId: null,
        },
      ],
    },
    {
      id: 'antiemetic',
      text: {
        en: 'Does your anti-sickness medicine help?',
        es: '¿Te alivia el medicamento para las náuseas?',
      },
      options: [
        { id: 'effective', label: { en: 'It helps', es: 'Me alivia' } },
        { id: 'not_taken', label: { en: 'I have not taken any', es: 'No he tomado ninguno' } },
        {
          id: 'ineffective',
          label: { en: 'The medicine does not help', es: 'El medicamento no me alivia' },
          action: 'contact24h',
        },
      ],
    },
    {
      id: 'treatment_intake',
      text: { en: 'Can you take your treatment?', es: '¿Puedes tomar tu tratamiento?' },
      options: [
        { id: 'taking', label: { en: 'I take every dose', es: 'Hago todas las tomas' } },
        {
          id: 'missing',
          label: {
            en: 'The nausea has made me miss doses',
            es: 'Las náuseas me han hecho saltarme tomas',
          },
          action: 'contact24h',
        },
      ],
    },
  ],
  advice: {
    selfcare: {
      en: 'Mild nausea often eases with the steps below. Report it again if you start to vomit or eat much less.',
      es: 'Las náuseas leves suelen mejorar con estos consejos. Vuelve a registrarlas si empiezas a vomitar o comes mucho menos.',
    },
    contact24h: {
      en: 'Your team can adjust your anti-sickness medicine. Call at once if you cannot keep drinks down or you feel faint.',
      es: 'Tu equipo puede ajustar tu medicación para las náuseas. Llama enseguida si no retienes los líquidos o te mareas.',
    },
    urgent: {
      en: 'This nausea needs to be assessed now. Take small sips of water if you can.',
      es: 'Estas náuseas deben valorarse ahora. Bebe pequeños sorbos de agua si puedes.',
    },
  },
  selfCareSteps: [
    {
      en: 'Take your anti-sickness medicine as prescribed, without waiting to feel worse.',
      es: 'Toma el medicamento para las náuseas como te lo pautaron, sin esperar a encontrarte peor.',
    },
    {
      en: 'Eat a little every 2 or 3 hours. Dry or cold food is often easier.',
      es: 'Come un poco cada 2 o 3 horas. Los alimentos secos o fríos suelen sentar mejor.',
    },
    { en: 'Sip cool drinks between meals.', es: 'Bebe líquidos frescos a sorbos entre comidas.' },
    {
      en: 'Avoid strong smells, and stay upright for an hour after eating.',
      es: 'Evita los olores fuertes y no te tumbes hasta una hora después de comer.',
    },
  ],
});
