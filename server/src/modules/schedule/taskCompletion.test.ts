import { expect, it } from 'vitest';
import {
  buildMeasurementPayload,
  buildSingleAssignment,
} from '../../../packages/domain/src/measurements/test/factories';
import { setUpTestServer, START_TIME } from '../../../test/testServer';

const server = setUpTestServer();

it('keeps a task done when its reading is retracted and a corrected one remains', async () => {
  const { patient, professional } = await server.createCareTeam();
  await professional.api
    .post(`/patients/${patient.id}/assignments`)
    .send(buildSingleAssignment('measure', 'temperature'))
    .expect(201);
  const mistakenReading = buildMeasurementPayload({ takenAt: '2027-01-12T06:58:00.000Z' });
  await patient.pushOperation('measurement.record', mistakenReading);
  await patient.pushOperation(
    'measurement.record',
    buildMeasurementPayload({ takenAt: START_TIME }),
  );

  await patient.pushOperation('measurement.retract', { measurementId: mistakenReading.id });

  expect((await patient.pullChanges()).records.task).toMatchObject([
    { status: 'done', doneAt: START_TIME },
  ]);
});
