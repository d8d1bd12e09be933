/** Returns `previous` if it has the same entries as `next`, so that selectors see no change. */
export function reuseIfEqual<Value>(previous: Value, next: Value): Value {
  if (previous === next || !previous || !next) {
    return next;
  }
  const keys = Object.keys(next) as (keyof Value)[];
  const isEqual =
    keys.length === Object.keys(previous).length && keys.every(key => previous[key] === next[key]);
  return isEqual ? previous : next;
}
