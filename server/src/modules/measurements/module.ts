import { MEASUREMENT_PROTOCOL_KEY } from '@senda/domain';
import { starterMeasurementProtocol } from '../../../data/measurementProtocol';
import type { ServerModule } from '../serverModule';
import { handleEach } from '../sync/operationHandler';
import { storeFollowUpAnswer, storeMeasurementRetraction } from './operations';
import { planMeasurements, recordMeasurements } from './recording';
import { loadMeasurements } from './records';
import { measurementRoutes } from './routes';

export const measurementsModule: ServerModule = {
  routes: measurementRoutes,
  operationHandlers: {
    'measurement.record': recordMeasurements,
    'measurement.answerFollowUp': handleEach(storeFollowUpAnswer),
    'measurement.retract': handleEach(storeMeasurementRetraction),
  },
  operationPlanners: { 'measurement.record': planMeasurements },
  recordSources: { measurement: { table: 'measurements', load: loadMeasurements } },
  starterContent: [
    {
      kind: 'measurementProtocol',
      key: MEASUREMENT_PROTOCOL_KEY,
      body: starterMeasurementProtocol,
    },
  ],
};
