import type { Services } from '../services';

/** A periodic job. One instance runs each occurrence, and retries it on failure: keep it idempotent. */
export interface Job {
  name: string;
  /** A five-field cron expression, in UTC. */
  cron: string;
  run: (services: Services) => Promise<void>;
}
