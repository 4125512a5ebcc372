import { describe, expect, it } from 'vitest';
import { evaluateSymptomAnswers } from './evaluation';
import {
  CAPECITABINE,
  createAnswers,
  createDrugRule,
  createProtocol,
  createQuestion,
  createReport,
} from './test/factories';

const TWO_QUESTIONS = createProtocol(
  createQuestion('first', { grade: 3, nextQuestionId: 'second' }),
  createQuestion('second'),
);

describe('evaluateSymptomAnswers', () => {
  it.each([
    [1, 'selfcare'],
    [2, 'selfcare'],
    [3, 'contact24h'],
    [4, 'urgent'],
  ])('gives grade %i at least %s, whatever the protocol says', (grade, expectedAction) => {
    expect(createReport({ grade, action: 'selfcare' }).action).toBe(expectedAction);
  });

  it('lets an answer raise the action above its grade', () => {
    expect(createReport({ grade: 1, action: 'urgent' }).action).toBe('urgent');
  });

  it('keeps the worst answer when a milder one follows', () => {
    const answers = createAnswers({ first: 'yes', second: 'no' });

    expect(evaluateSymptomAnswers(TWO_QUESTIONS, answers, [])).toMatchObject({
      grade: 3,
      action: 'contact24h',
      advice: { en: 'Contact advice' },
    });
  });

  it('ends at a red flag even if the option names a next question', () => {
    const protocol = createProtocol(
      createQuestion('first', { redFlag: 'bleeding', nextQuestionId: 'second' }),
      createQuestion('second'),
    );

    const evaluation = evaluateSymptomAnswers(protocol, createAnswers({ first: 'yes' }), []);

    expect(evaluation?.action).toBe('urgent');
  });

  it('records the red flags that an answer denies', () => {
    const protocol = createProtocol(createQuestion('first', { redFlag: 'bleeding' }));

    const evaluation = evaluateSymptomAnswers(protocol, createAnswers({ first: 'no' }), []);

    expect(evaluation?.answers).toMatchObject([{ deniedRedFlags: [{ en: 'yes' }] }]);
  });

  it('omits the self-care steps from an urgent result', () => {
    expect(createReport({ action: 'urgent' }).selfCareSteps).toBeNull();
  });

  it.each<[string, Record<string, string>]>([
    ['no answers', {}],
    ['an unfinished path', { first: 'yes' }],
    ['an unknown option', { first: 'maybe' }],
    ['a skipped question', { second: 'no' }],
    ['an answer after the end', { first: 'no', second: 'yes' }],
  ])('returns null for %s', (_title, answers) => {
    expect(evaluateSymptomAnswers(TWO_QUESTIONS, createAnswers(answers), [])).toBeNull();
  });
});

describe('drug rules', () => {
  const drugRules = [createDrugRule()];
  const anticancerRules = [createDrugRule({ drugIds: [], matchesEveryAnticancerDrug: true })];

  it('raise the action and stop the matching drug', () => {
    expect(createReport({ drugRules })).toMatchObject({
      action: 'contact24h',
      stopRules: [{ drugId: 'capecitabine', text: { en: 'Call before your next dose' } }],
    });
  });

  it('give the general result for another drug', () => {
    const drugs = [{ ...CAPECITABINE, drugId: 'letrozole' }];

    expect(createReport({ drugRules }, { drugs })).toMatchObject({
      action: 'selfcare',
      stopRules: [],
    });
  });

  it('can escalate without a stop rule', () => {
    const report = createReport({ drugRules: [createDrugRule({ isStopRule: false })] });

    expect(report).toMatchObject({ action: 'contact24h', stopRules: [] });
  });

  it('never lower the action', () => {
    expect(createReport({ action: 'urgent', drugRules }).action).toBe('urgent');
  });

  it('match an unlisted anticancer drug, but no supportive drug', () => {
    const drugs = [CAPECITABINE, { ...CAPECITABINE, drugId: 'ondansetron', isAnticancer: false }];

    const { stopRules } = createReport({ drugRules: anticancerRules }, { drugs });

    expect(stopRules.map(rule => rule.drugId)).toEqual(['capecitabine']);
  });

  it('stop a drug once when two rules match it', () => {
    expect(createReport({ drugRules: [...drugRules, ...anticancerRules] }).stopRules).toHaveLength(
      1,
    );
  });
});
