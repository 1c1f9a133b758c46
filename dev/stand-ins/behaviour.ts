import { once } from 'node:events';
import { nameChecks, type Rate } from '@family/core';

/** How each stand-in can be told to behave. The first is how it starts. */
export const modes = {
  identity: ['approve', 'reject', 'ask', 'refuse', 'wait', 'fail'],
  rates: ['work', 'moved', 'fail', 'hang'],
  payouts: ['deliver', 'refuse', 'stall', 'hang_before', 'hang_after', 'fail'],
  names: nameChecks,
  details: ['work', 'per_payment', 'fail', 'hang'],
  cards: ['work', 'refuse', 'fail', 'hang'],
  events: ['deliver', 'repeat', 'reorder', 'hold', 'lose'],
  mail: ['work', 'fail'],
  push: ['work', 'fail'],
} as const;

export type Modes = { -readonly [Part in keyof typeof modes]: (typeof modes)[Part][number] };

export interface Behaviour extends Modes {
  /** The rates that have been set by hand, by currency. */
  chosenRates: Partial<Record<string, Rate>>;
}

export const normalBehaviour: Behaviour = {
  identity: 'approve',
  rates: 'work',
  payouts: 'deliver',
  names: 'match',
  details: 'work',
  cards: 'work',
  events: 'deliver',
  mail: 'work',
  push: 'work',
  chosenRates: {},
};

/** Fails at once, or hangs until the caller gives up, if `mode` says so. */
export async function misbehave(mode: string, signal?: AbortSignal): Promise<void> {
  if (mode === 'fail') throw new Error('The stand-in was told to fail');
  if (mode !== 'hang' || !signal) return;
  if (!signal.aborted) await once(signal, 'abort');
  signal.throwIfAborted();
}
