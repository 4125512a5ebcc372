import { pino } from 'pino';
import { parseConfig } from '../src/config';
import { createServices, type Services } from '../src/services';
import { createAdjustableClock, type AdjustableClock } from './adjustableClock';
import { DEVELOPMENT_ENVIRONMENT } from './environment';

/** Creates services with an adjustable clock and a logger that, unlike production's, shows error messages. */
export function createDevServices(): { services: Services; clock: AdjustableClock } {
  const config = parseConfig({ ...DEVELOPMENT_ENVIRONMENT, ...process.env });
  const clock = createAdjustableClock();
  return {
    services: createServices({ config, clock, logger: pino({ level: config.logLevel }) }),
    clock,
  };
}
