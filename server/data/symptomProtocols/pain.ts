import { createProtocol } from './builders';
import {
  CHEST_PAIN_SIGN,
  createDailyActivityQuestion,
  createRedFlagQuestion,
  FEVER_SIGN,
  LIMB_SWELLING_SIGN,
  NERVE_COMPRESSION_SIGN,
} from './sharedQuestions';

export const painProtocol = createProtocol({
  title: { en: 'Pain', es: 'Dolor' },
  icon: 'bolt',
  gradingSource: 'CTCAE v5.0: Pain',
  questions: [
    createRedFlagQuestion([
      CHEST_PAIN_SIGN,
      NERVE_COMPRESSION_SIGN,
      {
        id: 'sudden_pain',
        label: {
          en: 'Sudden, severe pain in my head or belly',
          es: 'Dolor fuerte y repentino de cabeza o de tripa',
        },
        grade: 3,
        redFlag: 'other',
        isEmergency: true,
      },
      LIMB_SWELLING_SIGN,
      FEVER_SIGN,
    ]),
    {
      id: 'intensity',
      text: {
        en: 'How strong is the pain at its worst?',
        es: '¿Cómo es el dolor en su peor momento?',
      },
      options: [
        {
          id: 'mild',
          label: { en: 'Mild pain', es: 'Dolor leve' },
          hint: { en: '1 to 3 out of 10', es: 'De 1 a 3 sobre 10' },
        },
        {
          id: 'moderate',
          label: { en: 'Moderate pain', es: 'Dolor moderado' },
          hint: { en: '4 to 6 out of 10', es: 'De 4 a 6 sobre 10' },
          grade: 2,
          action: 'contact24h',
        },
        {
          id: 'severe',
          label: { en: 'Severe pain', es: 'Dolor intenso' },
          hint: { en: '7 to 10 out of 10', es: 'De 7 a 10 sobre 10' },
          grade: 3,
          nextQuestionId: 'severe_pain_relief',
        },
      ],
    },
    {
      id: 'course',
      text: { en: 'Is it getting worse?', es: '¿Está empeorando?' },
      options: [
        {
          id: 'stable',
          label: { en: 'It is the same, or easing', es: 'Sigue igual o va a menos' },
          nextQuestionId: 'daily_activities',
        },
        {
          id: 'worsening',
          label: { en: 'It is worse each day', es: 'Va a más cada día' },
          action: 'contact24h',
          nextQuestionId: 'daily_activities',
        },
      ],
    },
    {
      id: 'severe_pain_relief',
      text: {
        en: 'Do your painkillers bring it under control?',
        es: '¿Lo controlas con tus calmantes?',
      },
      options: [
        { id: 'controlled', label: { en: 'They make it bearable', es: 'Con ellos es soportable' } },
        {
          id: 'uncontrolled',
          label: { en: 'Nothing that I have relieves it', es: 'Nada de lo que tengo lo alivia' },
          grade: 3,
          action: 'urgent',
          nextQuestionId: null,
        },
      ],
    },
    createDailyActivityQuestion('contact24h'),
  ],
  advice: {
    selfcare: {
      en: 'Mild pain can usually be managed at home. Report it again if it grows or keeps you awake.',
      es: 'Un dolor leve suele poder controlarse en casa. Vuelve a registrarlo si aumenta o no te deja dormir.',
    },
    contact24h: {
      en: 'You do not have to put up with this pain: your team can adjust your painkillers. Call at once if it becomes unbearable.',
      es: 'No tienes por qué aguantar este dolor: tu equipo puede ajustar tus calmantes. Llama enseguida si se vuelve insoportable.',
    },
    urgent: {
      en: 'This pain needs to be assessed now. If it is in your chest, or sudden and severe, call emergency services.',
      es: 'Este dolor debe valorarse ahora. Si es en el pecho, o fuerte y repentino, llama a emergencias.',
    },
  },
  selfCareSteps: [
    {
      en: 'Measure your temperature before you take a painkiller, which can hide a fever.',
      es: 'Mídete la temperatura antes de tomar un calmante, porque puede ocultar la fiebre.',
    },
    {
      en: 'Take only the painkillers that your team agreed, at the prescribed dose. Ask before using ibuprofen or aspirin.',
      es: 'Toma solo los calmantes acordados con tu equipo, a la dosis pautada. Consulta antes de usar ibuprofeno o aspirina.',
    },
    {
      en: 'Change position often, and move gently if you can.',
      es: 'Cambia de postura a menudo y muévete con suavidad si puedes.',
    },
    {
      en: 'Note where it hurts, when, and what helps.',
      es: 'Anota dónde te duele, cuándo y qué te alivia.',
    },
  ],
});
