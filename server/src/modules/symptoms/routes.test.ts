import { randomUUID } from 'node:crypto';
import { findActiveStopRules, type SymptomReportPayload } from '@senda/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  CAPECITABINE_PRESCRIPTION,
  createSymptomPayload,
  type SymptomScenario,
} from '../../../test/symptoms';
import { setUpTestServer, START_TIME } from '../../../test/testServer';

const EARLIER_TIME = '2027-01-05T07:00:00.000Z';

const server = setUpTestServer();
let team: Awaited<ReturnType<typeof server.createCareTeam>>;

beforeEach(async () => {
  team = await server.createCareTeam();
});

async function createReport(
  scenario: SymptomScenario,
  overrides?: Partial<SymptomReportPayload>,
  occurredAt?: string,
) {
  const payload = createSymptomPayload(scenario, overrides);
  await team.patient.pushOperation('symptom.report', payload, occurredAt);
  return {
    id: payload.reportId,
    path: `/patients/${team.patient.id}/symptom-reports/${payload.reportId}`,
  };
}

async function pullRecords(cursor?: string) {
  return (await team.patient.pullChanges(cursor)).records;
}

describe('reading reports', () => {
  it('lists only the reports of the period', async () => {
    await createReport('mildRash', {}, EARLIER_TIME);
    const { id } = await createReport('mildNausea');

    const { body } = await team.patient.api
      .get(`/patients/${team.patient.id}/symptom-reports`)
      .query({ from: START_TIME });

    expect(body).toMatchObject({ items: [{ id }], totalCount: 1 });
  });

  it('adds the earlier reports of the same symptom that have attachments', async () => {
    const { id } = await createReport('mildRash', { attachmentIds: [randomUUID()] }, EARLIER_TIME);
    await createReport('mildRash', {}, EARLIER_TIME);
    await createReport('mildNausea', { attachmentIds: [randomUUID()] }, EARLIER_TIME);
    const { path } = await createReport('gradeThreeRash');

    const { body } = await team.professional.api.get(path);

    expect(body.earlierReports).toMatchObject([{ id }]);
  });

  it('refuses an unlinked professional', async () => {
    const { path } = await createReport('mildRash');
    const unlinkedProfessional = await server.createProfessional(team.centreId);

    expect((await unlinkedProfessional.api.get(path)).status).toBe(404);
  });

  it("does not serve a report under another patient's path", async () => {
    const { id } = await createReport('mildRash');
    const otherPatient = await server.createPatient(team.centreId);

    const response = await otherPatient.api.get(
      `/patients/${otherPatient.id}/symptom-reports/${id}`,
    );

    expect(response.status).toBe(404);
  });
});

describe('reviewing a report', () => {
  it("syncs the status, the team's note and the receipt to the phone", async () => {
    const { path } = await createReport('gradeThreeRash');
    const { cursor } = await team.patient.pullChanges();

    await team.professional.api
      .post(`${path}/review`)
      .send({ teamNote: 'We will call you' })
      .expect(204);

    expect(await pullRecords(cursor)).toMatchObject({
      symptomReport: [{ status: 'reviewed', teamNote: 'We will call you' }],
      alertReceipt: [{ seenAt: START_TIME }],
    });
  });

  it('refuses a closed report', async () => {
    const { path } = await createReport('mildRash');
    await team.professional.api.post(`${path}/close`).send({}).expect(204);

    const { body } = await team.professional.api.post(`${path}/review`).send({});

    expect(body.code).toBe('symptom_report_closed');
  });
});

describe('closing a report with a stop rule', () => {
  let reportPath: string;

  beforeEach(async () => {
    await team.professional.api
      .post(`/patients/${team.patient.id}/medications`)
      .send(CAPECITABINE_PRESCRIPTION)
      .expect(201);
    reportPath = (await createReport('painfulHands')).path;
  });

  async function closeAlert(stopRuleDecision?: string) {
    const [alert] = (await team.professional.api.get('/alerts')).body.items;
    return team.professional.api
      .post(`/patients/${team.patient.id}/alerts/${alert.id}/close`)
      .send({ outcome: 'advice_given', note: 'Called', occurrenceCount: 1, stopRuleDecision });
  }

  it('requires a decision', async () => {
    const { body } = await team.professional.api.post(`${reportPath}/close`).send({});

    expect(body.code).toBe('stop_rule_decision_required');
  });

  it('is refused to the patient', async () => {
    const response = await team.patient.api
      .post(`${reportPath}/close`)
      .send({ stopRuleDecision: 'continue' });

    expect(response.status).toBe(403);
  });

  it.each([
    ['continue', 'active'],
    ['hold', 'held'],
  ])('with %s lifts the rule and leaves the drug %s', async (stopRuleDecision, status) => {
    await team.professional.api.post(`${reportPath}/close`).send({ stopRuleDecision }).expect(204);

    const records = await pullRecords();
    expect(records).toMatchObject({
      symptomReport: [{ stopRuleDecision }],
      medication: [{ status }],
    });
    expect(findActiveStopRules(records.symptomReport ?? [])).toEqual([]);
  });

  it.each(['hold', 'stop'])('refuses to continue the drug after a %s', async action => {
    const medicationsPath = `/patients/${team.patient.id}/medications`;
    const [{ id }] = (await team.professional.api.get(medicationsPath)).body.items;
    await team.professional.api
      .post(`${medicationsPath}/${id}/${action}`)
      .send({ reason: 'Diarrhoea' })
      .expect(200);

    expect((await closeAlert('continue')).body.code).toBe('stop_rule_drug_withheld');
  });

  it('lists the drug that awaits a decision on its alert', async () => {
    const { body } = await team.professional.api.get('/alerts');

    expect(body.items).toMatchObject([{ stopRuleDrugNames: [{ en: 'Capecitabine' }] }]);
  });

  it('keeps its alert open without a decision', async () => {
    expect((await closeAlert()).body.code).toBe('stop_rule_decision_required');
    expect((await team.professional.api.get('/alerts')).body.items).toHaveLength(1);
  });

  it('happens when its alert is closed with a decision', async () => {
    await closeAlert('hold');

    expect(await pullRecords()).toMatchObject({
      symptomReport: [{ status: 'closed', teamNote: null }],
      medication: [{ status: 'held' }],
    });
  });
});

it('refuses to hold a drug that the patient added', async () => {
  await team.patient.pushOperation('medication.add', {
    medicationId: randomUUID(),
    medication: CAPECITABINE_PRESCRIPTION,
  });
  const { path } = await createReport('painfulHands');

  const { body } = await team.professional.api
    .post(`${path}/close`)
    .send({ stopRuleDecision: 'hold' });

  expect(body.code).toBe('stop_rule_drug_not_prescribed');
});
