import { DEFAULT_THRESHOLDS, type LocalizedText, type MeasurementProtocol } from '@senda/domain';

const CALL_NOW: LocalizedText = {
  en: 'Call the oncology line now',
  es: 'Llama ahora al teléfono de oncología',
};

const CONTACT_TEAM: LocalizedText = {
  en: 'Contact your team within 24 hours',
  es: 'Contacta con tu equipo en 24 horas',
};

/** A model wrote this starter content; it has had no clinical review. */
export const starterMeasurementProtocol: MeasurementProtocol = {
  thresholds: DEFAULT_THRESHOLDS,
  steps: {
    fever: {
      title: CALL_NOW,
      advice: {
        en: 'Fever during treatment needs urgent care, even if you feel well. Do not take a fever medicine until you have spoken to us.',
        es: 'La fiebre durante el tratamiento necesita atención urgente, aunque te encuentres bien. No tomes nada para bajarla hasta hablar con nosotros.',
      },
    },
    raised_temperature: {
      title: { en: 'Measure again in one hour', es: 'Vuelve a medirla dentro de una hora' },
      advice: {
        en: 'Do not take a fever medicine, which could hide an infection. Call the oncology line if it has not gone down, or as soon as you feel unwell or shivery.',
        es: 'No tomes nada para la fiebre, porque podría ocultar una infección. Llama al teléfono de oncología si no ha bajado, o en cuanto notes malestar o escalofríos.',
      },
    },
    low_temperature: {
      title: { en: 'Measure again in 30 minutes', es: 'Vuelve a medirla dentro de 30 minutos' },
      advice: {
        en: 'Keep warm and check how the thermometer sits. A low temperature can also mean an infection: call the oncology line if it stays low or you feel unwell.',
        es: 'Abrígate y comprueba que el termómetro está bien colocado. Una temperatura baja también puede indicar una infección: llama al teléfono de oncología si sigue baja o te encuentras mal.',
      },
    },
    weight_gain: {
      title: CONTACT_TEAM,
      advice: {
        en: 'A quick gain can mean that your body is holding fluid. Call now if you are also short of breath or your legs are swelling.',
        es: 'Un aumento rápido puede indicar que retienes líquido. Llama ahora si además te falta el aire o se te hinchan las piernas.',
      },
    },
    weight_loss: {
      title: CONTACT_TEAM,
      advice: {
        en: 'A quick loss can mean that you are short of fluids or food. Drink often, in small amounts. Call now if you cannot keep drinks down or pass very little urine.',
        es: 'Una pérdida rápida puede indicar que te falta líquido o alimento. Bebe a menudo, a sorbos. Llama ahora si vomitas lo que bebes u orinas muy poco.',
      },
    },
    high_blood_pressure: {
      title: CALL_NOW,
      advice: {
        en: 'Sit down and rest while you call. Call emergency services if you have chest pain, a severe headache, weakness, or trouble seeing, speaking or breathing.',
        es: 'Siéntate y descansa mientras llamas. Llama a emergencias si tienes dolor en el pecho, dolor de cabeza intenso, pérdida de fuerza o dificultad para ver, hablar o respirar.',
      },
    },
    low_blood_pressure: {
      title: { en: 'Rest and measure again', es: 'Descansa y vuelve a medirla' },
      advice: {
        en: 'Sit down, drink some water and measure again in 30 minutes. Stand up slowly. Call the oncology line if it stays lower than is usual for you or you feel dizzy.',
        es: 'Siéntate, bebe agua y repite la medición dentro de 30 minutos. Levántate despacio. Llama al teléfono de oncología si sigue más baja de lo habitual en ti o te mareas.',
      },
    },
    high_heart_rate: {
      title: CONTACT_TEAM,
      advice: {
        en: 'Rest for 10 minutes, then check your pulse and your temperature. Call now if it stays this fast, or if you have chest pain, feel faint or are short of breath.',
        es: 'Descansa 10 minutos y mídete el pulso y la temperatura. Llama ahora si sigue así de rápido, o si tienes dolor en el pecho, mareo o falta de aire.',
      },
    },
    low_heart_rate: {
      title: CONTACT_TEAM,
      advice: {
        en: 'Some medicines slow the heart. Call now if you feel faint or confused, are short of breath or have chest pain.',
        es: 'Algunos medicamentos hacen que el corazón vaya más lento. Llama ahora si notas mareo, confusión, falta de aire o dolor en el pecho.',
      },
    },
    severe_pain: {
      title: CONTACT_TEAM,
      advice: {
        en: 'Take your pain medicine as prescribed, and no extra. Call now if the pain is new, sudden, in your chest, or comes with weakness or numbness.',
        es: 'Toma tu medicación para el dolor según la pauta, sin dosis de más. Llama ahora si el dolor es nuevo, repentino, en el pecho, o si notas pérdida de fuerza o de sensibilidad.',
      },
    },
    poor_condition: {
      title: { en: 'Tell us what is wrong', es: 'Cuéntanos qué te pasa' },
      advice: {
        en: 'Take your temperature and report any symptom that you have. If you feel very unwell, or worse than usual, call the oncology line now.',
        es: 'Tómate la temperatura y comunica cualquier síntoma que tengas. Si te encuentras muy mal, o peor de lo habitual, llama ahora al teléfono de oncología.',
      },
    },
  },
  followUpQuestion: {
    en: 'Do you feel unwell, shivery or faint?',
    es: '¿Tienes malestar, escalofríos o mareo?',
  },
  unwellStep: {
    title: CALL_NOW,
    advice: {
      en: 'Feeling like this with this reading can be the start of a serious infection. Sit or lie down, and ask someone to stay with you.',
      es: 'Encontrarte así con este valor puede ser el inicio de una infección grave. Siéntate o túmbate y pide a alguien que se quede contigo.',
    },
  },
  rejectedValueAdvice: {
    en: 'Check the value and measure again. If it is right, call the oncology line now.',
    es: 'Revisa el valor y repite la medición. Si es correcto, llama ahora al teléfono de oncología.',
  },
};
