import type { Route } from '../http/route';
import type { Job } from '../jobs/job';
import type { SocketEvent } from '../realtime/socketEvent';
import type { StarterContent } from './content/starterContent';
import type { OperationHandlers, OperationPlanners } from './sync/operationHandler';
import type { RecordSources } from './sync/recordSource';

/** What one area contributes to the server. */
export interface ServerModule {
  routes?: Route[];
  operationHandlers?: OperationHandlers;
  operationPlanners?: OperationPlanners;
  recordSources?: RecordSources;
  socketEvents?: SocketEvent[];
  jobs?: Job[];
  starterContent?: StarterContent[];
}
