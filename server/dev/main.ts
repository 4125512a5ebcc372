// The development entry point: the production server with an adjustable clock and the demo logins.
import { startJobRunner } from '../src/jobs/runner';
import { jobs } from '../src/modules';
import { startServer } from '../src/server';
import { issueDemoAccessCode, NEW_PATIENT } from './demo/accessCode';
import { MAIN_SCENARIO } from './demo/mainScenario';
import { CARDIAC_SCENARIO } from './demo/scenarios';
import { DEMO_STAFF } from './demo/staff';
import { createDevApp, runAllJobs } from './devApp';
import { createDevServices } from './devServices';
import { DEMO_PASSWORD } from './factories';

const { services, clock } = createDevServices();
await runAllJobs(services);
await startJobRunner(services, jobs);
const { port } = await startServer(services, createDevApp(services, clock));

console.log(`
Senda is running. Press Ctrl-C to stop it.

  Phone preview   http://localhost:8081/preview.html
  Web console     http://localhost:5173/web/
  Server          http://localhost:${port}

Demo logins, all with the password ${DEMO_PASSWORD}

  Pharmacist and administrator   ${DEMO_STAFF.pharmacist.email}
  Physician                      ${DEMO_STAFF.physician.email}
  Nurse                          ${DEMO_STAFF.nurse.email}
  Unlinked professional          ${DEMO_STAFF.unlinked.email}
  Patient                        ${MAIN_SCENARIO.patient.email}
  Patient in the cardiac group   ${CARDIAC_SCENARIO.patient.email}

Unused access code: ${await issueDemoAccessCode(services)}, birth date ${NEW_PATIENT.birthDate}
`);
