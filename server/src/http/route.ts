import { uuidSchema } from '@senda/domain';
import type { Request, Response } from 'express';
import { z } from 'zod';
import type { Access, ActorByAccess } from '../access/accessLevels';
import type { Services } from '../services';

export interface RouteContext<RouteAccess extends Access, Params, Query, Body> {
  services: Services;
  actor: ActorByAccess[RouteAccess];
  params: Params;
  query: Query;
  body: Body;
  request: Request;
  response: Response;
}

interface RouteDefinition<RouteAccess extends Access, Params, Query, Body, Result> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In OpenAPI form: `/patients/{patientId}`. */
  path: string;
  /** Also the action's name in the audit log. */
  operationId: string;
  summary: string;
  access: RouteAccess;
  /** For a read that returns no patient data. Every other staff request is audited. */
  skipAudit?: true;
  /** Stays open to the care team of a locked record for as long as it has an open red alert. */
  servesRedAlerts?: true;
  /** Stays open to a web session that is locked for inactivity, so it must return no patient data. */
  servesLockedSession?: true;
  params?: z.ZodType<Params>;
  query?: z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** Describes in OpenAPI a body that the handler parses itself, such as a file upload. */
  documentedBody?: { contentType: string; schema: z.ZodType };
  /** Without it or `rawResponseType`, the route answers 204. */
  response?: z.ZodType<Result>;
  /** The content type of a response that the handler writes itself. */
  rawResponseType?: string;
  /** Default 200. */
  status?: number;
  handle(context: RouteContext<RouteAccess, Params, Query, Body>): Promise<NoInfer<Result>>;
}

export type Route = RouteDefinition<Access, unknown, unknown, unknown, unknown>;

/** Declares a route once: its validation, access rule, handler types and OpenAPI entry. */
export function defineRoute<
  RouteAccess extends Access,
  Params = undefined,
  Query = undefined,
  Body = undefined,
  Result = void,
>(definition: RouteDefinition<RouteAccess, Params, Query, Body, Result>): Route {
  return definition;
}

export const patientParamsSchema = z.object({ patientId: uuidSchema });

export const pageQuerySchema = z.object({
  limit: z.coerce.number().int().min(1).max(200).default(50),
  offset: z.coerce.number().int().min(0).max(1_000_000).default(0),
});
