import { describe, expect, it } from 'vitest';
import { countRemainingQuestions, replaceSymptomAnswer } from './questionPath';
import { createAnswers, createProtocol, createQuestion } from './test/factories';

const FIRST_QUESTION = createQuestion(
  'first',
  { nextQuestionId: 'branch' },
  { nextQuestionId: 'last' },
);
const PROTOCOL = createProtocol(
  FIRST_QUESTION,
  createQuestion('branch', { nextQuestionId: 'last' }, { nextQuestionId: 'last' }),
  createQuestion('last'),
);

describe('replaceSymptomAnswer', () => {
  const answers = createAnswers({ first: 'yes', branch: 'yes', last: 'yes' });

  it('discards the answers of the abandoned branch', () => {
    const answer = { questionId: 'first', optionId: 'no' };

    expect(replaceSymptomAnswer(PROTOCOL, answers, 0, answer)).toEqual([answer]);
  });

  it('keeps the later answers when the path is unchanged', () => {
    const answer = { questionId: 'branch', optionId: 'no' };

    expect(replaceSymptomAnswer(PROTOCOL, answers, 1, answer)).toEqual(
      createAnswers({ first: 'yes', branch: 'no', last: 'yes' }),
    );
  });
});

describe('countRemainingQuestions', () => {
  it('counts the longest path', () => {
    expect(countRemainingQuestions(PROTOCOL, FIRST_QUESTION)).toBe(3);
  });

  it('terminates on a loop', () => {
    const question = createQuestion('first', { nextQuestionId: 'first' });

    expect(countRemainingQuestions(createProtocol(question), question)).toBe(1);
  });
});
