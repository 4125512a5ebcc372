import { getRuntime, type Runtime } from '../../src/features/runtime/runtime';
import type { Services } from '../../src/shared/services';
import { TEST_PASSWORD, TEST_PATIENT_ACCOUNT, TEST_PROFESSIONAL_ACCOUNT } from './fixtures';

async function signInAs(services: Services, email: string): Promise<Runtime> {
  const runtime = getRuntime(services);
  await runtime.session.signIn({ email, password: TEST_PASSWORD });
  await runtime.sync.syncNow();
  return runtime;
}

/** Signs in and ends the first sync, so add the server's records and content before the call. */
export function signInPatient(services: Services): Promise<Runtime> {
  return signInAs(services, TEST_PATIENT_ACCOUNT.email);
}

export function signInProfessional(services: Services): Promise<Runtime> {
  return signInAs(services, TEST_PROFESSIONAL_ACCOUNT.email);
}

/** Simulates a cold start: the returned services have the same storage and a new runtime. */
export function restartApp<AppServices extends Services>(services: AppServices): AppServices {
  getRuntime(services).sync.stop();
  return { ...services };
}
