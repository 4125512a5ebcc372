import { describe, expect, it } from 'vitest';
import { weeklyCheckIn } from '../../../data/questionnaires/weeklyCheckIn';
import { buildSingleAssignment } from '../../../packages/domain/src/measurements/test/factories';
import {
  buildCheckInPayload,
  SYMPTOM_FREE_ANSWERS,
  type AnswersByItemId,
} from '../../../packages/domain/src/questionnaires/test/factories';
import { setUpTestServer, START_TIME } from '../../../test/testServer';

const server = setUpTestServer();

function buildPayload(overrides: AnswersByItemId = {}) {
  return buildCheckInPayload({ ...SYMPTOM_FREE_ANSWERS, ...overrides });
}

function listAlerts(patientId: string) {
  return server.prisma.alert.findMany({ where: { patientId } });
}

describe('questionnaire.submit', () => {
  it('computes the score itself and ignores one that the client sends', async () => {
    const { patient } = await server.createCareTeam();
    const payload = { ...buildPayload({ tiredness: 2, pain: 3 }), score: 0 };

    await patient.pushOperation('questionnaire.submit', payload);

    expect((await patient.pullChanges()).records.questionnaireResponse).toMatchObject([
      { score: 5, maxScore: 23, receivedAt: START_TIME },
    ]);
  });

  it('scores by the version that was answered', async () => {
    const { centreId, patient } = await server.createCareTeam();
    const { api } = await server.createProfessional(centreId, { isAdministrator: true });
    await api
      .put('/content/questionnaire/weekly-check-in/draft')
      .send({ ...weeklyCheckIn, scoringRule: 'percentage' })
      .expect(200);
    await api.post('/content/questionnaire/weekly-check-in/publish').expect(200);

    await patient.pushOperation('questionnaire.submit', buildPayload({ pain: 3 }));

    expect((await patient.pullChanges()).records.questionnaireResponse).toMatchObject([
      { questionnaireVersion: 1, score: 3 },
    ]);
  });

  it('raises an amber alert for an alerting answer', async () => {
    const { patient } = await server.createCareTeam();

    await patient.pushOperation('questionnaire.submit', buildPayload({ extra_stools: 4 }));

    expect(await listAlerts(patient.id)).toMatchObject([
      { sourceType: 'questionnaire', level: 'amber' },
    ]);
  });

  it('raises a red alert for a response that a warning sign ended', async () => {
    const { patient } = await server.createCareTeam();

    await patient.pushOperation(
      'questionnaire.submit',
      buildCheckInPayload({ warning_signs: 'yes' }),
    );

    expect(await listAlerts(patient.id)).toMatchObject([{ level: 'red' }]);
  });

  it('rejects an impossible answer', async () => {
    const { patient } = await server.createCareTeam();

    expect(
      await patient.pushOperation('questionnaire.submit', buildPayload({ pain: 11 })),
    ).toMatchObject({ status: 'rejected', code: 'questionnaire_answers_invalid' });
  });

  it('rejects a version that was never published', async () => {
    const { patient } = await server.createCareTeam();

    expect(
      await patient.pushOperation('questionnaire.submit', {
        ...buildPayload(),
        questionnaireVersion: 9,
      }),
    ).toMatchObject({ status: 'rejected', code: 'not_found' });
  });

  it('completes the assigned task', async () => {
    const { patient, professional } = await server.createCareTeam();
    await professional.api
      .post(`/patients/${patient.id}/assignments`)
      .send(buildSingleAssignment('questionnaire', 'weekly-check-in'))
      .expect(201);

    await patient.pushOperation('questionnaire.submit', buildPayload());

    expect((await patient.pullChanges()).records.task).toMatchObject([{ status: 'done' }]);
  });
});

describe('questionnaire.retract', () => {
  it('marks the response and leaves its alert open', async () => {
    const { patient } = await server.createCareTeam();
    const payload = buildPayload({ pain: 8 });
    await patient.pushOperation('questionnaire.submit', payload);

    await patient.pushOperation('questionnaire.retract', { responseId: payload.id });

    expect((await patient.pullChanges()).records.questionnaireResponse).toMatchObject([
      { retractedAt: START_TIME },
    ]);
    expect(await listAlerts(patient.id)).toMatchObject([{ status: 'open' }]);
  });
});

describe('GET /patients/{patientId}/questionnaire-responses', () => {
  it('lists the responses of a period, newest first', async () => {
    const { patient, professional } = await server.createCareTeam();
    for (const day of [1, 3, 2]) {
      await patient.pushOperation(
        'questionnaire.submit',
        buildPayload({ pain: day }),
        `2027-01-0${day}T09:00:00.000Z`,
      );
    }

    const { body } = await professional.api
      .get(`/patients/${patient.id}/questionnaire-responses`)
      .query({ from: '2027-01-02T00:00:00Z' });

    expect(body.items).toMatchObject([{ score: 3 }, { score: 2 }]);
  });

  it("does not return another patient's response by its id", async () => {
    const payload = buildPayload();
    await (await server.createCareTeam()).patient.pushOperation('questionnaire.submit', payload);
    const { patient } = await server.createCareTeam();

    expect(
      (await patient.api.get(`/patients/${patient.id}/questionnaire-responses/${payload.id}`))
        .status,
    ).toBe(404);
  });
});
