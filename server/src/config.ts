import { hkdfSync } from 'node:crypto';
import { z } from 'zod';

const KEY_LENGTH_BYTES = 32;
const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1'];

const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  SECRET_KEY: z.string().min(32),
  PREVIOUS_SECRET_KEY: z.string().min(32).optional(),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/ })
    .transform(url => new URL(url))
    .refine(
      url => url.protocol === 'https:' || LOOPBACK_HOSTNAMES.includes(url.hostname),
      'Expected an https URL; http is accepted for localhost only',
    ),
  ATTACHMENT_DIRECTORY: z.string().min(1),
  WEB_DIRECTORY: z.string().min(1).default('../web/dist'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  TRUST_PROXY: z.string().min(1).default('loopback'),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(16),
  REQUESTS_PER_MINUTE: z.coerce.number().int().min(1).default(1200),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
});

/** Independent 32-byte keys derived from one secret. */
export type Keys = Record<
  'accessToken' | 'refreshToken' | 'activationToken' | 'code' | 'totp' | 'attachment',
  Buffer
>;

export interface Config {
  databaseUrl: string;
  databasePoolSize: number;
  port: number;
  /** False only for a localhost `PUBLIC_URL`; the server then listens on loopback alone. */
  isHttpsRequired: boolean;
  trustProxy: string;
  attachmentDirectory: string;
  webDirectory: string;
  /** The limit for one session, or for one address on public routes. */
  requestsPerMinute: number;
  logLevel: string;
  keys: Keys;
  /** From `PREVIOUS_SECRET_KEY`. Refresh tokens and codes made with them are still accepted. */
  previousKeys: Keys | null;
}

class ConfigError extends Error {}

function deriveKey(secretKey: string, purpose: string): Buffer {
  return Buffer.from(hkdfSync('sha256', secretKey, '', `senda:${purpose}`, KEY_LENGTH_BYTES));
}

function deriveKeys(secretKey: string): Keys {
  return {
    accessToken: deriveKey(secretKey, 'access-token'),
    refreshToken: deriveKey(secretKey, 'refresh-token'),
    activationToken: deriveKey(secretKey, 'activation-token'),
    code: deriveKey(secretKey, 'code'),
    totp: deriveKey(secretKey, 'totp'),
    attachment: deriveKey(secretKey, 'attachment'),
  };
}

export function listAcceptedKeys({ keys, previousKeys }: Config): Keys[] {
  return previousKeys ? [keys, previousKeys] : [keys];
}

export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const result = environmentSchema.safeParse(environment);
  if (!result.success) {
    const issueLines = result.error.issues.map(
      issue => `  ${issue.path.join('.')}: ${issue.message}`,
    );
    throw new ConfigError(`Invalid environment variables:\n${issueLines.join('\n')}`);
  }
  const variables = result.data;
  return {
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    port: variables.PORT,
    isHttpsRequired: variables.PUBLIC_URL.protocol === 'https:',
    trustProxy: variables.TRUST_PROXY,
    attachmentDirectory: variables.ATTACHMENT_DIRECTORY,
    webDirectory: variables.WEB_DIRECTORY,
    requestsPerMinute: variables.REQUESTS_PER_MINUTE,
    logLevel: variables.LOG_LEVEL,
    keys: deriveKeys(variables.SECRET_KEY),
    previousKeys: variables.PREVIOUS_SECRET_KEY ? deriveKeys(variables.PREVIOUS_SECRET_KEY) : null,
  };
}
