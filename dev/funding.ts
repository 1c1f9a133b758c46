import { randomUUID } from 'node:crypto';
import { refuse } from '@family/core';
import { OperatorMistake, recordCapital, recordIssuerFunding, type Database } from '@family/server';
import { moveCashOnce } from './stand-ins/cash';
import type { Surroundings } from './stand-ins/surroundings';

// The sandbox plays both parts: it moves the money at the stand-ins, and records it as an operator.

type Books = { outside: Surroundings; services: { db: Database } };

export async function payInCapital(
  { outside, services }: Books,
  cents: number,
  reference = `capital-${randomUUID()}`,
) {
  await moveCashOnce(outside.store, { account: 'platform', reference, cents });
  await services.db
    .transaction()
    .execute((tx) => recordCapital(tx, outside.clock, { cents, reference }));
}

export async function fundIssuer(
  { outside, services }: Books,
  cents: number,
  reference = `funding-${randomUUID()}`,
) {
  const moved = await moveCashOnce(
    outside.store,
    { account: 'platform', reference, cents: -cents },
    { account: 'issuer', reference: null, cents },
  );
  if (!moved) refuse({ code: 'insufficient_balance', feeCents: 0 });
  await services.db
    .transaction()
    .execute((tx) => recordIssuerFunding(tx, outside.clock, { cents, reference }));
}

function ignoreRepeat(error: unknown) {
  if (!(error instanceof OperatorMistake)) throw error;
}

/** Gives a new sandbox $20 million, and half of it to the card issuer, before any other history. */
export async function openBooks({ outside, services }: Books): Promise<void> {
  const longAgo = {
    services,
    outside: { ...outside, clock: { now: () => new Date('2020-01-01') } },
  };
  await payInCapital(longAgo, 20_000_000_00, 'opening-capital').catch(ignoreRepeat);
  await fundIssuer(longAgo, 10_000_000_00, 'opening-issuer-funding').catch(ignoreRepeat);
}
