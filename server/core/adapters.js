import pTimeout from 'p-timeout';

const ADAPTER_TIMEOUT_MS = 10_000;

/** Wraps each of an adapter's methods so that a provider that hangs fails instead. */
export function addTimeouts(adapterName, adapter, methodNames) {
  if (!adapter) return null;
  const entries = methodNames.map((methodName) => {
    const qualifiedName = `${adapterName}.${methodName}`;
    if (typeof adapter[methodName] !== 'function') {
      throw new TypeError(`${qualifiedName} must be a function`);
    }
    const options = {
      milliseconds: ADAPTER_TIMEOUT_MS,
      message: `${qualifiedName} timed out after ${ADAPTER_TIMEOUT_MS} ms`,
    };
    return [
      methodName,
      async (input) => pTimeout(Promise.resolve(adapter[methodName](input)), options),
    ];
  });
  return Object.fromEntries(entries);
}
