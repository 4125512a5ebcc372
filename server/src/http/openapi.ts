import { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
  type ZodOpenApiResponsesObject,
} from 'zod-openapi';
import { errorBodySchema } from './ApiError';
import type { Route } from './route';

const JSON_TYPE = 'application/json';

function describeSuccess(route: Route): ZodOpenApiResponsesObject {
  if (!route.response && !route.rawResponseType) {
    return { 204: { description: 'Success' } };
  }
  const schema = route.response ?? z.string().meta({ format: 'binary' });
  const content = { [route.rawResponseType ?? JSON_TYPE]: { schema } };
  return { [route.status ?? 200]: { description: 'Success', content } };
}

function describeRoute(route: Route): ZodOpenApiOperationObject {
  const body =
    route.documentedBody ?? (route.body && { contentType: JSON_TYPE, schema: route.body });
  return {
    operationId: route.operationId,
    summary: route.summary,
    description: `Access: ${route.access}.`,
    security: route.access === 'public' ? [] : [{ accessToken: [] }],
    requestParams: {
      ...(route.params && { path: route.params as z.ZodObject }),
      ...(route.query && { query: route.query as z.ZodObject }),
    },
    requestBody: body && {
      required: true,
      content: { [body.contentType]: { schema: body.schema } },
    },
    responses: {
      ...describeSuccess(route),
      default: { description: 'Error', content: { [JSON_TYPE]: { schema: errorBodySchema } } },
    },
  };
}

export function createOpenApiDocument(routes: Route[]): object {
  const paths: ZodOpenApiPathsObject = {};
  for (const route of routes) {
    paths[route.path] = { ...paths[route.path], [route.method]: describeRoute(route) };
  }
  return createDocument(
    {
      openapi: '3.1.0',
      info: { title: 'Senda API', version: '1.0.0' },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
      paths,
    },
    {
      // Responses may gain properties. Without this, each shared schema also gets an output variant.
      override: ({ jsonSchema }) => {
        if (jsonSchema.additionalProperties === false) {
          delete jsonSchema.additionalProperties;
        }
      },
    },
  );
}
