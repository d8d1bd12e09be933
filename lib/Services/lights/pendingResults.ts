/** Returns the pending promise for `key`. Without one, runs `startTask` and stores its promise. */
export function sharePendingResult<Result>(
  pendingResults: Map<string, Promise<Result>>,
  key: string,
  startTask: () => Promise<Result>,
): Promise<Result> {
  const result = pendingResults.get(key) ?? startTask().finally(() => pendingResults.delete(key));
  pendingResults.set(key, result);
  return result;
}
