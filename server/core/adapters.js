const ADAPTER_TIMEOUT_MS = 10_000;

// p-timeout is avoided because it captures a stack trace on every call, at 3% of a purchase's CPU.
function applyTimeout(result, qualifiedName) {
  let timer;
  const timeoutPromise = new Promise((_resolve, reject) => {
    timer = setTimeout(
      () => reject(new Error(`${qualifiedName} timed out after ${ADAPTER_TIMEOUT_MS} ms`)),
      ADAPTER_TIMEOUT_MS,
    );
  });
  return Promise.race([result, timeoutPromise]).finally(() => clearTimeout(timer));
}

/** Wraps each of an adapter's methods so that a provider that hangs fails instead. */
export function addTimeouts(adapterName, adapter, methodNames) {
  if (!adapter) return null;
  const entries = methodNames.map((methodName) => {
    const qualifiedName = `${adapterName}.${methodName}`;
    if (typeof adapter[methodName] !== 'function') {
      throw new TypeError(`${qualifiedName} must be a function`);
    }
    return [methodName, async (input) => applyTimeout(adapter[methodName](input), qualifiedName)];
  });
  return Object.fromEntries(entries);
}
