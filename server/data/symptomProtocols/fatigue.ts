import { createProtocol } from './builders';
import {
  BREATHLESSNESS_SIGN,
  CHEST_PAIN_SIGN,
  CONFUSION_SIGN,
  createDailyActivityQuestion,
  createRedFlagQuestion,
  FEVER_SIGN,
} from './sharedQuestions';

export const fatigueProtocol = createProtocol({
  title: { en: 'Tiredness', es: 'Cansancio' },
  icon: 'battery',
  gradingSource: 'CTCAE v5.0: Fatigue',
  questions: [
    createRedFlagQuestion([FEVER_SIGN, CONFUSION_SIGN, BREATHLESSNESS_SIGN, CHEST_PAIN_SIGN]),
    {
      id: 'rest',
      text: { en: 'Do you feel better after resting?', es: '¿Mejoras al descansar?' },
      options: [
        {
          id: 'relieved',
          label: { en: 'Rest helps', es: 'El descanso me alivia' },
          nextQuestionId: 'dizziness',
        },
        {
          id: 'not_relieved',
          label: { en: 'I am still tired after resting', es: 'El cansancio sigue aunque descanse' },
          grade: 2,
        },
        {
          id: 'bedridden',
          label: { en: 'I cannot get out of bed', es: 'No puedo levantarme de la cama' },
          grade: 3,
          action: 'urgent',
          nextQuestionId: null,
        },
      ],
    },
    createDailyActivityQuestion('contact24h'),
    {
      id: 'dizziness',
      text: {
        en: 'Do you get dizzy, or does your heart race, when you move about?',
        es: '¿Te mareas o se te acelera el corazón al moverte?',
      },
      options: [
        { id: 'absent', label: { en: 'Neither', es: 'Ninguna de las dos cosas' } },
        {
          id: 'present',
          label: { en: 'I get dizzy or my heart races', es: 'Me mareo o se me acelera el corazón' },
          action: 'contact24h',
        },
      ],
    },
  ],
  advice: {
    selfcare: {
      en: 'Tiredness is very common during treatment. Report it again if it stops you from doing everyday tasks.',
      es: 'El cansancio es muy frecuente durante el tratamiento. Vuelve a registrarlo si te impide hacer tus tareas diarias.',
    },
    contact24h: {
      en: 'Tiredness like this may have a cause that your team can treat. Call at once if you have a fever, faint or are breathless at rest.',
      es: 'Un cansancio así puede tener una causa que tu equipo puede tratar. Llama enseguida si tienes fiebre, te desmayas o te falta el aire en reposo.',
    },
    urgent: {
      en: 'This needs to be assessed now. Do not drive, and ask somebody to stay with you.',
      es: 'Esto debe valorarse ahora. No conduzcas y pide a alguien que te acompañe.',
    },
  },
  selfCareSteps: [
    {
      en: 'Take a short, gentle walk each day if you feel steady.',
      es: 'Da un paseo corto y tranquilo cada día si te ves con fuerzas.',
    },
    {
      en: 'Do what matters most when you have the most energy, and accept help with the rest.',
      es: 'Haz lo más importante cuando tengas más energía y acepta ayuda para lo demás.',
    },
    {
      en: 'Keep regular sleeping hours, with naps of under half an hour.',
      es: 'Mantén un horario de sueño regular, con siestas de menos de media hora.',
    },
    { en: 'Eat and drink little and often.', es: 'Come y bebe poca cantidad y a menudo.' },
  ],
});
