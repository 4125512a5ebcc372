import type { SymptomAction, SymptomDrugRule } from '@senda/domain';
import type { OptionDefinition, QuestionDefinition } from './builders';

export const FEVER_SIGN: OptionDefinition = {
  id: 'fever',
  label: { en: 'A fever or chills', es: 'Fiebre o escalofríos' },
  hint: { en: '38.0 °C or more, or shivering', es: '38,0 °C o más, o tiritona' },
  redFlag: 'fever',
};

export const CONFUSION_SIGN: OptionDefinition = {
  id: 'confusion',
  label: { en: 'Confusion or unusual drowsiness', es: 'Confusión o somnolencia inusual' },
  hint: { en: 'Also if somebody else has noticed it', es: 'También si lo ha notado otra persona' },
  redFlag: 'confusion',
};

export const BREATHLESSNESS_SIGN: OptionDefinition = {
  id: 'breathless_at_rest',
  label: { en: 'Breathlessness at rest', es: 'Falta de aire en reposo' },
  hint: { en: 'Even when sitting or lying still', es: 'Incluso sin hacer ningún esfuerzo' },
  redFlag: 'breathlessness_at_rest',
};

export const CHEST_PAIN_SIGN: OptionDefinition = {
  id: 'chest_pain',
  label: { en: 'Pain or tightness in the chest', es: 'Dolor u opresión en el pecho' },
  redFlag: 'chest_pain',
  isEmergency: true,
};

export const BLEEDING_SIGN: OptionDefinition = {
  id: 'bleeding',
  label: { en: 'Bleeding', es: 'Sangrado' },
  hint: { en: 'From anywhere, or black stools', es: 'De cualquier parte, o heces negras' },
  redFlag: 'bleeding',
};

export const DEHYDRATION_SIGN: OptionDefinition = {
  id: 'dehydration',
  label: { en: 'Faintness, or hardly any urine', es: 'Mareo al levantarme o casi sin orinar' },
  hint: { en: 'Little or no urine for 8 hours', es: 'Poca o ninguna orina en 8 horas' },
  redFlag: 'other',
};

export const ABDOMINAL_PAIN_SIGN: OptionDefinition = {
  id: 'abdominal_pain',
  label: { en: 'Severe belly pain', es: 'Dolor fuerte de tripa' },
  hint: { en: 'Or a hard, swollen belly', es: 'O la tripa dura e hinchada' },
  redFlag: 'other',
};

export const NERVE_COMPRESSION_SIGN: OptionDefinition = {
  id: 'nerve_compression',
  label: {
    en: 'Back pain with weak or numb legs',
    es: 'Dolor de espalda con piernas débiles o dormidas',
  },
  hint: {
    en: 'Or new trouble controlling urine or stools',
    es: 'O dificultad nueva para controlar la orina o las heces',
  },
  redFlag: 'other',
};

export const AIRWAY_SWELLING_SIGN: OptionDefinition = {
  id: 'airway_swelling',
  label: { en: 'Swollen lips, tongue or throat', es: 'Labios, lengua o garganta hinchados' },
  redFlag: 'other',
  isEmergency: true,
};

export const LIMB_SWELLING_SIGN: OptionDefinition = {
  id: 'limb_swelling',
  label: {
    en: 'One swollen leg or arm that is painful, red or hot',
    es: 'Una pierna o un brazo hinchado, con dolor, rojez o calor',
  },
  redFlag: 'other',
};

/** "None of these" comes last, so that the patient reads every sign before reaching it. */
export function createRedFlagQuestion(signs: OptionDefinition[]): QuestionDefinition {
  return {
    id: 'warning_signs',
    text: { en: 'Do you have any of these?', es: '¿Tienes algo de esto?' },
    hint: {
      en: 'If you have several, choose any one of them.',
      es: 'Si tienes varios, elige cualquiera de ellos.',
    },
    options: [...signs, { id: 'none', label: { en: 'None of these', es: 'Nada de esto' } }],
  };
}

/**
 * CTCAE gives grade 2 to limited instrumental activities and grade 3 to limited self care.
 * `drugRules` apply to both of those answers.
 */
export function createDailyActivityQuestion(
  gradeTwoAction: SymptomAction,
  drugRules: SymptomDrugRule[] = [],
): QuestionDefinition {
  return {
    id: 'daily_activities',
    text: { en: 'How does it affect your day?', es: '¿Cómo afecta a tu día a día?' },
    options: [
      {
        id: 'unaffected',
        label: { en: 'I can do everything as usual', es: 'Puedo hacer todo como siempre' },
      },
      {
        id: 'chores_limited',
        label: { en: 'Everyday tasks are hard', es: 'Me cuestan las tareas diarias' },
        hint: {
          en: 'Such as shopping, cooking or housework',
          es: 'Como comprar, cocinar o limpiar',
        },
        grade: 2,
        action: gradeTwoAction,
        drugRules,
      },
      {
        id: 'self_care_limited',
        label: { en: 'Looking after myself is hard', es: 'Me cuesta cuidar de mí' },
        hint: { en: 'Such as washing, dressing or eating', es: 'Como asearme, vestirme o comer' },
        grade: 3,
        drugRules,
      },
    ],
  };
}
