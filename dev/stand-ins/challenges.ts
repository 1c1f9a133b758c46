import { randomUUID } from 'node:crypto';
import type { Challenger } from '@family/server';
import { addDays } from 'date-fns';
import { misbehave } from './behaviour';
import { giveCode, sendCode, waiveCode } from './codes';
import { customerById } from './customers';
import { movePayout, statusOfPayout } from './payouts';
import type { Surroundings } from './surroundings';

const LOGIN_DAYS = 180;

export const loginPurposeOf = (customerId: string) => `${customerId} login`;

export function challengeCalls(outside: Surroundings): Challenger {
  async function isWaiting(transferId: string, signal: AbortSignal) {
    await misbehave(outside.behaviour.payouts, signal);
    return (await statusOfPayout(outside, transferId)).state === 'challenged';
  }

  return {
    async startLogin(customerId) {
      const { inEu, phone } = await customerById(outside, customerId);
      if (!inEu) return 'over';
      const step = randomUUID();
      await sendCode(outside, step, phone);
      return { step };
    },

    async finishLogin({ customerId, step }, { code }) {
      if (!(await giveCode(outside, step, code))) return 'wrong';
      await waiveCode(outside, loginPurposeOf(customerId));
      return { loggedInUntil: addDays(outside.clock.now(), LOGIN_DAYS) };
    },

    reportSecurityEvent: () => Promise.resolve(),

    async answerChallenge({ movementId }, { code }, signal) {
      if (!(await isWaiting(movementId, signal))) return 'over';
      if (!(await giveCode(outside, movementId, code))) return 'wrong';
      await movePayout(outside, movementId, { from: 'challenged', to: 'pending' });
      return 'passed';
    },
    async resendChallenge({ movementId, customerId }, signal) {
      if (!(await isWaiting(movementId, signal))) return 'over';
      await sendCode(outside, movementId, (await customerById(outside, customerId)).phone);
      return { step: null };
    },
  };
}
