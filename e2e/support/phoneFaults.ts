import type { Route } from '@playwright/test';
import type { DiskStatus } from '../../dev/fakes/diskFaults';
import type { Phone } from './phone';

const SERVER_ERROR = { status: 500, json: { code: 'internal_error', message: 'Simulated' } };
/** A background sync that timed out would add the offline banner. */
const UNAFFECTED_PATHS = /^\/(dev\/|sync$)/;

/** Returns a function that stalls, fails or restores the phone's disk and requests together. */
export async function createIoSwitch({ page, runCommand }: Phone, serverUrl: string) {
  const stalledRoutes: Route[] = [];
  const handlersByStatus = {
    working: (route: Route) => route.continue(),
    stalled: (route: Route) => stalledRoutes.push(route),
    failing: (route: Route) => route.fulfill(SERVER_ERROR),
  };
  let status: DiskStatus = 'working';
  await page.route(
    url => url.origin === serverUrl && !UNAFFECTED_PATHS.test(url.pathname),
    route => handlersByStatus[status](route),
  );

  return async function setIoStatus(nextStatus: DiskStatus) {
    status = nextStatus;
    await runCommand('setDiskStatus', status);
    await Promise.all(stalledRoutes.splice(0).map(route => handlersByStatus[status](route)));
  };
}
