import { readFileSync } from 'node:fs';
import { randomUUID } from 'node:crypto';
import { START_TIME } from './testServer';

const document = JSON.parse(readFileSync(new URL('../openapi.json', import.meta.url), 'utf8'));

const PATTERN_CANDIDATES = ['capecitabine', '09:00', '+34 600 000 000', '1'];

export const API_ROUTES = Object.entries(document.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({ path, method, ...operation })),
);

export const OPERATION_SCHEMAS = document.components.schemas.Operation.oneOf;

function createSampleString({ format, pattern, minLength = 1 }) {
  const samplesByFormat = {
    uuid: randomUUID(),
    date: START_TIME.slice(0, 10),
    'date-time': START_TIME,
    email: 'sample@senda.example',
  };
  const patternSample =
    pattern && PATTERN_CANDIDATES.find(candidate => new RegExp(pattern).test(candidate));
  return samplesByFormat[format] ?? patternSample ?? 'a'.repeat(minLength);
}

/** Builds a value of a JSON Schema. A property that is named in `knownValues` takes that value. */
export function createSample(schema, knownValues) {
  if (schema.$ref) {
    return createSample(document.components.schemas[schema.$ref.split('/').at(-1)], knownValues);
  }
  const [firstAlternative] = schema.oneOf ?? schema.anyOf ?? schema.allOf ?? [];
  if (firstAlternative) {
    return createSample(firstAlternative, knownValues);
  }
  const fixedValue = schema.const ?? schema.default ?? schema.enum?.[0];
  if (fixedValue !== undefined) {
    return fixedValue;
  }
  switch (schema.type) {
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.properties ?? {}).map(([name, property]) => [
          name,
          knownValues[name] ?? createSample(property, knownValues),
        ]),
      );
    case 'array':
      return [createSample(schema.items, knownValues)];
    case 'integer':
    case 'number':
      return Math.max(1, schema.minimum ?? 1);
    case 'boolean':
      return true;
    default:
      return createSampleString(schema);
  }
}

/** Builds a well-formed input for `route`. Optional query parameters appear only when known. */
export function createSampleInput(route, knownValues) {
  const createParameters = location =>
    Object.fromEntries(
      (route.parameters ?? [])
        .filter(parameter => parameter.in === location)
        .map(({ name, required, schema }) => [
          name,
          knownValues[name] ?? (required ? createSample(schema, knownValues) : undefined),
        ]),
    );
  const bodySchema = route.requestBody?.content['application/json']?.schema;
  return {
    params: createParameters('path'),
    query: createParameters('query'),
    body: bodySchema && createSample(bodySchema, knownValues),
  };
}

function encodeValue(value) {
  return encodeURIComponent(String(value).toWellFormed());
}

export function sendRequest(client, route, { params, query, body }) {
  const path = route.path.replace(/\{(\w+)\}/g, (_match, name) => encodeValue(params[name]));
  const queryText = Object.entries(query)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${encodeValue(value)}`)
    .join('&');
  const request = client[route.method](`${path}?${queryText}`);
  if (route.requestBody?.content['multipart/form-data']) {
    return request.attach(
      'file',
      readFileSync(new URL('fixtures/photo.png', import.meta.url)),
      'photo.png',
    );
  }
  return body === undefined ? request : request.type('json').send(JSON.stringify(body));
}
