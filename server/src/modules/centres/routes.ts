import {
  centreSettingsInputSchema,
  consentTermsInputSchema,
  setupCompletionSchema,
} from '@senda/domain';
import { defineRoute, type Route } from '../../http/route';
import { centreSettingsSchema } from './schemas';
import {
  completeCentreSetup,
  getCentreSettings,
  publishConsentTerms,
  updateCentreSettings,
} from './settings';

export const centreRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/centre/settings',
    operationId: 'getCentreSettings',
    summary: "Read the centre's settings and the state of its first run",
    access: 'professional',
    skipAudit: true,
    response: centreSettingsSchema,
    handle: ({ services, actor }) => getCentreSettings(services.prisma, actor.centreId),
  }),
  defineRoute({
    method: 'patch',
    path: '/centre/settings',
    operationId: 'updateCentreSettings',
    summary: "Change the centre's settings",
    access: 'administrator',
    body: centreSettingsInputSchema.partial(),
    handle: ({ services, actor, body }) => updateCentreSettings(services, actor.centreId, body),
  }),
  defineRoute({
    method: 'post',
    path: '/centre/consent-terms',
    operationId: 'publishConsentTerms',
    summary: 'Publish new consent terms, which every patient is asked to accept',
    access: 'administrator',
    body: consentTermsInputSchema,
    handle: ({ services, actor, body }) =>
      publishConsentTerms(services, actor.centreId, body.consentTerms),
  }),
  defineRoute({
    method: 'post',
    path: '/centre/setup',
    operationId: 'completeCentreSetup',
    summary: "Record the centre's approval of the starter content, which ends the first run",
    access: 'administrator',
    body: setupCompletionSchema,
    handle: ({ services, actor, body }) => completeCentreSetup(services, actor.centreId, body),
  }),
];
