import {
  centreSchema,
  currentPasswordSchema,
  newPasswordSchema,
  uuidSchema,
  versionNumberSchema,
} from '@senda/domain';
import { z } from 'zod';
import { defineRoute, type Route } from '../../http/route';
import { getCentre } from '../centres/centreRecord';
import { getAccount } from './accounts';
import { acceptConsent } from './consent';
import { hashPassword, requirePassword } from './passwords';
import { accountSchema, signedInDeviceSchema } from './schemas';
import { clearRefreshCookie } from './sessionResponse';
import {
  listSignedInDevices,
  lockSession,
  recordSessionActivity,
  revokeSessions,
  unlockSession,
} from './sessions';
import { confirmTotpEnrolment, startTotpEnrolment } from './totp';

export const accountRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/auth/logout',
    operationId: 'signOut',
    summary: 'End the current session',
    access: 'account',
    servesLockedSession: true,
    handle: async ({ services, actor, response }) => {
      await revokeSessions(services, { userId: actor.userId, id: actor.sessionId });
      clearRefreshCookie(services, response);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/account',
    operationId: 'getAccount',
    summary: 'Read the signed-in account',
    access: 'account',
    servesLockedSession: true,
    response: accountSchema,
    handle: ({ services, actor }) => getAccount(services.prisma, actor.userId),
  }),
  defineRoute({
    method: 'get',
    path: '/account/centre',
    operationId: 'getAccountCentre',
    summary:
      "Read the centre's consent terms, telephones and hours, also before consent and while locked",
    access: 'account',
    servesLockedSession: true,
    response: centreSchema,
    handle: ({ services, actor }) => getCentre(services.prisma, actor.centreId),
  }),
  defineRoute({
    method: 'post',
    path: '/account/consent',
    operationId: 'acceptConsent',
    summary: "Accept the centre's current consent terms",
    access: 'account',
    body: z.object({ consentVersion: versionNumberSchema }),
    response: accountSchema,
    handle: async ({ services, actor, body }) => {
      await acceptConsent(services, actor, body.consentVersion);
      return getAccount(services.prisma, actor.userId);
    },
  }),
  defineRoute({
    method: 'put',
    path: '/account/password',
    operationId: 'changePassword',
    summary: 'Change the password and end every other session',
    access: 'account',
    body: z.object({ currentPassword: currentPasswordSchema, newPassword: newPasswordSchema }),
    handle: async ({ services, actor: { userId, sessionId }, body }) => {
      await requirePassword(services, userId, body.currentPassword, 'currentPassword');
      await services.prisma.user.update({
        where: { id: userId },
        data: { passwordHash: await hashPassword(body.newPassword) },
      });
      await revokeSessions(services, { userId, id: { not: sessionId } });
    },
  }),
  defineRoute({
    method: 'post',
    path: '/account/password/verify',
    operationId: 'verifyPassword',
    summary: 'Check the password, to unlock an idle web session',
    access: 'account',
    servesLockedSession: true,
    body: z.object({ password: currentPasswordSchema }),
    handle: async ({ services, actor, body }) => {
      await requirePassword(services, actor.userId, body.password);
      await unlockSession(services, actor.sessionId);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/account/activity',
    operationId: 'reportActivity',
    summary: "Report the user's input, which postpones a web session's lock and expiry",
    access: 'account',
    handle: ({ services, actor }) => recordSessionActivity(services, actor.sessionId),
  }),
  defineRoute({
    method: 'post',
    path: '/account/lock',
    operationId: 'lockSession',
    summary: 'Lock the current web session until its password is verified',
    access: 'account',
    servesLockedSession: true,
    handle: ({ services, actor }) => lockSession(services, actor.sessionId),
  }),
  defineRoute({
    method: 'get',
    path: '/account/sessions',
    operationId: 'listSessions',
    summary: 'List the signed-in devices',
    access: 'account',
    response: z.object({ items: z.array(signedInDeviceSchema) }),
    handle: async ({ services, actor }) => ({ items: await listSignedInDevices(services, actor) }),
  }),
  defineRoute({
    method: 'delete',
    path: '/account/sessions/{sessionId}',
    operationId: 'revokeSession',
    summary: "Sign out one of the account's devices",
    access: 'account',
    params: z.object({ sessionId: uuidSchema }),
    handle: ({ services, actor, params }) =>
      revokeSessions(services, { userId: actor.userId, id: params.sessionId }),
  }),
  defineRoute({
    method: 'post',
    path: '/account/totp',
    operationId: 'startTotpEnrolment',
    summary: 'Create the secret for an authenticator app',
    access: 'account',
    response: z.object({ secret: z.string(), uri: z.string() }),
    handle: ({ services, actor }) => startTotpEnrolment(services, actor),
  }),
  defineRoute({
    method: 'post',
    path: '/account/totp/confirm',
    operationId: 'confirmTotpEnrolment',
    summary: 'Enable the authenticator with its first code, and return the backup codes once',
    access: 'account',
    body: z.object({ totpCode: z.string().max(32) }),
    response: z.object({ backupCodes: z.array(z.string()) }),
    handle: async ({ services, actor, body }) => ({
      backupCodes: await confirmTotpEnrolment(services, actor, body.totpCode),
    }),
  }),
];
