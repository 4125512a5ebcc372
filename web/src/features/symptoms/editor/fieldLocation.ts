export const EDITOR_SECTIONS = ['questions', 'advice', 'general'] as const;
export type EditorSection = (typeof EDITOR_SECTIONS)[number];

const ADVICE_FIELDS = ['advice', 'selfCareSteps', 'stopRuleText', 'concurrentSymptomAdvice'];

export interface FieldLocation {
  section: EditorSection;
  questionIndex: number | null;
  optionIndex: number | null;
}

function parseIndex(segment: string | undefined): number | null {
  return segment === undefined ? null : Number(segment);
}

/** Locates a dotted `path` of a protocol, such as `questions.1.options.0.label`, in the editor. */
export function getFieldLocation(path: string): FieldLocation {
  const [field = '', questionIndex, , optionIndex] = path.split('.');
  if (field === 'questions') {
    return {
      section: 'questions',
      questionIndex: parseIndex(questionIndex),
      optionIndex: parseIndex(optionIndex),
    };
  }
  const section = ADVICE_FIELDS.includes(field) ? 'advice' : 'general';
  return { section, questionIndex: null, optionIndex: null };
}
