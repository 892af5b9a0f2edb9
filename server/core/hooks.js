/**
 * Calls `hookName` on every feature that defines it, in order, and returns their results. This is
 * how a feature reaches the features that depend on it without an import cycle.
 */
export async function runFeatureHooks({ features }, hookName, ...hookArguments) {
  const results = [];
  for (const feature of features) {
    if (feature[hookName]) results.push(await feature[hookName](...hookArguments));
  }
  return results;
}
