import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '../../http/ApiError';
import type { Services } from '../../services';
import { hashCode } from './codes';

const HOUR_SECONDS = 3600;

/** The number of failed attempts that each counter allows in its period. */
const FAILURE_LIMITS = {
  codeByDevice: { points: 5, duration: HOUR_SECONDS },
  codeByCode: { points: 5, duration: HOUR_SECONDS },
  // Higher, because many patients activate from one hospital's IP address.
  codeByAddress: { points: 100, duration: HOUR_SECONDS },
  // The tight limit includes the address, so that a stranger cannot cheaply lock a user out.
  loginByEmailAndAddress: { points: 10, duration: HOUR_SECONDS / 4 },
  loginByEmail: { points: 50, duration: HOUR_SECONDS },
  loginByAddress: { points: 200, duration: HOUR_SECONDS },
  passwordByUser: { points: 10, duration: HOUR_SECONDS / 4 },
};

export interface FailureCounter {
  name: keyof typeof FAILURE_LIMITS;
  key: string;
}

function createLimiter(services: Services, name: FailureCounter['name']): RateLimiterPostgres {
  return new RateLimiterPostgres({
    ...FAILURE_LIMITS[name],
    keyPrefix: name,
    storeClient: services.pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
  });
}

async function decrementCounters(services: Services, counters: FailureCounter[]): Promise<void> {
  for (const { name, key } of counters) {
    await createLimiter(services, name).reward(hashCode(services, key));
  }
}

async function incrementCounters(services: Services, counters: FailureCounter[]): Promise<void> {
  for (const [index, { name, key }] of counters.entries()) {
    try {
      await createLimiter(services, name).consume(hashCode(services, key));
    } catch (error) {
      if (!(error instanceof RateLimiterRes)) {
        throw error;
      }
      await decrementCounters(services, counters.slice(0, index + 1));
      const retrySeconds = Math.ceil(error.msBeforeNext / 1000);
      throw new ApiError(
        429,
        'too_many_attempts',
        `Too many failed attempts; retry in ${retrySeconds} s`,
      );
    }
  }
}

/**
 * Runs `attempt`, which returns null for a wrong guess, unless a counter is exhausted.
 * `counters` are incremented first and decremented on success, so that parallel attempts cannot
 * exceed the limit.
 */
export async function limitFailures<Result>(
  services: Services,
  counters: FailureCounter[],
  attempt: () => Promise<Result | null>,
): Promise<Result | null> {
  await incrementCounters(services, counters);
  const result = await attempt();
  if (result !== null) {
    await decrementCounters(services, counters);
  }
  return result;
}

export async function deleteExpiredCounters(services: Services): Promise<void> {
  await services.prisma
    .$executeRaw`DELETE FROM rate_limits WHERE expire < extract(epoch FROM now()) * 1000`;
}
