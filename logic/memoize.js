/** Caches the results of `compute`, whose arguments must be primitive values. */
export function memoize(compute) {
  const results = new Map();
  return (...parameters) => {
    const key = parameters.join(':');
    if (!results.has(key)) {
      results.set(key, compute(...parameters));
    }
    return results.get(key);
  };
}
