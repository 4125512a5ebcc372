import type { Questionnaire } from '@senda/domain';
import { ALERT_ADVICE, createChoiceItem, NO_OUTCOME } from './builders';

const warningSignsItem = createChoiceItem(
  'warning_signs',
  {
    en: 'Right now, do you have a fever, chills, chest pain, bleeding or trouble breathing at rest?',
    es: '¿Tienes ahora fiebre, escalofríos, dolor en el pecho, sangrado o dificultad para respirar en reposo?',
  },
  { no: { en: 'No', es: 'No' }, yes: { en: 'Yes', es: 'Sí', alertLevel: 'red' } },
);

export const weeklyCheckIn: Questionnaire = {
  title: { en: 'Weekly check-in', es: 'Control semanal' },
  description: {
    en: 'A few questions about the last 7 days, so that your team can spot side effects early.',
    es: 'Unas preguntas sobre los últimos 7 días, para que tu equipo detecte pronto los efectos secundarios.',
  },
  isValidated: false,
  scoringRule: 'sum',
  isHigherScoreBetter: false,
  items: [
    { ...warningSignsItem, isScored: false },
    createChoiceItem(
      'nausea',
      { en: 'Have you felt sick this week?', es: '¿Has tenido náuseas esta semana?' },
      {
        none: { en: 'Not at all', es: 'No, nada' },
        mild: { en: 'A little, but I eat as usual', es: 'Algunas, pero como igual que siempre' },
        moderate: { en: 'Yes, and I eat less', es: 'Sí, y como menos', symptomKey: 'nausea' },
        severe: {
          en: 'Yes, and I can hardly eat or drink',
          es: 'Sí, y apenas puedo comer ni beber',
          alertLevel: 'amber',
          symptomKey: 'nausea',
        },
      },
    ),
    {
      id: 'extra_stools',
      kind: 'number',
      text: {
        en: 'On your worst day, how many more bowel movements than usual did you have?',
        es: 'En tu peor día, ¿cuántas deposiciones más de lo habitual hiciste?',
      },
      isScored: false,
      min: 0,
      max: 30,
      isInteger: true,
      unit: { en: 'more', es: 'más' },
      triggers: [
        { comparison: 'at_least', value: 2, alertLevel: null, symptomKey: 'diarrhoea' },
        { comparison: 'at_least', value: 4, alertLevel: 'amber', symptomKey: 'diarrhoea' },
      ],
    },
    createChoiceItem(
      'mouth',
      { en: 'Has your mouth been sore?', es: '¿Has tenido molestias en la boca?' },
      {
        none: { en: 'Not at all', es: 'No, ninguna' },
        mild: { en: 'A little tender', es: 'La noto algo sensible' },
        moderate: {
          en: 'It hurts, but I can eat',
          es: 'Me duele, pero puedo comer',
          symptomKey: 'mucositis',
        },
        severe: {
          en: 'It hurts too much to eat',
          es: 'Me duele tanto que no puedo comer',
          alertLevel: 'amber',
          symptomKey: 'mucositis',
        },
      },
    ),
    createChoiceItem(
      'hands_and_feet',
      { en: 'How are your palms and soles?', es: '¿Cómo tienes las palmas y las plantas?' },
      {
        none: { en: 'As usual', es: 'Como siempre' },
        mild: { en: 'Red or dry, without pain', es: 'Rojas o secas, sin dolor' },
        moderate: {
          en: 'Sore or peeling',
          es: 'Me duelen o se pelan',
          symptomKey: 'hand_foot_syndrome',
        },
        severe: {
          en: 'So sore that dressing or walking is hard',
          es: 'Me duelen tanto que me cuesta vestirme o andar',
          alertLevel: 'amber',
          symptomKey: 'hand_foot_syndrome',
        },
      },
    ),
    {
      id: 'tiredness',
      kind: 'scale',
      text: { en: 'How tired have you been?', es: '¿Cuánto cansancio has tenido?' },
      isScored: true,
      min: 0,
      max: 4,
      minLabel: { en: 'Not tired', es: 'Nada' },
      maxLabel: { en: 'In bed most of the day', es: 'Casi todo el día en cama' },
      triggers: [
        { comparison: 'at_least', value: 3, alertLevel: null, symptomKey: 'fatigue' },
        { comparison: 'at_least', value: 4, alertLevel: 'amber', symptomKey: 'fatigue' },
      ],
    },
    {
      id: 'pain',
      kind: 'pain',
      text: {
        en: 'How strong was your worst pain this week?',
        es: '¿Qué intensidad ha tenido tu peor dolor de esta semana?',
      },
      isScored: true,
      triggers: [{ comparison: 'at_least', value: 4, alertLevel: null, symptomKey: 'pain' }],
    },
  ],
  bands: [
    {
      ...NO_OUTCOME,
      minScore: 0,
      label: { en: 'Few symptoms', es: 'Pocos síntomas' },
      advice: {
        en: 'Carry on with your plan. Report any new symptom when it starts, without waiting for the next check-in.',
        es: 'Sigue con tu plan. Comunica cualquier síntoma nuevo en cuanto aparezca, sin esperar al próximo control.',
      },
    },
    {
      ...NO_OUTCOME,
      minScore: 6,
      label: { en: 'Some symptoms', es: 'Algunos síntomas' },
      advice: {
        en: 'Report the symptom that bothers you most to get advice on it, or send your team a message.',
        es: 'Comunica el síntoma que más te moleste para recibir consejos, o escribe un mensaje a tu equipo.',
      },
    },
    {
      ...NO_OUTCOME,
      minScore: 12,
      alertLevel: 'amber',
      label: { en: 'Many symptoms', es: 'Muchos síntomas' },
      advice: {
        en: 'It has been a hard week. Contact your team within 24 hours, and call now if you get worse.',
        es: 'Ha sido una semana dura. Contacta con tu equipo en 24 horas, y llama ahora si empeoras.',
      },
    },
  ],
  alertAdvice: ALERT_ADVICE,
};
