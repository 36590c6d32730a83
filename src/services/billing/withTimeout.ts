/** A promise's value, or `fallback` once it has taken too long. */
export function withTimeout<Value>(promise: Promise<Value>, milliseconds: number, fallback: Value) {
  return new Promise<Value>((resolve, reject) => {
    const timer = setTimeout(() => resolve(fallback), milliseconds);
    void promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
