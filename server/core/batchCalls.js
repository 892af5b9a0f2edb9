// Bounds how long a stalled statement can delay the batch after it.
const MAX_BATCH_WAIT_MS = 10;

// A batch starts at the end of the event loop's turn or, under load, when the previous one finishes.
function createBatcher(runBatch) {
  let waitingCalls = [];
  let runningCount = 0;
  let waitTimer;

  async function startBatch() {
    if (waitingCalls.length === 0) return;
    const calls = waitingCalls;
    waitingCalls = [];
    clearTimeout(waitTimer);
    runningCount += 1;
    try {
      const results = await runBatch(calls.map((call) => call.input));
      calls.forEach((call, index) => call.resolve(results[index]));
    } catch (error) {
      calls.forEach((call) => call.reject(error));
    }
    runningCount -= 1;
    if (waitingCalls.length > 0) setImmediate(startBatch);
  }

  return (input) =>
    new Promise((resolve, reject) => {
      waitingCalls.push({ input, resolve, reject });
      if (waitingCalls.length > 1) return;
      if (runningCount === 0) setImmediate(startBatch);
      else waitTimer = setTimeout(startBatch, MAX_BATCH_WAIT_MS);
    });
}

/**
 * Returns `(db, input) => Promise`. Concurrent calls with the same `db` share one
 * `runBatch(db, inputs)`, which starts after the last of them was made, so no result is stale. It
 * resolves to an array of results, by input index.
 */
export function batchCalls(runBatch) {
  const batcherByDb = new WeakMap();
  return (db, input) => {
    if (!batcherByDb.has(db))
      batcherByDb.set(
        db,
        createBatcher((inputs) => runBatch(db, inputs)),
      );
    return batcherByDb.get(db)(input);
  };
}
