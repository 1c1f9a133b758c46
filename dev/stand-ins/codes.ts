import { randomInt } from 'node:crypto';
import type { Surroundings } from './surroundings';

// The partner's one-time codes. Each is for a `purpose`: one contact of a customer, or one payout.

/** A text message goes to the same inbox as mail, under its phone number. */
export async function sendCode({ store }: Surroundings, purpose: string, to: string) {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  await store.insertInto('outside.codes').values({ purpose, code, given: false }).execute();
  await store
    .insertInto('outside.mail')
    .values({ to, subject: `Your Sample Partner code: ${code}`, text: 'Never give it to anyone.' })
    .execute();
}

/** Returns whether a right code has been given, now or before. */
export async function giveCode(outside: Surroundings, purpose: string, code: string) {
  await outside.store
    .updateTable('outside.codes')
    .set({ given: true })
    .where((eb) => eb.and({ purpose, code }))
    .execute();
  return wasCodeGiven(outside, purpose);
}

export async function wasCodeGiven({ store }: Surroundings, purpose: string): Promise<boolean> {
  const given = await store
    .selectFrom('outside.codes')
    .select('code')
    .where((eb) => eb.and({ purpose, given: true }))
    .executeTakeFirst();
  return given !== undefined;
}

export const revokeUnusedCodes = ({ store }: Surroundings, purpose: string) =>
  store
    .deleteFrom('outside.codes')
    .where((eb) => eb.and({ purpose, given: false }))
    .execute();

export const waiveCode = ({ store }: Surroundings, purpose: string) =>
  store.insertInto('outside.codes').values({ purpose, code: '', given: true }).execute();
