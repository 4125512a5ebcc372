import { createProtocol } from './builders';
import {
  BLEEDING_SIGN,
  BREATHLESSNESS_SIGN,
  CHEST_PAIN_SIGN,
  CONFUSION_SIGN,
  createDailyActivityQuestion,
  createRedFlagQuestion,
  FEVER_SIGN,
} from './sharedQuestions';

export const otherProtocol = createProtocol({
  title: { en: 'Something else', es: 'Otro síntoma' },
  icon: 'clipboard',
  gradingSource: 'CTCAE v5.0: general grade definitions',
  isNoteRequired: true,
  questions: [
    createRedFlagQuestion([
      FEVER_SIGN,
      CHEST_PAIN_SIGN,
      BREATHLESSNESS_SIGN,
      BLEEDING_SIGN,
      CONFUSION_SIGN,
    ]),
    {
      id: 'further_signs',
      text: { en: 'And any of these?', es: '¿Y algo de esto?' },
      options: [
        {
          id: 'collapse',
          label: { en: 'A faint or a fit', es: 'Un desmayo o una convulsión' },
          redFlag: 'other',
          isEmergency: true,
        },
        {
          id: 'neurological',
          label: {
            en: 'A sudden change in sight, speech or strength',
            es: 'Un cambio repentino en la vista, el habla o la fuerza',
          },
          redFlag: 'other',
          isEmergency: true,
        },
        {
          id: 'jaundice',
          label: { en: 'Yellow skin or eyes', es: 'Piel u ojos amarillos' },
          redFlag: 'other',
        },
        {
          id: 'very_unwell',
          label: { en: 'Feeling very unwell', es: 'Me encuentro muy mal' },
          redFlag: 'other',
        },
        { id: 'none', label: { en: 'None of these either', es: 'Tampoco nada de esto' } },
      ],
    },
    {
      id: 'course',
      text: { en: 'How is your symptom changing?', es: '¿Cómo evoluciona tu síntoma?' },
      options: [
        { id: 'improving', label: { en: 'It is getting better', es: 'Está mejorando' } },
        {
          id: 'recent',
          label: { en: 'It is recent, and about the same', es: 'Es reciente y sigue igual' },
        },
        {
          id: 'persistent',
          label: { en: 'It has not improved in 3 days', es: 'No ha mejorado en 3 días' },
          action: 'contact24h',
        },
        {
          id: 'worsening',
          label: { en: 'It is getting worse', es: 'Está empeorando' },
          action: 'contact24h',
        },
      ],
    },
    createDailyActivityQuestion('contact24h'),
  ],
  advice: {
    selfcare: {
      en: 'This advice comes from your answers, not from your description, which your team may not read today. If you are worried, call them.',
      es: 'Este consejo se basa en tus respuestas, no en tu descripción, que puede que tu equipo no lea hoy. Si te preocupa, llámales.',
    },
    contact24h: {
      en: 'Your team needs to hear more about this. Call at once if it gets worse quickly or you feel very unwell.',
      es: 'Tu equipo necesita saber más sobre esto. Llama enseguida si empeora deprisa o te encuentras muy mal.',
    },
    urgent: {
      en: 'This needs to be assessed now. For chest pain, a fit, heavy bleeding or sudden weakness, call emergency services.',
      es: 'Esto debe valorarse ahora. Si tienes dolor en el pecho, una convulsión, sangrado abundante o debilidad repentina, llama a emergencias.',
    },
  },
  selfCareSteps: [
    {
      en: 'Note when it happens, and what makes it better or worse.',
      es: 'Anota cuándo te pasa y qué lo mejora o lo empeora.',
    },
    {
      en: 'Measure your temperature twice a day while it lasts.',
      es: 'Mídete la temperatura dos veces al día mientras dure.',
    },
    {
      en: 'Ask your pharmacist before taking any new medicine or herbal remedy.',
      es: 'Consulta a tu farmacéutico antes de tomar cualquier medicamento nuevo o planta medicinal.',
    },
  ],
});
