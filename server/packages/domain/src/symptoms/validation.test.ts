import { describe, expect, it } from 'vitest';
import type { SymptomOption, SymptomQuestion } from './protocolSchemas';
import { createDrugRule, createProtocol, createQuestion, createText } from './test/factories';
import { findSymptomProtocolIssues } from './validation';

describe('findSymptomProtocolIssues', () => {
  it('accepts a complete protocol', () => {
    expect(findSymptomProtocolIssues(createProtocol(createQuestion('first')), 'cough')).toEqual([]);
  });

  it.each<[string, string, SymptomQuestion[]]>([
    ['no_questions', 'questions', []],
    ['too_few_options', 'questions.0', [{ ...createQuestion('first'), options: [] }]],
    ['unreachable_question', 'questions.1', [createQuestion('first'), createQuestion('second')]],
    ['duplicate_id', 'questions.1', [createQuestion('first'), createQuestion('first')]],
    [
      'question_loop',
      'questions.0',
      [
        createQuestion('first', { nextQuestionId: 'second' }),
        createQuestion('second', { nextQuestionId: 'first' }),
      ],
    ],
    [
      'red_flag_not_first',
      'questions.1',
      [
        createQuestion('first', { nextQuestionId: 'second' }),
        createQuestion('second', { redFlag: 'bleeding', action: 'urgent' }),
      ],
    ],
  ])('reports %s at %s', (code, path, questions) => {
    const issues = findSymptomProtocolIssues(createProtocol(...questions), 'cough');

    expect(issues).toContainEqual({ code, path });
  });

  it.each<[string, string, Partial<SymptomOption>]>([
    ['dead_end', 'nextQuestionId', { nextQuestionId: 'removed' }],
    ['missing_translation', 'label', { label: { en: 'Yes', es: ' ' } }],
    ['missing_translation', 'hint', { hint: { en: '', es: 'Pista' } }],
    ['action_below_minimum', 'action', { grade: 3, action: 'selfcare' }],
    ['action_below_minimum', 'action', { grade: 4, action: 'contact24h' }],
    ['action_below_minimum', 'action', { redFlag: 'bleeding', action: 'contact24h' }],
    [
      'drug_rule_without_drugs',
      'drugRules.0.drugIds',
      { drugRules: [createDrugRule({ drugIds: [] })] },
    ],
    [
      'drug_rule_lowers_action',
      'drugRules.0.action',
      { action: 'urgent', drugRules: [createDrugRule()] },
    ],
    [
      'stop_rule_without_alert',
      'drugRules.0.action',
      { drugRules: [createDrugRule({ action: 'selfcare' })] },
    ],
  ])('reports %s at the %s of option %j', (code, field, option) => {
    const issues = findSymptomProtocolIssues(
      createProtocol(createQuestion('first', option)),
      'cough',
    );

    expect(issues).toEqual([{ code, path: `questions.0.options.1.${field}` }]);
  });

  it('requires stopRuleText when an answer has a stop rule', () => {
    const protocol = createProtocol(createQuestion('first', { drugRules: [createDrugRule()] }));

    const issues = findSymptomProtocolIssues(
      { ...protocol, stopRuleText: createText('') },
      'cough',
    );

    expect(issues).toEqual([{ code: 'missing_translation', path: 'stopRuleText' }]);
  });

  it.each(['38.0 °C or more', '37,5 a 38,4 ºC', 'Under 38.5 °C', 'Under 39 degrees'])(
    'refuses a non-urgent answer "%s"',
    label => {
      const protocol = createProtocol(createQuestion('first', { label: createText(label) }));

      expect(findSymptomProtocolIssues(protocol, 'cough')).toEqual([
        { code: 'fever_not_urgent', path: 'questions.0.options.1.action' },
      ]);
    },
  );

  it.each(['Under 38.0 °C', 'Menos de 38 grados', '37.5 to 37.9 °C', 'For 40 minutes'])(
    'accepts a non-urgent answer "%s"',
    label => {
      const protocol = createProtocol(createQuestion('first', { label: createText(label) }));

      expect(findSymptomProtocolIssues(protocol, 'cough')).toEqual([]);
    },
  );
});
