/** An expected failure is a value. `reason` is fit to show to the user. */
export type Result<T> = { ok: true; value: T } | Refusal;
export type Refusal = { ok: false; reason: string };

export const accept = <T>(value: T): Result<T> => ({ ok: true, value });
export const refuse = (reason: string): Refusal => ({ ok: false, reason });
