import {
  createSymptomReport,
  findRedFlagAnswer,
  findSymptomProtocolIssues,
  isMilderAction,
  listSymptomAlertRequests,
  requiresEmergencyServices,
  symptomProtocolSchema,
  traceQuestionPath,
  type SymptomAnswer,
  type SymptomProtocol,
  type SymptomReport,
  type TriageDrug,
} from '@senda/domain';
import { assert, describe, expect, it } from 'vitest';
import { STARTER_SYMPTOM_PROTOCOLS } from '.';

function createDrug(drugId: string): TriageDrug {
  return { drugId, name: { en: drugId, es: drugId }, isAnticancer: true };
}

function listPaths(protocol: SymptomProtocol, answers: SymptomAnswer[] = []): SymptomAnswer[][] {
  const { nextQuestion } = traceQuestionPath(protocol, answers);
  if (!nextQuestion) {
    return [answers];
  }
  return nextQuestion.options.flatMap(option =>
    listPaths(protocol, [...answers, { questionId: nextQuestion.id, optionId: option.id }]),
  );
}

function evaluatePath(
  protocol: SymptomProtocol,
  answers: SymptomAnswer[],
  drugIds: string[] = [],
): SymptomReport {
  const report = createSymptomReport({
    protocol,
    drugs: drugIds.map(createDrug),
    otherReports: [],
    createdAt: '2027-01-12T09:00:00.000Z',
    payload: {
      reportId: '00000000-0000-4000-8000-000000000001',
      category: 'category',
      protocolVersion: 1,
      answers,
      note: '',
      attachmentIds: [],
      activeDrugIds: drugIds,
      displayedAction: 'urgent',
    },
  });
  assert(report, 'answers must be a complete path');
  return report;
}

/** Options are listed from mildest to worst, and any red flag is worse than every other option. */
function getAnswerRank(protocol: SymptomProtocol, answer: SymptomAnswer): number {
  const options = protocol.questions.find(({ id }) => id === answer.questionId)?.options ?? [];
  const index = options.findIndex(({ id }) => id === answer.optionId);
  return options[index]?.redFlag ? options.length : index;
}

/** Compares shared questions only, so a worse answer that skips an escalating question fails. */
function isAtLeastAsSevere(
  protocol: SymptomProtocol,
  path: SymptomAnswer[],
  otherPath: SymptomAnswer[],
): boolean {
  const rankDifferences = path.flatMap(answer => {
    const otherAnswer = otherPath.find(({ questionId }) => questionId === answer.questionId);
    return otherAnswer
      ? [getAnswerRank(protocol, answer) - getAnswerRank(protocol, otherAnswer)]
      : [];
  });
  return rankDifferences.every(difference => difference >= 0);
}

function describePath(answers: SymptomAnswer[]): string {
  return answers.map(answer => answer.optionId).join(' ');
}

function evaluateStarterPath(
  category: string,
  optionIds: string,
  drugIds: string[] = [],
): SymptomReport {
  const protocol = STARTER_SYMPTOM_PROTOCOLS.find(({ key }) => key === category)?.body;
  assert(protocol, `no starter protocol has category ${category}`);
  const answers = listPaths(protocol).find(path => describePath(path) === optionIds);
  assert(answers, `no path has optionIds ${optionIds}`);
  return evaluatePath(protocol, answers, drugIds);
}

it('covers 16 symptom categories', () => {
  expect(STARTER_SYMPTOM_PROTOCOLS).toHaveLength(16);
});

describe.each(STARTER_SYMPTOM_PROTOCOLS)('starter protocol $key', ({ key, body: protocol }) => {
  const paths = listPaths(protocol);
  const options = protocol.questions.flatMap(question => question.options);
  const ruleDrugIds = new Set(
    options.flatMap(option => option.drugRules).flatMap(rule => rule.drugIds),
  );

  it('matches the schema', () => {
    expect(symptomProtocolSchema.parse(protocol)).toEqual(protocol);
  });

  it('passes the validator', () => {
    expect(findSymptomProtocolIssues(protocol, key, protocol)).toEqual([]);
  });

  it('ends every path within 6 questions', () => {
    const answerCounts = paths.map(path => evaluatePath(protocol, path).answers.length);

    expect(Math.max(...answerCounts)).toBeLessThanOrEqual(6);
  });

  it('gives urgent and a red alert for every red flag', () => {
    const results = paths
      .map(path => evaluatePath(protocol, path))
      .filter(report => findRedFlagAnswer(report) !== null)
      .map(report => `${report.action} ${listSymptomAlertRequests(report)[0]?.level}`);

    expect(new Set(results)).toEqual(new Set(['urgent red']));
  });

  it.each(['unlisted-drug', ...ruleDrugIds])(
    'never gives a milder action for worse answers on %s',
    drugId => {
      const reports = paths.map(path => evaluatePath(protocol, path, [drugId]));

      const inversions = reports.flatMap(report =>
        reports
          .filter(other => isMilderAction(report.action, other.action))
          .filter(other => isAtLeastAsSevere(protocol, report.answers, other.answers))
          .map(other => `${describePath(report.answers)} < ${describePath(other.answers)}`),
      );

      expect(inversions).toEqual([]);
    },
  );
});

describe('starter results', () => {
  const FIVE_EXTRA_STOOLS = 'none from_4_to_6 daytime_only under_2_days';

  it('treats 38.0 °C as urgent although it is grade 1', () => {
    expect(evaluateStarterPath('fever', 'none from_38')).toMatchObject({
      grade: 1,
      action: 'urgent',
    });
  });

  it.each(['low', 'raised'])('treats feeling unwell with a %s temperature as urgent', optionId => {
    expect(evaluateStarterPath('fever', `none ${optionId} unwell`).action).toBe('urgent');
  });

  it.each([
    ['chest_pain', 'earlier'],
    ['pain', 'chest_pain'],
  ])('sends %s: %s to emergency services', (category, optionIds) => {
    expect(requiresEmergencyServices(evaluateStarterPath(category, optionIds))).toBe(true);
  });

  it('keeps a plain grade 3 rash at contact24h', () => {
    const report = evaluateStarterPath('skin_rash', 'none large marked dry self_care_limited', [
      'capecitabine',
    ]);

    expect(report).toMatchObject({ grade: 3, action: 'contact24h' });
  });

  it('gives the general result for five extra stools without capecitabine', () => {
    expect(evaluateStarterPath('diarrhoea', FIVE_EXTRA_STOOLS, ['letrozole'])).toMatchObject({
      grade: 2,
      action: 'contact24h',
      stopRules: [],
    });
  });

  it.each([
    ['diarrhoea', FIVE_EXTRA_STOOLS],
    ['diarrhoea', 'none up_to_3 at_night under_2_days'],
    ['vomiting', 'none twice most'],
    ['nausea', 'none reduced effective taking'],
    ['mucositis', 'none painful absent'],
    ['hand_foot_syndrome', 'none painful unaffected'],
    ['fever', 'none from_38'],
    ['chest_pain', 'earlier'],
  ])('stops capecitabine for %s: %s', (category, optionIds) => {
    const report = evaluateStarterPath(category, optionIds, ['capecitabine']);

    expect(report.stopRules.map(rule => rule.drugId)).toEqual(['capecitabine']);
  });
});
