import assert from 'node:assert/strict';
import { test } from 'node:test';
import { z } from 'zod';
import { allowedCallersByRoute } from './expectedAccess.js';
import { setUpServerWithRoutes } from './routeTable.js';

// The subset of OpenAPI 3.0 that the document uses. The objects are strict, so a keyword that exists
// only in JSON Schema or OpenAPI 3.1 fails.
const schemaObject = z.lazy(() =>
  z
    .strictObject({
      type: z.enum(['object', 'array', 'string', 'number', 'integer', 'boolean']),
      properties: z.record(z.string(), schemaObject),
      additionalProperties: z.union([z.boolean(), schemaObject]),
      required: z.array(z.string()).min(1),
      items: schemaObject,
      anyOf: z.array(schemaObject),
      enum: z.array(z.unknown()).min(1),
      nullable: z.boolean(),
      default: z.unknown(),
      description: z.string(),
      format: z.string(),
      pattern: z.string(),
      minimum: z.number(),
      maximum: z.number(),
      minLength: z.int(),
      maxLength: z.int(),
      minItems: z.int(),
      maxItems: z.int(),
    })
    .partial(),
);
const contentMap = z.record(z.string().includes('/'), z.strictObject({ schema: schemaObject }));
const parameterObject = z.strictObject({
  name: z.string(),
  in: z.enum(['path', 'query']),
  required: z.boolean(),
  description: z.string().optional(),
  schema: schemaObject,
});
const operationObject = z.strictObject({
  summary: z.string(),
  security: z.array(z.strictObject({ session: z.tuple([]) })),
  parameters: z.array(parameterObject).optional(),
  requestBody: z.strictObject({ content: contentMap, required: z.boolean().optional() }).optional(),
  responses: z.record(
    z.string().regex(/^\d{3}$/),
    z.strictObject({ description: z.string(), content: contentMap.optional() }),
  ),
});
const openApiObject = z.object({
  openapi: z.string().startsWith('3.0.'),
  info: z.object({ title: z.string(), version: z.string() }),
  components: z.object({
    securitySchemes: z.object({ session: z.object({ type: z.literal('http') }) }),
  }),
  paths: z.record(z.string().startsWith('/api/'), z.record(z.string(), operationObject)),
});

const { server, routes } = await setUpServerWithRoutes();
const document = await server.anonymous.get('/openapi.json');
const operations = Object.entries(document.paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([method, operation]) => ({
    ...operation,
    name: `${method.toUpperCase()} ${path.replace('/api', '').replaceAll(/\{(\w+)\}/g, ':$1')}`,
  })),
);

function listSortedNames(items) {
  return items.map(({ name }) => name).sort();
}

test('the document is valid OpenAPI 3.0', () => {
  assert.deepEqual(openApiObject.safeParse(document).error?.issues, undefined);
});

test('the document lists exactly the routes of the server', () => {
  assert.deepEqual(listSortedNames(operations), listSortedNames(routes));
});

test('every operation declares its path parameters as required', () => {
  for (const { name, parameters = [] } of operations) {
    const expectedNames = [...name.matchAll(/:(\w+)/g)].map((match) => match[1]).sort();
    const pathParameters = parameters.filter(
      (parameter) => parameter.in === 'path' && parameter.required,
    );
    assert.deepEqual(listSortedNames(pathParameters), expectedNames, name);
  }
});

test('exactly the routes that work signed out have no security requirement', () => {
  assert.deepEqual(
    listSortedNames(operations.filter(({ security }) => security.length === 0)),
    listSortedNames(
      routes.filter(({ name }) => allowedCallersByRoute.get(name)?.includes('signedOut')),
    ),
  );
});
