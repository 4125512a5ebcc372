import { measurementSchema, type Measurement } from '@senda/domain';
import { describe, expect, it } from 'vitest';
import { buildMeasurementPayload } from '../../../packages/domain/src/measurements/test/factories';
import { setUpTestServer } from '../../../test/testServer';

const server = setUpTestServer();

const PAYLOADS = [
  buildMeasurementPayload({ value1: 36.5, takenAt: '2027-01-09T07:00:00.120Z' }),
  buildMeasurementPayload({ value1: 38.4, takenAt: '2027-01-11T07:00:00.000Z' }),
  buildMeasurementPayload({
    type: 'systolic_diastolic',
    value1: 120,
    value2: 80,
    takenAt: '2027-01-10T07:00:00.000Z',
  }),
];

async function createScenario() {
  const { centreId, patient, professional } = await server.createCareTeam();
  await patient.pushOperations(
    PAYLOADS.map(payload => server.createOperation('measurement.record', payload)),
  );
  const path = `/patients/${patient.id}/measurements`;
  const listMeasurements = async (query = {}): Promise<Measurement[]> =>
    (await professional.api.get(path).query(query).expect(200)).body.items;
  return { centreId, patient, path, listMeasurements };
}

describe('GET /patients/{patientId}/measurements', () => {
  it('returns the same records as the sync', async () => {
    const { patient, listMeasurements } = await createScenario();
    await patient.pushOperation('measurement.retract', { measurementId: PAYLOADS[0].id });

    const items = await listMeasurements();

    expect(new Set(items)).toEqual(new Set((await patient.pullChanges()).records.measurement));
    expect(measurementSchema.array().parse(items)).toEqual(items);
  });

  it.each([
    [{}, [38.4, 120, 36.5]],
    [{ type: 'temperature' }, [38.4, 36.5]],
    [{ type: 'pain' }, []],
    [{ from: '2027-01-10T07:00:00Z', to: '2027-01-11T07:00:00Z' }, [120]],
    [{ limit: 1, offset: 1 }, [120]],
  ])('answers the query %j with %j', async (query, expectedValues) => {
    const { listMeasurements } = await createScenario();

    expect((await listMeasurements(query)).map(item => item.value1)).toEqual(expectedValues);
  });

  it('hides the readings from an unlinked professional', async () => {
    const { centreId, path } = await createScenario();
    const unlinkedProfessional = await server.createProfessional(centreId);

    expect((await unlinkedProfessional.api.get(path)).status).toBe(404);
  });
});
