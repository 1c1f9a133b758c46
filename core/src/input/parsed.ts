/** The result of parsing typed input: its canonical form, or the reason that it was rejected. */
export type Parsed<Reason extends string> =
  { ok: true; value: string } | { ok: false; reason: Reason };

export const accept = (value: string) => ({ ok: true, value }) as const;

export const reject = <const Reason extends string>(reason: Reason) =>
  ({ ok: false, reason }) as const;
