import {
  DEFAULT_THRESHOLDS,
  type MeasurementThresholds,
  type RecordMeasurementPayload,
} from '@senda/domain';
import { describe, expect, it } from 'vitest';
import { starterMeasurementProtocol } from '../../../data/measurementProtocol';
import {
  buildMeasurementPayload,
  buildSingleAssignment,
} from '../../../packages/domain/src/measurements/test/factories';
import { setUpTestServer, START_TIME, waitForEvent } from '../../../test/testServer';

const server = setUpTestServer();

const MONITOR_READING = {
  type: 'systolic_diastolic',
  value1: 185,
  value2: 95,
  source: 'device',
} as const;

function buildPayload(overrides: Partial<RecordMeasurementPayload> = {}) {
  return buildMeasurementPayload({ takenAt: START_TIME, ...overrides });
}

function buildWeight(value1: number, localDate: string) {
  return buildPayload({ type: 'weight', value1, takenAt: `${localDate}T06:00:00.000Z` });
}

async function createScenario(patientOptions?: { cardiacGroup: boolean }) {
  const { centreId, patient, professional } = await server.createCareTeam(patientOptions);

  async function publishThresholds(overrides: Partial<MeasurementThresholds>) {
    const { api } = await server.createProfessional(centreId, { isAdministrator: true });
    const body = {
      ...starterMeasurementProtocol,
      thresholds: { ...DEFAULT_THRESHOLDS, ...overrides },
    };
    await api.put('/content/measurementProtocol/default/draft').send(body).expect(200);
    return api.post('/content/measurementProtocol/default/publish');
  }

  return {
    patient,
    professional,
    publishThresholds,
    recordMeasurements: (...payloads: RecordMeasurementPayload[]) =>
      patient.pushOperations(
        payloads.map(payload => server.createOperation('measurement.record', payload)),
      ),
    listMeasurements: async () => (await patient.pullChanges()).records.measurement ?? [],
    listAlerts: () => server.prisma.alert.findMany({ where: { patientId: patient.id } }),
  };
}

describe('measurement.record', () => {
  it('stores a value in range without an alert', async () => {
    const { recordMeasurements, listMeasurements, listAlerts } = await createScenario();

    await recordMeasurements(buildPayload({ value1: 36.8 }));

    expect(await listMeasurements()).toMatchObject([
      { value1: 36.8, unit: 'Cel', finding: null, receivedAt: START_TIME },
    ]);
    expect(await listAlerts()).toEqual([]);
  });

  it('notifies the care team of a red alert for 38.0 °C', async () => {
    const { patient, professional, recordMeasurements } = await createScenario();
    const event = waitForEvent(await professional.connectSocket(), 'alert:new');

    await recordMeasurements(buildPayload({ value1: 38 }));

    expect(await event).toMatchObject({ patientId: patient.id, level: 'red' });
  });

  it('stores a batch of 100 mixed readings', async () => {
    const { recordMeasurements, listMeasurements } = await createScenario();
    const payloads = Array.from({ length: 50 }).flatMap(() => [
      buildPayload(),
      buildPayload({ type: 'systolic_diastolic', value1: 120, value2: 80 }),
    ]);

    await recordMeasurements(...payloads);

    expect(await listMeasurements()).toHaveLength(100);
  });

  it('rejects 400 kg and still stores the fever in the same batch', async () => {
    const { recordMeasurements, listMeasurements } = await createScenario();

    const results = await recordMeasurements(
      buildWeight(400, '2027-01-12'),
      buildPayload({ value1: 38.4 }),
    );

    expect(results).toMatchObject([
      { status: 'rejected', code: 'value_out_of_range', field: 'payload.value1' },
      { status: 'applied' },
    ]);
    expect(await listMeasurements()).toMatchObject([{ finding: 'fever' }]);
  });

  it('keeps the fever of a phone that is 20 minutes fast, at receipt time', async () => {
    const { recordMeasurements, listMeasurements, listAlerts } = await createScenario();

    await recordMeasurements(buildPayload({ value1: 38.4, takenAt: '2027-01-12T07:20:00.000Z' }));

    expect(await listMeasurements()).toMatchObject([
      { takenAt: START_TIME, isTimeUncertain: true },
    ]);
    expect(await listAlerts()).toMatchObject([{ level: 'red' }]);
  });

  it('returns a backdated reading from the next sync', async () => {
    const { patient, recordMeasurements } = await createScenario();
    await recordMeasurements(buildPayload());
    const { cursor } = await patient.pullChanges();
    const backdatedPayload = buildPayload({ takenAt: '2027-01-05T07:00:00.000Z' });

    await recordMeasurements(backdatedPayload);

    expect((await patient.pullChanges(cursor)).records.measurement).toMatchObject([
      backdatedPayload,
    ]);
  });

  it('refuses a monitor reading from a patient outside the cardiac group', async () => {
    const { recordMeasurements } = await createScenario({ cardiacGroup: false });

    expect(await recordMeasurements(buildPayload(MONITOR_READING))).toMatchObject([
      { status: 'rejected', code: 'cardiac_group_required' },
    ]);
  });

  it('stores a monitor reading and its alert once, however often it is imported', async () => {
    const { recordMeasurements, listMeasurements, listAlerts } = await createScenario({
      cardiacGroup: true,
    });
    const payload = buildPayload(MONITOR_READING);

    const results = [
      ...(await recordMeasurements(payload, payload)),
      ...(await recordMeasurements(payload)),
    ];

    expect(results.map(result => result.status)).toEqual(['applied', 'applied', 'applied']);
    expect(await listMeasurements()).toHaveLength(1);
    expect(await listAlerts()).toMatchObject([{ level: 'red' }]);
  });

  it('stores a reading whose id another patient has used', async () => {
    const payload = buildPayload();
    await (await createScenario()).recordMeasurements(payload);
    const { recordMeasurements, listMeasurements } = await createScenario();

    await recordMeasurements({ ...payload, value1: 38.4 });

    expect(await listMeasurements()).toMatchObject([{ value1: 38.4 }]);
  });
});

describe('the weight rule', () => {
  it.each(['in order', 'out of order'])(
    'raises an amber alert for a 5 percent loss that arrives %s',
    async order => {
      const { recordMeasurements, listAlerts } = await createScenario();
      const laterWeight = buildWeight(66.5, '2027-01-12');
      const weights = [buildWeight(70, '2027-01-05'), laterWeight];

      for (const weight of order === 'in order' ? weights : weights.toReversed()) {
        await recordMeasurements(weight);
      }

      expect(await listAlerts()).toMatchObject([{ level: 'amber', sourceId: laterWeight.id }]);
    },
  );

  it('syncs the finding that a late arrival gave a stored weight', async () => {
    const { patient, recordMeasurements } = await createScenario();
    await recordMeasurements(buildWeight(74, '2027-01-12'));
    const { cursor } = await patient.pullChanges();

    await recordMeasurements(buildWeight(70, '2027-01-08'));

    expect((await patient.pullChanges(cursor)).records.measurement).toContainEqual(
      expect.objectContaining({ value1: 74, finding: 'weight_gain' }),
    );
  });

  it('clears a finding that only a retracted weight caused', async () => {
    const { patient, recordMeasurements, listMeasurements } = await createScenario();
    const mistakenWeight = buildWeight(90, '2027-01-11');
    await recordMeasurements(mistakenWeight, buildWeight(70, '2027-01-12'));

    await patient.pushOperation('measurement.retract', { measurementId: mistakenWeight.id });

    expect(await listMeasurements()).toContainEqual(
      expect.objectContaining({ value1: 70, finding: null }),
    );
  });
});

describe("the centre's thresholds", () => {
  it('cannot be published laxer than the defaults', async () => {
    const { publishThresholds } = await createScenario();

    expect((await publishThresholds({ feverFrom: 38.5 })).body).toMatchObject({
      code: 'content_invalid',
    });
  });

  it('apply in their stricter, current version to a phone that has an older one', async () => {
    const { publishThresholds, recordMeasurements, listAlerts } = await createScenario();
    await publishThresholds({ feverFrom: 37.5 });

    await recordMeasurements(buildPayload({ value1: 37.5, protocolVersion: 1 }));

    expect(await listAlerts()).toMatchObject([{ level: 'red' }]);
  });

  it('apply in the stricter, older version that the phone showed the patient', async () => {
    const { publishThresholds, recordMeasurements, listAlerts } = await createScenario();
    await publishThresholds({ feverFrom: 37.5 });
    await publishThresholds({ feverFrom: 38 });

    await recordMeasurements(buildPayload({ value1: 37.5, protocolVersion: 2 }));

    expect(await listAlerts()).toMatchObject([{ level: 'red' }]);
  });
});

describe('measurement.answerFollowUp', () => {
  it.each([
    [true, ['red']],
    [false, []],
  ])('with isUnwell %s raises the alerts %j', async (isUnwell, expectedLevels) => {
    const { patient, recordMeasurements, listAlerts } = await createScenario();
    const payload = buildPayload({ value1: 37.7 });
    await recordMeasurements(payload);

    await patient.pushOperation('measurement.answerFollowUp', {
      measurementId: payload.id,
      isUnwell,
    });

    expect((await listAlerts()).map(alert => alert.level)).toEqual(expectedLevels);
  });

  it("refuses another patient's measurement", async () => {
    const payload = buildPayload({ value1: 37.7 });
    await (await createScenario()).recordMeasurements(payload);
    const { patient } = await createScenario();

    const result = await patient.pushOperation('measurement.answerFollowUp', {
      measurementId: payload.id,
      isUnwell: true,
    });

    expect(result).toMatchObject({ status: 'rejected', code: 'not_found' });
  });
});

describe('measurement.retract', () => {
  it('keeps the record, marked as retracted', async () => {
    const { patient, recordMeasurements, listMeasurements } = await createScenario();
    const payload = buildPayload({ value1: 39 });
    await recordMeasurements(payload);

    await patient.pushOperation('measurement.retract', { measurementId: payload.id });

    expect(await listMeasurements()).toMatchObject([{ value1: 39, retractedAt: START_TIME }]);
  });

  it('annotates the alert and leaves it open', async () => {
    const { patient, recordMeasurements, listAlerts } = await createScenario();
    const payload = buildPayload({ value1: 39 });
    await recordMeasurements(payload);

    await patient.pushOperation('measurement.retract', { measurementId: payload.id });

    expect(await listAlerts()).toMatchObject([{ status: 'open' }]);
    expect(
      await server.prisma.alertOccurrence.findMany({ where: { sourceId: payload.id } }),
    ).toMatchObject([{ retractedAt: new Date(START_TIME) }]);
  });
});

describe('an assigned measurement', () => {
  async function recordAssignedTemperature() {
    const { patient, professional, recordMeasurements } = await createScenario();
    await professional.api
      .post(`/patients/${patient.id}/assignments`)
      .send(buildSingleAssignment('measure', 'temperature'))
      .expect(201);
    const payload = buildPayload();
    await recordMeasurements(payload);
    return { patient, measurementId: payload.id };
  }

  it('is done once a reading of its type is stored', async () => {
    const { patient } = await recordAssignedTemperature();

    expect((await patient.pullChanges()).records.task).toMatchObject([{ status: 'done' }]);
  });

  it('is pending again once that reading is retracted', async () => {
    const { patient, measurementId } = await recordAssignedTemperature();

    await patient.pushOperation('measurement.retract', { measurementId });

    expect((await patient.pullChanges()).records.task).toMatchObject([{ status: 'pending' }]);
  });
});
