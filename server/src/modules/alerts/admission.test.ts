import { expect, it } from 'vitest';
import { createSymptomPayload } from '../../../test/symptoms';
import { setUpTestServer } from '../../../test/testServer';

const server = setUpTestServer();

it.each([
  { outcome: 'admitted', pausesFollowUp: true, expectedStatus: 'paused' },
  { outcome: 'admitted', pausesFollowUp: false, expectedStatus: 'active' },
  { outcome: 'advice_given', pausesFollowUp: true, expectedStatus: 'active' },
])(
  'leaves the patient $expectedStatus after a closure as $outcome with pausesFollowUp $pausesFollowUp',
  async ({ expectedStatus, ...closure }) => {
    const { professional, patient } = await server.createCareTeam();
    await patient.pushOperation('symptom.report', createSymptomPayload('feverWithChills'));
    const [alert] = (await professional.api.get('/alerts')).body.items;

    await professional.api
      .post(`/patients/${patient.id}/alerts/${alert.id}/close`)
      .send({ ...closure, note: 'Called', occurrenceCount: 1 })
      .expect(200);

    expect((await professional.api.get(`/patients/${patient.id}`)).body.status).toBe(
      expectedStatus,
    );
  },
);
