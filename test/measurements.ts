import { MEASUREMENT_PROTOCOL_KEY } from '@senda/domain';
import { starterMeasurementProtocol } from '../server/data/measurementProtocol';
import { weeklyCheckIn } from '../server/data/questionnaires/weeklyCheckIn';
import { createTestServices, type TestServices } from './services';

export { buildMeasurement } from '../server/packages/domain/src/measurements/test/factories';

/** Services whose server has published the starter measurement protocol and weekly check-in. */
export async function createMeasurementServices(): Promise<TestServices> {
  const services = await createTestServices();
  services.server.publishContent([
    {
      kind: 'measurementProtocol',
      key: MEASUREMENT_PROTOCOL_KEY,
      version: 1,
      body: starterMeasurementProtocol,
    },
    { kind: 'questionnaire', key: 'weekly-check-in', version: 1, body: weeklyCheckIn },
  ]);
  return services;
}
