import { createProtocol } from './builders';
import { BREATHLESSNESS_SIGN, CONFUSION_SIGN, createRedFlagQuestion } from './sharedQuestions';

export const feverProtocol = createProtocol({
  title: { en: 'Fever', es: 'Fiebre' },
  icon: 'thermometer',
  gradingSource: 'CTCAE v5.0: Fever',
  questions: [
    createRedFlagQuestion([
      {
        id: 'chills',
        label: { en: 'Chills or shivering', es: 'Escalofríos o tiritona' },
        redFlag: 'fever_with_chills',
      },
      CONFUSION_SIGN,
      BREATHLESSNESS_SIGN,
    ]),
    {
      id: 'temperature',
      text: {
        en: 'What is your highest temperature today?',
        es: '¿Cuál ha sido tu temperatura más alta de hoy?',
      },
      hint: {
        en: 'Measure it now if you have not yet.',
        es: 'Mídela ahora si aún no lo has hecho.',
      },
      options: [
        { id: 'normal', label: { en: '36.0 to 37.4 °C', es: 'De 36,0 a 37,4 °C' } },
        { id: 'low', label: { en: 'Under 36.0 °C', es: 'Menos de 36,0 °C' }, action: 'contact24h' },
        {
          id: 'raised',
          label: { en: '37.5 to 37.9 °C', es: 'De 37,5 a 37,9 °C' },
          action: 'contact24h',
        },
        {
          id: 'from_38',
          label: { en: '38.0 to 39.0 °C', es: 'De 38,0 a 39,0 °C' },
          redFlag: 'fever',
        },
        {
          id: 'over_39',
          label: { en: '39.1 to 40.0 °C', es: 'De 39,1 a 40,0 °C' },
          grade: 2,
          redFlag: 'fever',
        },
        {
          id: 'over_40',
          label: { en: 'Over 40.0 °C', es: 'Más de 40,0 °C' },
          grade: 3,
          redFlag: 'fever',
        },
        {
          id: 'not_measured',
          label: {
            en: 'I feel feverish but cannot measure it',
            es: 'Noto fiebre, pero no puedo medirla',
          },
          redFlag: 'other',
        },
      ],
    },
    {
      id: 'general_state',
      text: { en: 'Do you feel unwell or faint?', es: '¿Te encuentras mal o te mareas?' },
      options: [
        { id: 'well', label: { en: 'I feel much as usual', es: 'Me encuentro como siempre' } },
        {
          id: 'unwell',
          label: { en: 'I feel unwell or faint', es: 'Me encuentro mal o me mareo' },
          redFlag: 'other',
        },
      ],
    },
    {
      id: 'fever_medicine',
      text: {
        en: 'Have you taken a painkiller or a steroid in the last 6 hours?',
        es: '¿Has tomado un calmante o un corticoide en las últimas 6 horas?',
      },
      hint: {
        en: 'Paracetamol, ibuprofen, metamizole and dexamethasone can hide a fever.',
        es: 'El paracetamol, el ibuprofeno, el metamizol y la dexametasona pueden ocultar la fiebre.',
      },
      options: [
        { id: 'not_taken', label: { en: 'I have not taken any', es: 'No he tomado ninguno' } },
        {
          id: 'taken',
          label: {
            en: 'I have taken a medicine that can hide a fever',
            es: 'He tomado algo que puede ocultar la fiebre',
          },
          action: 'urgent',
        },
      ],
    },
  ],
  advice: {
    selfcare: {
      en: 'Your temperature is in the usual range. Call at once if it reaches 38.0 °C, or if you start to shiver or feel unwell.',
      es: 'Tu temperatura está en los valores habituales. Llama enseguida si llega a 38,0 °C, o si empiezas a tiritar o a encontrarte mal.',
    },
    contact24h: {
      en: 'Your team needs to know about this temperature. Call at once if it reaches 38.0 °C, or if you start to shiver or feel unwell.',
      es: 'Tu equipo debe conocer esta temperatura. Llama enseguida si llega a 38,0 °C, o si empiezas a tiritar o a encontrarte mal.',
    },
    urgent: {
      en: 'Signs of fever during treatment need urgent care. Do not take anything to lower your temperature before you call.',
      es: 'Los signos de fiebre durante el tratamiento requieren atención urgente. No tomes nada para bajar la temperatura antes de llamar.',
    },
  },
  selfCareSteps: [
    {
      en: 'Measure your temperature again in one hour, and before you go to bed.',
      es: 'Vuelve a medirte la temperatura dentro de una hora y antes de acostarte.',
    },
    {
      en: 'Always measure it before you take a painkiller, which can hide a fever.',
      es: 'Mídela siempre antes de tomar un calmante, porque puede ocultar la fiebre.',
    },
    { en: 'Drink water often, and rest.', es: 'Bebe agua a menudo y descansa.' },
    {
      en: 'Let somebody close to you know how you feel.',
      es: 'Cuéntale a alguien cercano cómo te encuentras.',
    },
  ],
});
