import { findSymptomProtocolIssues, type SymptomQuestion } from '@senda/domain';
import { describe, expect, it } from 'vitest';
import { STARTER_SYMPTOM_PROTOCOLS } from '.';
import { createOption, createText } from '../../packages/domain/src/symptoms/test/factories';

type QuestionEdit = (questions: SymptomQuestion[]) => unknown;

function listIssueCodes(category: string, editQuestions: QuestionEdit): string[] {
  const starterProtocol = STARTER_SYMPTOM_PROTOCOLS.find(({ key }) => key === category).body;
  const protocol = structuredClone(starterProtocol);
  editQuestions(protocol.questions);
  return findSymptomProtocolIssues(protocol, category, starterProtocol).map(issue => issue.code);
}

function changeOption(optionId: string, changes: object): QuestionEdit {
  return questions =>
    Object.assign(
      questions.flatMap(question => question.options).find(({ id }) => id === optionId),
      changes,
    );
}

function removeOption(optionId: string): QuestionEdit {
  return questions => {
    for (const question of questions) {
      question.options = question.options.filter(({ id }) => id !== optionId);
    }
  };
}

describe('a laxer protocol', () => {
  it('cannot replace the 38.0 °C answer with a milder one', () => {
    const replaceOption = changeOption(
      'from_38',
      createOption('slight_fever', { nextQuestionId: 'general_state' }),
    );

    expect(listIssueCodes('fever', replaceOption)).toEqual([
      'required_answer_missing',
      'milder_answer_added',
    ]);
  });

  it.each([
    ['fever', 'from_38'],
    ['fever', 'chills'],
    ['fever', 'confusion'],
    ['fever', 'unwell'],
    ['diarrhoea', 'fever'],
    ['bleeding', 'recent'],
    ['chest_pain', 'earlier'],
    ['shortness_of_breath', 'breathless_at_rest'],
    ['skin_rash', 'blisters'],
    ['pain', 'severe'],
  ])('cannot remove from %s the answer %s', (category, optionId) => {
    expect(listIssueCodes(category, removeOption(optionId))).toContain('required_answer_missing');
  });

  it.each([
    ['fever', 'from_38', { label: createText('38.5 to 39.0 °C') }],
    ['fever', 'from_38', { redFlag: null }],
    ['diarrhoea', 'fever', { hint: createText('39.0 °C or more') }],
    ['pain', 'severe', { grade: 2, action: 'selfcare' }],
  ])('cannot change in %s the answer %s by %j', (category, optionId, changes) => {
    expect(listIssueCodes(category, changeOption(optionId, changes))).toEqual([
      'required_answer_changed',
    ]);
  });

  it('cannot widen a milder answer', () => {
    const widenRange = changeOption('mild', { hint: createText('1 to 8 out of 10') });

    expect(listIssueCodes('pain', widenRange)).toEqual(['milder_answer_added']);
  });

  it('cannot reword the temperature question', () => {
    const codes = listIssueCodes('fever', questions => {
      questions[1].text = createText('What is your lowest temperature today?');
    });

    expect(codes).toEqual(['required_question_reworded']);
  });

  it('cannot remove the warning signs', () => {
    expect(listIssueCodes('skin_rash', questions => questions.shift())).toEqual([
      'required_question_missing',
    ]);
  });

  it('cannot reach a mild result without asking the temperature', () => {
    const endEarly = changeOption('none', { nextQuestionId: null });

    expect(listIssueCodes('fever', endEarly)).toContain('required_question_skipped');
  });
});

describe('a protocol that keeps every minimum', () => {
  it('can make 37.5 °C urgent', () => {
    expect(listIssueCodes('fever', changeOption('raised', { action: 'urgent' }))).toEqual([]);
  });

  it('can add a warning sign', () => {
    const sign = createOption('catheter', { redFlag: 'other', action: 'urgent' });

    expect(listIssueCodes('fever', questions => questions[0].options.unshift(sign))).toEqual([]);
  });

  it('can reword an answer that only grades the symptom', () => {
    const rewordOption = changeOption('small', { label: createText('A patch') });

    expect(listIssueCodes('skin_rash', rewordOption)).toEqual([]);
  });
});
