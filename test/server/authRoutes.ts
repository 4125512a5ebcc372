import { ApiError, type Schemas } from '@senda/api-client';
import { DAY_MS, normalizeCode } from '@senda/domain';
import { TEST_ACCESS_CODE, TEST_PASSWORD, TEST_RECOVERY_CODE } from './fixtures';
import type { InMemoryServer } from './inMemoryServer';

export const PUBLIC_ROUTE_PATTERN = /^POST \/(activation|auth\/(register|login|refresh|recovery))$/;
/** Routes that also answer before consent and while the record is locked. */
export const ACCOUNT_ROUTE_PATTERN = /^\w+ \/(account|auth\/logout)/;

const DELETION_DEADLINE_MS = 30 * DAY_MS;

export function addAuthRoutes(server: InMemoryServer): void {
  const { accounts } = server;
  const unusedCodes = new Set([TEST_ACCESS_CODE, TEST_RECOVERY_CODE]);
  let password = TEST_PASSWORD;
  let tokenCount = 0;

  function createSession(kind: Schemas['Account']['kind']): Schemas['SessionResult'] {
    tokenCount += 1;
    const accessToken = `access-${tokenCount}`;
    const refreshToken = `refresh-${tokenCount}`;
    server.accessTokens.set(accessToken, kind);
    server.refreshTokens.set(refreshToken, kind);
    return { accessToken, refreshToken, account: accounts[kind] };
  }

  function verifyCode(input: { code: string; birthDate?: string }, expectedCode: string): void {
    const isValid =
      normalizeCode(input.code) === expectedCode &&
      unusedCodes.has(expectedCode) &&
      input.birthDate === server.getPatient().birthDate;
    if (!isValid) {
      throw new ApiError(400, 'code_invalid', 'code is invalid or expired', 'code');
    }
  }

  server.addRoute('post', '/activation', ({ body }) => {
    verifyCode(body, TEST_ACCESS_CODE);
    return { activationToken: 'activation-token', centreName: server.centre.name };
  });

  server.addRoute('post', '/auth/register', ({ body }) => {
    if (body.email === accounts.professional.email) {
      throw new ApiError(409, 'email_taken', 'email belongs to another account', 'email');
    }
    unusedCodes.delete(TEST_ACCESS_CODE);
    password = body.password;
    accounts.patient.email = body.email;
    accounts.patient.consentStatus = 'missing';
    server.updatePatient({ timeZone: body.timeZone, language: body.language ?? 'en' });
    return createSession('patient');
  });

  server.addRoute('post', '/auth/login', ({ body }) => {
    const account = Object.values(accounts).find(({ email }) => email === body.email);
    if (!account || body.password !== password) {
      throw new ApiError(401, 'credentials_invalid', 'email or password is incorrect');
    }
    return createSession(account.kind);
  });

  server.addRoute('post', '/auth/recovery', ({ body }) => {
    verifyCode(body, TEST_RECOVERY_CODE);
    unusedCodes.delete(TEST_RECOVERY_CODE);
    password = body.password;
    server.revokeSessions();
    return createSession('patient');
  });

  server.addRoute('post', '/auth/refresh', ({ body }) => {
    const kind = server.refreshTokens.get(body.refreshToken ?? '');
    if (!kind) {
      const code = server.isPatientErased ? 'account_erased' : 'refresh_token_invalid';
      throw new ApiError(401, code, 'refreshToken is invalid or revoked');
    }
    return createSession(kind);
  });

  server.addRoute('post', '/auth/logout', () => void server.revokeSessions());
  server.addRoute('get', '/account', ({ accessToken }) => server.getAccount(accessToken));
  server.addRoute('get', '/account/centre', () => server.centre);

  server.addRoute('post', '/account/consent', ({ body }) => {
    if (body.consentVersion !== server.centre.consentVersion) {
      throw new ApiError(
        409,
        'consent_outdated',
        'consentVersion is not current',
        'consentVersion',
      );
    }
    accounts.patient.consentStatus = 'current';
    server.updatePatient({ consentVersion: body.consentVersion });
    return accounts.patient;
  });

  server.addRoute('post', '/deletion-requests', ({ body }) => {
    if (body.password !== password) {
      throw new ApiError(403, 'password_incorrect', 'password is incorrect', 'password');
    }
    server.lockRecord();
    const now = server.clock.now();
    const deadline = new Date(now.getTime() + DELETION_DEADLINE_MS);
    return { requestedAt: now.toISOString(), deadlineAt: deadline.toISOString() };
  });
}
