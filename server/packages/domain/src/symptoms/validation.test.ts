import { describe, expect, it } from 'vitest';
import type { SymptomOption, SymptomQuestion } from './protocolSchemas';
import {
  createDrugRule,
  createOption,
  createProtocol,
  createQuestion,
  createText,
} from './test/factories';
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

  it('refuses a fever protocol in which only a higher temperature than 38.0 °C is urgent', () => {
    const options = [
      createOption('from_38', { action: 'contact24h' }),
      createOption('over_39', { redFlag: 'fever', action: 'urgent' }),
    ];

    const issues = findSymptomProtocolIssues(
      createProtocol({ ...createQuestion('temperature'), options }),
      'fever',
    );

    expect(issues).toContainEqual({
      code: 'action_below_minimum',
      path: 'questions.0.options.0.action',
    });
  });

  it('refuses a protocol that drops a red flag of its category', () => {
    const issues = findSymptomProtocolIssues(createProtocol(createQuestion('first')), 'chest_pain');

    expect(issues).toEqual([{ code: 'missing_red_flag_chest_pain', path: 'questions' }]);
  });
});
