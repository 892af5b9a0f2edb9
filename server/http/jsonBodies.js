import { PayloadTooLargeError } from '../core/errors.js';

// Validation reports every invalid element, so its cost is bounded before it starts.
const MAX_JSON_DEPTH = 10;
const MAX_JSON_ENTRY_COUNT = 20_000;

function isContainer(value) {
  return typeof value === 'object' && value !== null;
}

function exceedsJsonLimits(body) {
  let containers = [body].filter(isContainer);
  let entryCount = 0;
  for (let depth = 1; containers.length > 0; depth += 1) {
    const values = containers.flatMap((container) => Object.values(container));
    entryCount += values.length;
    if (depth > MAX_JSON_DEPTH || entryCount > MAX_JSON_ENTRY_COUNT) return true;
    containers = values.filter(isContainer);
  }
  return false;
}

/** Reads an empty body as `{}`, and refuses one that is nested too deeply or has too many entries. */
export function configureJsonBodies(api) {
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
    parseJson(request, body || '{}', done),
  );
  api.addHook('preValidation', (request, _reply, done) => {
    request.body ??= {};
    done(exceedsJsonLimits(request.body) ? new PayloadTooLargeError() : undefined);
  });
}
