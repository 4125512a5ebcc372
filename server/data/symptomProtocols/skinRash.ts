import { createProtocol } from './builders';
import {
  AIRWAY_SWELLING_SIGN,
  createDailyActivityQuestion,
  createRedFlagQuestion,
  FEVER_SIGN,
} from './sharedQuestions';

export const skinRashProtocol = createProtocol({
  title: { en: 'Skin rash', es: 'Erupción en la piel' },
  icon: 'spots',
  gradingSource: 'CTCAE v5.0: Rash maculo-papular, Rash acneiform',
  questions: [
    createRedFlagQuestion([
      {
        id: 'blisters',
        label: { en: 'Blisters or peeling skin', es: 'Ampollas o piel que se desprende' },
        grade: 3,
        redFlag: 'blistering_rash',
      },
      {
        id: 'mucosal_sores',
        label: {
          en: 'Sores in my eyes, mouth or genitals',
          es: 'Llagas en los ojos, la boca o los genitales',
        },
        redFlag: 'other',
      },
      AIRWAY_SWELLING_SIGN,
      FEVER_SIGN,
    ]),
    {
      id: 'area',
      text: {
        en: 'How much of your body does the rash cover?',
        es: '¿Qué parte del cuerpo cubre la erupción?',
      },
      options: [
        {
          id: 'small',
          label: { en: 'A small area', es: 'Una zona pequeña' },
          hint: { en: 'Less than one arm', es: 'Menos que un brazo' },
          nextQuestionId: 'infection',
        },
        {
          id: 'medium',
          label: { en: 'A larger area', es: 'Una zona más amplia' },
          hint: {
            en: 'From one arm up to a third of my skin',
            es: 'Desde un brazo hasta un tercio de la piel',
          },
          grade: 2,
          action: 'contact24h',
          nextQuestionId: 'infection',
        },
        {
          id: 'large',
          label: { en: 'Much of my body', es: 'Gran parte del cuerpo' },
          hint: { en: 'More than a third of my skin', es: 'Más de un tercio de la piel' },
          grade: 2,
          action: 'contact24h',
        },
      ],
    },
    {
      id: 'discomfort',
      text: { en: 'How much does it itch, burn or hurt?', es: '¿Cuánto te pica, escuece o duele?' },
      options: [
        { id: 'mild', label: { en: 'A little, or not at all', es: 'Poco o nada' } },
        {
          id: 'marked',
          label: { en: 'It bothers me a lot', es: 'Me molesta mucho' },
          hint: {
            en: 'It is hard to ignore, or it keeps me awake',
            es: 'Me cuesta ignorarlo o no me deja dormir',
          },
          grade: 3,
        },
      ],
    },
    {
      id: 'infection',
      text: {
        en: 'Is any part weeping or crusted?',
        es: '¿Hay alguna zona que supure o tenga costras?',
      },
      options: [
        {
          id: 'dry',
          label: { en: 'The skin is dry and unbroken', es: 'La piel está seca y sin heridas' },
        },
        {
          id: 'weeping',
          label: {
            en: 'There is pus, fluid or a yellow crust',
            es: 'Hay pus, líquido o costras amarillas',
          },
          action: 'contact24h',
        },
      ],
    },
    createDailyActivityQuestion('contact24h'),
  ],
  advice: {
    selfcare: {
      en: 'A small rash often settles with gentle skin care. Report it again if it spreads, and call at once if it blisters or peels.',
      es: 'Una erupción pequeña suele mejorar si cuidas la piel. Vuelve a registrarla si se extiende y llama enseguida si salen ampollas o la piel se desprende.',
    },
    contact24h: {
      en: 'Your team needs to see this rash and may prescribe a treatment for it. Call at once if it blisters or peels, or if you have a fever.',
      es: 'Tu equipo necesita ver esta erupción y puede recetarte un tratamiento. Llama enseguida si salen ampollas, la piel se desprende o tienes fiebre.',
    },
    urgent: {
      en: 'A rash with this sign needs to be seen now. Do not burst blisters or put anything on your skin.',
      es: 'Una erupción con este signo debe verse ahora. No revientes las ampollas ni te pongas nada en la piel.',
    },
  },
  selfCareSteps: [
    {
      en: 'Wash with lukewarm water and a mild, unscented cleanser. Pat your skin dry.',
      es: 'Lávate con agua tibia y un gel suave sin perfume. Sécate sin frotar.',
    },
    {
      en: 'Use an unscented moisturiser twice a day. Do not use acne products.',
      es: 'Ponte crema hidratante sin perfume dos veces al día. No uses productos para el acné.',
    },
    {
      en: 'Stay out of the sun, and use factor 50 sunscreen outdoors.',
      es: 'Evita el sol y usa protector solar de factor 50 al salir.',
    },
    {
      en: 'Wear loose cotton clothes, and try not to scratch.',
      es: 'Lleva ropa holgada de algodón e intenta no rascarte.',
    },
  ],
});
