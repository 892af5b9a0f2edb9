import { inspect } from 'node:util';
import fc from 'fast-check';
import { z } from 'zod';

const RANDOM_VALUE_COUNT = 3;
const SCHEMA_NAME_BY_PART = { params: 'params', query: 'querystring', body: 'body' };
const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

const WRONG_TYPES = [null, true, 'text', 7, ['a', 'b'], { toString: 1 }];
const BAD_NUMBERS = [-1, 0, 0.5, 5e-324, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308];
const BAD_TEXTS = ['', ' ', 'a\0b', 'a\ud800', '\'%_\\"{$1}', '__proto__', 'x'.repeat(10_000)];
const BAD_DATES = ['0000-01-01', '1900-01-01', '2199-12-31', '9999-12-31', '2031-02-30'];
const BAD_TIMES = [
  ...BAD_DATES.map((date) => `${date}T23:59:59Z`),
  '2031-01-01T00:00:00+23:59',
  `2031-01-01T00:00:00.${'1'.repeat(300)}Z`,
];
const BAD_CURSORS = [...BAD_NUMBERS, ...BAD_TIMES, 'a\0b', UNKNOWN_ID]
  .flatMap((sortKey) => [[sortKey], [sortKey, UNKNOWN_ID]])
  .map((sortKeys) => Buffer.from(JSON.stringify(sortKeys)).toString('base64url'));
const BAD_VALUES_BY_FORMAT = { uuid: [UNKNOWN_ID], date: BAD_DATES, 'date-time': BAD_TIMES };
const BAD_JSON_TEXTS = [
  'null',
  '7',
  '"text"',
  '[]',
  '{',
  '{"a":1e999}',
  '{"__proto__":{"role":"manager"}}',
  '['.repeat(30_000) + ']'.repeat(30_000),
  `${'{"a":'.repeat(10_000)}1${'}'.repeat(10_000)}`,
];

function listBadStrings({ format, maxLength, pattern }) {
  // U+FDFA expands to 18 characters under NFKC, the most of any code point.
  const longestTexts = maxLength ? ['x', '\ufdfa'].map((unit) => unit.repeat(maxLength)) : [];
  // zod omits `format` from a time whose offset is optional.
  const isTime = pattern && new RegExp(pattern, 'u').test('2031-01-01T00:00:00Z');
  return [
    ...BAD_TEXTS,
    ...longestTexts,
    ...(BAD_VALUES_BY_FORMAT[isTime ? 'date-time' : format] ?? []),
  ];
}

function listBadValues({ path, schema }) {
  if (path.at(-1) === 'cursor') return [...BAD_TEXTS, ...BAD_CURSORS];
  if (schema.type === 'string') return listBadStrings(schema);
  if (schema.type === 'array') return [[], [[]], Array(5000).fill('x')];
  if (schema.type !== 'integer' && schema.type !== 'number') return [];
  const { minimum = 0, maximum = 0 } = schema;
  return [...BAD_NUMBERS, minimum - 1, minimum, maximum, maximum + 1];
}

// Every field below `schema`, a JSON Schema, as `{ path, schema }`.
function listFields(schema, path) {
  const children = [
    ...Object.entries(schema.properties ?? {}),
    ...(schema.items ? [[0, schema.items]] : []),
  ];
  return children.flatMap(([key, child]) => {
    const field = { path: [...path, key], schema: child.anyOf?.[0] ?? child };
    return [field, ...listFields(field.schema, field.path)];
  });
}

function listRouteFields(route, validInput) {
  return Object.entries(SCHEMA_NAME_BY_PART).flatMap(([part, schemaName]) => {
    if (!route.schema[schemaName]) return [];
    const schema = z.toJSONSchema(route.schema[schemaName], { io: 'input' });
    const variant = schema.anyOf?.find(({ required }) =>
      required.every((key) => key in validInput[part]),
    );
    return listFields(variant ?? schema, [part]);
  });
}

function replaceValue(container, [key, ...restPath], value) {
  const child = restPath.length > 0 ? replaceValue(container?.[key], restPath, value) : value;
  return key === 0 ? [child] : { ...container, [key]: child };
}

/** Variations of `validInput` with one invalid or extreme value each, as `{ description, input }`. */
export function listBadInputs(route, validInput, random) {
  const replacements = listRouteFields(route, validInput).flatMap((field) => {
    const randomValues = fc.sample(fc.oneof(fc.jsonValue(), fc.string({ unit: 'binary' })), {
      seed: random.drawSeed(),
      numRuns: RANDOM_VALUE_COUNT,
    });
    const values = new Set([...WRONG_TYPES, ...listBadValues(field), ...randomValues]);
    return [...values].map((value) => ({ path: field.path, value }));
  });
  if (route.method !== 'GET') {
    replacements.push(
      ...BAD_JSON_TEXTS.map((text) => ({ path: ['body'], value: Buffer.from(text) })),
      ...['text/plain', 'image/png', ';'].map((value) => ({
        path: ['headers', 'content-type'],
        value,
      })),
    );
  }
  return replacements.map(({ path, value }) => ({
    description: `${path.join('.')} = ${inspect(value, { maxStringLength: 80, maxArrayLength: 8 })}`,
    input: replaceValue(validInput, path, value),
  }));
}
