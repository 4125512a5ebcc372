import type {
  LocalizedText,
  Questionnaire,
  QuestionnaireItem,
  QuestionnaireOutcome,
} from '@senda/domain';

export const NO_OUTCOME: QuestionnaireOutcome = { alertLevel: null, symptomKey: null };

export const ALERT_ADVICE: Questionnaire['alertAdvice'] = {
  amber: {
    en: 'One of your answers needs attention. Contact your team within 24 hours, and call now if you get worse.',
    es: 'Una de tus respuestas necesita atención. Contacta con tu equipo en 24 horas, y llama ahora si empeoras.',
  },
  red: {
    en: 'This needs urgent care during treatment. Call the oncology line now, at any hour.',
    es: 'Durante el tratamiento, esto necesita atención urgente. Llama ahora al teléfono de oncología, sea la hora que sea.',
  },
};

type OptionDefinition = LocalizedText & Partial<QuestionnaireOutcome>;

/** The options score 0, 1, 2 and so on, in the order given. */
export function createChoiceItem(
  id: string,
  text: LocalizedText,
  optionsById: Record<string, OptionDefinition>,
): QuestionnaireItem {
  const options = Object.entries(optionsById).map(([optionId, { en, es, ...outcome }], index) => ({
    ...NO_OUTCOME,
    ...outcome,
    id: optionId,
    text: { en, es },
    points: index,
  }));
  return { id, kind: 'single_choice', text, isScored: true, options };
}
