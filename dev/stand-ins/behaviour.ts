import { once } from 'node:events';

/** How each stand-in can be told to behave. The first is how it starts. */
export const modes = {
  identity: ['approve', 'reject', 'wait', 'fail'],
  rates: ['work', 'moved', 'fail', 'hang'],
  payouts: ['deliver', 'refuse', 'stall', 'hang_before', 'hang_after', 'fail'],
  details: ['work', 'fail', 'hang'],
  cards: ['work', 'fail', 'hang'],
  events: ['deliver', 'repeat', 'reorder', 'hold', 'lose'],
  mail: ['work', 'fail'],
  push: ['work', 'fail'],
} as const;

export type Behaviour = { -readonly [Part in keyof typeof modes]: (typeof modes)[Part][number] };

export const normalBehaviour: Behaviour = {
  identity: 'approve',
  rates: 'work',
  payouts: 'deliver',
  details: 'work',
  cards: 'work',
  events: 'deliver',
  mail: 'work',
  push: 'work',
};

/** Fails at once, or hangs until the caller gives up, if `mode` says so. */
export async function misbehave(mode: string, signal?: AbortSignal): Promise<void> {
  if (mode === 'fail') throw new Error('The stand-in was told to fail');
  if (mode !== 'hang' || !signal) return;
  if (!signal.aborted) await once(signal, 'abort');
  signal.throwIfAborted();
}
