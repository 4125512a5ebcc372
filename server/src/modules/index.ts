import type { Route } from '../http/route';
import { accessCodesModule } from './accessCodes/module';
import { alertsModule } from './alerts/module';
import { attachmentsModule } from './attachments/module';
import { auditModule } from './audit/module';
import { authModule } from './auth/module';
import { centresModule } from './centres/module';
import { contentModule } from './content/module';
import { deletionModule } from './deletion/module';
import { drugsModule } from './drugs/module';
import { exportModule } from './export/module';
import { healthModule } from './health/module';
import { measurementsModule } from './measurements/module';
import { messagesModule } from './messages/module';
import { patientRecordModule } from './patientRecord/module';
import { patientsModule } from './patients/module';
import { questionnairesModule } from './questionnaires/module';
import { scheduleModule } from './schedule/module';
import { staffModule } from './staff/module';
import { symptomsModule } from './symptoms/module';
import type { ServerModule } from './serverModule';
import type { OperationHandlers, OperationPlanners } from './sync/operationHandler';
import type { RecordSources } from './sync/recordSource';
import { createSyncRoutes } from './sync/routes';

const modules: ServerModule[] = [
  accessCodesModule,
  alertsModule,
  attachmentsModule,
  auditModule,
  authModule,
  centresModule,
  contentModule,
  deletionModule,
  drugsModule,
  exportModule,
  healthModule,
  measurementsModule,
  messagesModule,
  patientRecordModule,
  patientsModule,
  questionnairesModule,
  scheduleModule,
  staffModule,
  symptomsModule,
];

export const operationHandlers = modules.reduce<OperationHandlers>(
  (handlers, module) => ({ ...handlers, ...module.operationHandlers }),
  {},
);
const operationPlanners = modules.reduce<OperationPlanners>(
  (planners, module) => ({ ...planners, ...module.operationPlanners }),
  {},
);
export const recordSources = modules.reduce<RecordSources>(
  (sources, module) => ({ ...sources, ...module.recordSources }),
  {},
);
export const routes: Route[] = [
  ...createSyncRoutes(operationHandlers, operationPlanners, recordSources),
  ...modules.flatMap(module => module.routes ?? []),
];
export const socketEvents = modules.flatMap(module => module.socketEvents ?? []);
export const jobs = modules.flatMap(module => module.jobs ?? []);
export const starterContent = modules.flatMap(module => module.starterContent ?? []);
