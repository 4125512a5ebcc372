import { describe, expect, it } from 'vitest';
import { buildMeasurementPayload } from '../../../packages/domain/src/measurements/test/factories';
import { setUpTestServer } from '../../../test/testServer';

const BEFORE_REMOVAL = '2027-01-12T06:00:00.000Z';
const AFTER_REMOVAL = '2027-01-12T07:04:00.000Z';

const server = setUpTestServer();

describe('a monitor reading that arrives after the patient left the cardiac group', () => {
  it.each([
    [120, BEFORE_REMOVAL, 'applied'],
    [185, AFTER_REMOVAL, 'applied'],
    [120, AFTER_REMOVAL, 'rejected'],
  ])('with systolic %i and takenAt %s is %s', async (value1, takenAt, expectedStatus) => {
    const { patient, professional } = await server.createCareTeam({ cardiacGroup: true });
    await professional.api
      .patch(`/patients/${patient.id}`)
      .send({ cardiacGroup: false })
      .expect(200);

    const result = await patient.pushOperation(
      'measurement.record',
      buildMeasurementPayload({
        type: 'systolic_diastolic',
        value1,
        value2: 80,
        source: 'device',
        takenAt,
      }),
    );

    expect(result.status).toBe(expectedStatus);
  });
});
