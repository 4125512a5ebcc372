import { describe, expect, it } from 'vitest';
import { getFieldLocation } from './fieldLocation';

describe('getFieldLocation', () => {
  it.each([
    ['questions', 'questions', null, null],
    ['questions.2.text', 'questions', 2, null],
    ['questions.0.options.3.drugRules.1.action', 'questions', 0, 3],
    ['advice.urgent', 'advice', null, null],
    ['stopRuleText', 'advice', null, null],
    ['title.es', 'general', null, null],
  ])('locates %s in the %s section', (path, section, questionIndex, optionIndex) => {
    expect(getFieldLocation(path)).toEqual({ section, questionIndex, optionIndex });
  });
});
