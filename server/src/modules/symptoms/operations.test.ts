import { randomUUID } from 'node:crypto';
import type { SymptomProtocol } from '@senda/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import { CAPECITABINE_PRESCRIPTION, createSymptomPayload } from '../../../test/symptoms';
import { setUpTestServer, START_TIME } from '../../../test/testServer';
import type { Alert } from '../alerts/schemas';

const server = setUpTestServer();
let team: Awaited<ReturnType<typeof server.createCareTeam>>;

beforeEach(async () => {
  team = await server.createCareTeam();
});

async function pullReports() {
  return (await team.patient.pullChanges()).records.symptomReport ?? [];
}

async function listOpenAlerts(): Promise<Alert[]> {
  return (await team.professional.api.get('/alerts').expect(200)).body.items;
}

describe('symptom.report', () => {
  it('stores a self-care report without an alert', async () => {
    await team.patient.pushOperation('symptom.report', createSymptomPayload('mildRash'));

    expect(await pullReports()).toMatchObject([
      { grade: 1, action: 'selfcare', status: 'open', receivedAt: START_TIME },
    ]);
    expect(await listOpenAlerts()).toEqual([]);
  });

  it('raises an amber alert for grade 3', async () => {
    await team.patient.pushOperation('symptom.report', createSymptomPayload('gradeThreeRash'));

    expect(await listOpenAlerts()).toMatchObject([
      { level: 'amber', title: { en: 'Skin rash, grade 3' } },
    ]);
  });

  it('raises red for a red flag, whatever result the phone claims', async () => {
    const payload = createSymptomPayload('feverWithChills', { displayedAction: 'selfcare' });

    await team.patient.pushOperation('symptom.report', payload);

    expect(await listOpenAlerts()).toMatchObject([{ level: 'red', sourceId: payload.reportId }]);
  });

  it('raises one alert when the operation is replayed', async () => {
    const operation = server.createOperation(
      'symptom.report',
      createSymptomPayload('feverWithChills'),
    );

    await team.patient.pushOperations([operation]);
    await team.patient.pushOperations([operation]);

    expect(await listOpenAlerts()).toHaveLength(1);
  });

  it('keeps a report from a wrong clock at its receipt time', async () => {
    await team.patient.pushOperation(
      'symptom.report',
      createSymptomPayload('feverWithChills'),
      '2099-01-01T00:00:00.000Z',
    );

    expect(await pullReports()).toMatchObject([{ createdAt: START_TIME, isTimeUncertain: true }]);
  });

  it('applies the stop rule of a prescription that the phone does not know of', async () => {
    await team.professional.api
      .post(`/patients/${team.patient.id}/medications`)
      .send(CAPECITABINE_PRESCRIPTION)
      .expect(201);

    await team.patient.pushOperation('symptom.report', createSymptomPayload('fiveExtraStools'));

    expect(await pullReports()).toMatchObject([
      { action: 'urgent', stopRules: [{ drugId: 'capecitabine' }] },
    ]);
  });

  it('applies the stop rule of a drug that was active only on the phone', async () => {
    const payload = createSymptomPayload('fiveExtraStools', { activeDrugIds: ['capecitabine'] });

    await team.patient.pushOperation('symptom.report', payload);

    expect(await pullReports()).toMatchObject([{ stopRules: [{ drugId: 'capecitabine' }] }]);
  });

  it('adds a red alert for amber reports in two categories', async () => {
    await team.patient.pushOperations([
      server.createOperation('symptom.report', createSymptomPayload('gradeTwoRash')),
      server.createOperation('symptom.report', createSymptomPayload('gradeTwoNausea')),
    ]);

    expect((await listOpenAlerts()).map(alert => alert.level)).toEqual(['red', 'amber', 'amber']);
  });

  it.each([
    [1, 'selfcare'],
    [2, 'urgent'],
  ])(
    'evaluates answers to version %i as %s after version 2 is published',
    async (protocolVersion, action) => {
      const path = '/content/symptomProtocol/skin_rash';
      const protocol: SymptomProtocol = (await team.professional.api.get(path)).body.published.body;
      for (const option of protocol.questions.at(-1)?.options ?? []) {
        option.action = 'urgent';
      }
      const administrator = await server.createProfessional(team.centreId, {
        isAdministrator: true,
      });
      await administrator.api.put(`${path}/draft`).send(protocol).expect(200);
      await administrator.api.post(`${path}/publish`).expect(200);

      await team.patient.pushOperation(
        'symptom.report',
        createSymptomPayload('mildRash', { protocolVersion }),
      );

      expect(await pullReports()).toMatchObject([{ protocolVersion, action }]);
    },
  );

  it.each([
    ['symptom_protocol_not_found', { protocolVersion: 9 }],
    ['symptom_answers_invalid', { answers: [{ questionId: 'warning_signs', optionId: 'none' }] }],
  ])('rejects with %s for %j', async (code, overrides) => {
    const result = await team.patient.pushOperation(
      'symptom.report',
      createSymptomPayload('mildRash', overrides),
    );

    expect(result).toMatchObject({ status: 'rejected', code });
  });
});

describe('symptom.attach', () => {
  it('adds attachments to a stored report', async () => {
    const payload = createSymptomPayload('feverWithChills');
    const attachmentIds = [randomUUID()];
    await team.patient.pushOperation('symptom.report', payload);

    await team.patient.pushOperation('symptom.attach', {
      reportId: payload.reportId,
      attachmentIds,
    });

    expect(await pullReports()).toMatchObject([{ attachmentIds }]);
  });

  it('rejects a sixth attachment', async () => {
    const payload = createSymptomPayload('mildRash', {
      attachmentIds: Array.from({ length: 5 }, () => randomUUID()),
    });
    await team.patient.pushOperation('symptom.report', payload);

    const result = await team.patient.pushOperation('symptom.attach', {
      reportId: payload.reportId,
      attachmentIds: [randomUUID()],
    });

    expect(result).toMatchObject({ status: 'rejected', code: 'too_many_attachments' });
  });
});

describe('symptom.retract', () => {
  it('keeps the report and annotates its open alert', async () => {
    const payload = createSymptomPayload('feverWithChills');
    await team.patient.pushOperation('symptom.report', payload);

    await team.patient.pushOperation('symptom.retract', { reportId: payload.reportId });

    expect(await pullReports()).toMatchObject([{ retractedAt: START_TIME }]);
    expect(await listOpenAlerts()).toMatchObject([{ occurrences: [{ retractedAt: START_TIME }] }]);
  });

  it("rejects another patient's report", async () => {
    const payload = createSymptomPayload('feverWithChills');
    await team.patient.pushOperation('symptom.report', payload);
    const otherPatient = await server.createPatient(team.centreId);

    const result = await otherPatient.pushOperation('symptom.retract', {
      reportId: payload.reportId,
    });

    expect(result).toMatchObject({ status: 'rejected', code: 'not_found' });
  });
});
