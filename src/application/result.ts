export type Result<Value, Failure> = { ok: true; value: Value } | { ok: false; error: Failure };

export const ok = <Value>(value: Value) => ({ ok: true, value }) as const;

export const fail = <const Failure>(error: Failure) => ({ ok: false, error }) as const;
