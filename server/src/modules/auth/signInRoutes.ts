import {
  codeInputSchema,
  createTextSchema,
  currentPasswordSchema,
  emailSchema,
  languageSchema,
  localDateSchema,
  newPasswordSchema,
} from '@senda/domain';
import { z } from 'zod';
import { getClientAddress } from '../../http/clientAddress';
import { defineRoute, type Route } from '../../http/route';
import { registerPatient, startActivation } from './activation';
import { acceptInvitation } from './invitation';
import { verifyLogin } from './login';
import { recoverAccount } from './recovery';
import { deviceIdSchema, deviceSchema, sessionResultSchema } from './schemas';
import { deliverSession, readRefreshCookie } from './sessionResponse';
import { createSession, refreshSession } from './sessions';

const tokenSchema = z.string().max(1024);
const codeAttemptSchema = z.object({ code: codeInputSchema, deviceId: deviceIdSchema });

export const signInRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/activation',
    operationId: 'startActivation',
    summary: 'Check an access code and birth date, and return a token for registration',
    access: 'public',
    body: codeAttemptSchema.extend({ birthDate: localDateSchema }),
    response: z.object({ activationToken: z.string(), centreName: z.string() }),
    handle: ({ services, body, request }) =>
      startActivation(services, { ...body, address: getClientAddress(request) }),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/register',
    operationId: 'registerPatient',
    summary: "Create the patient's account, use up the access code and sign in",
    access: 'public',
    body: deviceSchema.extend({
      activationToken: tokenSchema,
      email: emailSchema,
      password: newPasswordSchema,
      timeZone: createTextSchema(64, 0).meta({
        description: "An IANA name or a GMT offset. Any other value keeps the centre's zone.",
      }),
      language: languageSchema.optional(),
    }),
    response: sessionResultSchema,
    status: 201,
    handle: async ({ services, body, response }) => {
      const userId = await registerPatient(services, body);
      return deliverSession(services, response, await createSession(services, userId, body));
    },
  }),
  defineRoute({
    method: 'post',
    path: '/auth/login',
    operationId: 'signIn',
    summary: 'Sign in with e-mail, password and, where required, an authenticator or backup code',
    access: 'public',
    body: deviceSchema.extend({
      email: emailSchema,
      password: currentPasswordSchema,
      totpCode: z.string().max(32).optional(),
    }),
    response: sessionResultSchema,
    handle: async ({ services, body, request, response }) => {
      const userId = await verifyLogin(services, { ...body, address: getClientAddress(request) });
      return deliverSession(services, response, await createSession(services, userId, body));
    },
  }),
  defineRoute({
    method: 'post',
    path: '/auth/refresh',
    operationId: 'refreshSession',
    summary: 'Exchange the refresh token, from the body or the cookie, for new tokens',
    access: 'public',
    body: z.object({ refreshToken: tokenSchema.optional() }).default({}),
    response: sessionResultSchema,
    handle: async ({ services, body, request, response }) => {
      const tokens = await refreshSession(
        services,
        body.refreshToken ?? readRefreshCookie(request),
      );
      return deliverSession(services, response, tokens);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/auth/invitation',
    operationId: 'acceptInvitation',
    summary: "Create a professional's account from an invitation code and sign in",
    access: 'public',
    body: deviceSchema.extend({
      ...codeAttemptSchema.shape,
      email: emailSchema,
      password: newPasswordSchema,
    }),
    response: sessionResultSchema,
    status: 201,
    handle: async ({ services, body, request, response }) => {
      const userId = await acceptInvitation(services, {
        ...body,
        address: getClientAddress(request),
      });
      return deliverSession(services, response, await createSession(services, userId, body));
    },
  }),
  defineRoute({
    method: 'post',
    path: '/auth/recovery',
    operationId: 'recoverAccount',
    summary:
      'Set a new password with a recovery code and sign in. A patient also gives the birth date',
    access: 'public',
    body: deviceSchema.extend({
      ...codeAttemptSchema.shape,
      birthDate: localDateSchema.optional(),
      password: newPasswordSchema,
    }),
    response: sessionResultSchema,
    handle: async ({ services, body, request, response }) => {
      const userId = await recoverAccount(services, {
        ...body,
        address: getClientAddress(request),
      });
      return deliverSession(services, response, await createSession(services, userId, body));
    },
  }),
];
