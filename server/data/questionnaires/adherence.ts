import type { Questionnaire } from '@senda/domain';
import { ALERT_ADVICE, createChoiceItem, NO_OUTCOME } from './builders';

const extraDoseItem = createChoiceItem(
  'extra_dose',
  {
    en: 'In the last 7 days, have you taken more of your cancer medicine than prescribed, or taken it on a rest day?',
    es: 'En los últimos 7 días, ¿has tomado más medicación oncológica de la pautada, o la has tomado en un día de descanso?',
  },
  {
    no: { en: 'No', es: 'No' },
    unsure: { en: 'I am not sure', es: 'No lo sé con seguridad', alertLevel: 'amber' },
    yes: { en: 'Yes', es: 'Sí', alertLevel: 'red' },
  },
);

export const adherence: Questionnaire = {
  title: { en: 'Taking your treatment', es: 'Cómo llevas las tomas' },
  description: {
    en: 'Keeping to a treatment is hard for everybody. Honest answers help your pharmacist to make it easier.',
    es: 'Seguir un tratamiento le cuesta a todo el mundo. Tus respuestas sinceras ayudan a tu equipo de farmacia a ponértelo más fácil.',
  },
  isValidated: false,
  scoringRule: 'sum',
  isHigherScoreBetter: false,
  items: [
    { ...extraDoseItem, isScored: false },
    {
      id: 'doses_not_taken',
      kind: 'number',
      text: {
        en: 'How many planned doses went untaken in the last 7 days?',
        es: '¿Cuántas tomas previstas se han quedado sin hacer en los últimos 7 días?',
      },
      isScored: false,
      min: 0,
      max: 42,
      isInteger: true,
      unit: { en: '', es: '' },
      triggers: [{ comparison: 'at_least', value: 2, alertLevel: 'amber', symptomKey: null }],
    },
    createChoiceItem(
      'plan_clarity',
      {
        en: 'Is it clear to you how much to take, and on which days?',
        es: '¿Tienes claro cuánto tomar y qué días?',
      },
      {
        clear: { en: 'Completely clear', es: 'Lo tengo muy claro' },
        mostly_clear: { en: 'I have an occasional doubt', es: 'A veces tengo alguna duda' },
        unclear: { en: 'I often get confused', es: 'Me lío a menudo', alertLevel: 'amber' },
      },
    ),
    createChoiceItem(
      'swallowing',
      {
        en: 'Can you swallow your medicine and keep it down?',
        es: '¿Puedes tragar la medicación sin vomitarla?',
      },
      {
        always: { en: 'Yes, without trouble', es: 'Sí, sin problema' },
        with_effort: { en: 'Yes, with some effort', es: 'Sí, con algo de esfuerzo' },
        often_not: { en: 'Often I cannot', es: 'A menudo no puedo', alertLevel: 'amber' },
      },
    ),
    createChoiceItem(
      'supply',
      {
        en: 'Do you have enough medicine until your next pharmacy visit?',
        es: '¿Tienes medicación suficiente hasta tu próxima visita a la farmacia?',
      },
      {
        enough: { en: 'Yes', es: 'Sí' },
        unsure: { en: 'I am not sure', es: 'No lo sé con seguridad' },
        not_enough: { en: 'No', es: 'No', alertLevel: 'amber' },
      },
    ),
    {
      id: 'routine',
      kind: 'scale',
      text: {
        en: 'How hard is it to fit the dose times into your day?',
        es: '¿Cuánto te cuesta encajar las tomas en tu día a día?',
      },
      isScored: true,
      min: 0,
      max: 4,
      minLabel: { en: 'Not hard', es: 'Nada' },
      maxLabel: { en: 'Very hard', es: 'Muchísimo' },
      triggers: [],
    },
  ],
  bands: [
    {
      ...NO_OUTCOME,
      minScore: 0,
      label: { en: 'Few difficulties', es: 'Pocas dificultades' },
      advice: {
        en: 'Your routine is working. Never take extra to make up for a dose that you missed.',
        es: 'Tu rutina funciona. Nunca tomes de más para compensar una toma olvidada.',
      },
    },
    {
      ...NO_OUTCOME,
      minScore: 3,
      label: { en: 'Some difficulties', es: 'Algunas dificultades' },
      advice: {
        en: 'Send your pharmacist a message about what gets in the way. A small change often solves it.',
        es: 'Escribe a tu equipo de farmacia y cuéntale qué te lo pone difícil. Muchas veces basta un pequeño cambio.',
      },
    },
    {
      ...NO_OUTCOME,
      minScore: 6,
      alertLevel: 'amber',
      label: { en: 'Many difficulties', es: 'Muchas dificultades' },
      advice: {
        en: 'Contact your pharmacist within 24 hours to go through your treatment together. Do not change the dose on your own.',
        es: 'Contacta con tu equipo de farmacia en 24 horas para repasar el tratamiento. No cambies la dosis por tu cuenta.',
      },
    },
  ],
  alertAdvice: {
    amber: ALERT_ADVICE.amber,
    red: {
      en: 'Too much of this medicine can be dangerous, even if you feel well. Call the oncology line now, before your next dose.',
      es: 'Tomar de más puede ser peligroso, aunque te encuentres bien. Llama ahora al teléfono de oncología, antes de tu próxima toma.',
    },
  },
};
