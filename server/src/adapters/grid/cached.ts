/** Caches each result for a while, because the app requests quotes as the amount is typed. */
export function cached<Value, Key extends string = string>(
  seconds: number,
  load: (key: Key, signal: AbortSignal) => Promise<Value>,
): typeof load {
  const answers = new Map<string, { value: Value; until: number }>();
  return async (key, signal) => {
    const known = answers.get(key);
    if (known && performance.now() < known.until) return known.value;
    const value = await load(key, signal);
    answers.set(key, { value, until: performance.now() + seconds * 1_000 });
    return value;
  };
}
