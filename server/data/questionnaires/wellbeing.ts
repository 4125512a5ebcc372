import type { LocalizedText, Questionnaire, QuestionnaireItemOf } from '@senda/domain';
import { ALERT_ADVICE, NO_OUTCOME } from './builders';

function createScaleItem(id: string, text: LocalizedText): QuestionnaireItemOf<'scale'> {
  return {
    id,
    kind: 'scale',
    text,
    isScored: true,
    min: 1,
    max: 5,
    minLabel: { en: 'Very badly', es: 'Muy mal' },
    maxLabel: { en: 'Very well', es: 'Muy bien' },
    triggers: [],
  };
}

export const wellbeing: Questionnaire = {
  title: { en: 'Your wellbeing', es: 'Tu bienestar' },
  description: {
    en: 'Treatment affects more than your body. Think about the last two weeks.',
    es: 'El tratamiento no solo afecta al cuerpo. Piensa en las dos últimas semanas.',
  },
  isValidated: false,
  scoringRule: 'percentage',
  isHigherScoreBetter: true,
  items: [
    createScaleItem('sleep', { en: 'How have you been sleeping?', es: '¿Qué tal has dormido?' }),
    createScaleItem('eating', { en: 'How have you been eating?', es: '¿Qué tal has comido?' }),
    createScaleItem('daily_tasks', {
      en: 'How have you managed everyday tasks, such as shopping or cooking?',
      es: '¿Qué tal te has apañado con las tareas diarias, como hacer la compra o cocinar?',
    }),
    {
      ...createScaleItem('coping', {
        en: 'How have you been coping emotionally?',
        es: '¿Qué tal lo has llevado emocionalmente?',
      }),
      triggers: [{ comparison: 'at_most', value: 1, alertLevel: 'amber', symptomKey: null }],
    },
    createScaleItem('support', {
      en: 'How well have the people around you been able to help?',
      es: '¿Qué tal han podido ayudarte las personas de tu entorno?',
    }),
  ],
  bands: [
    {
      ...NO_OUTCOME,
      minScore: 0,
      alertLevel: 'amber',
      label: { en: 'A hard time', es: 'Un momento difícil' },
      advice: {
        en: 'You do not have to manage this alone. Contact your team within 24 hours: they can arrange emotional, dietary or social support. If you think of harming yourself, call emergency services now.',
        es: 'No tienes que pasar por esto a solas. Contacta con tu equipo en 24 horas: puede ofrecerte apoyo emocional, nutricional o social. Si piensas en hacerte daño, llama ahora a emergencias.',
      },
    },
    {
      ...NO_OUTCOME,
      minScore: 35,
      label: { en: 'Ups and downs', es: 'Con altibajos' },
      advice: {
        en: 'This is common during treatment. Tell your team what weighs on you most, in a message or at your next visit.',
        es: 'Es habitual durante el tratamiento. Cuéntale a tu equipo qué es lo que más te pesa, por mensaje o en tu próxima visita.',
      },
    },
    {
      ...NO_OUTCOME,
      minScore: 70,
      label: { en: 'Doing well', es: 'Lo llevas bien' },
      advice: {
        en: 'Keep up whatever is helping you.',
        es: 'Sigue con todo lo que te está ayudando.',
      },
    },
  ],
  alertAdvice: {
    amber: {
      en: 'Contact your team within 24 hours: they can arrange support. If you think of harming yourself, call emergency services now.',
      es: 'Contacta con tu equipo en 24 horas: puede ofrecerte apoyo. Si piensas en hacerte daño, llama ahora a emergencias.',
    },
    red: ALERT_ADVICE.red,
  },
};
