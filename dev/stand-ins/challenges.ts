import type { Challenger } from '@family/server';
import { misbehave } from './behaviour';
import { giveCode, sendCode } from './codes';
import { customerById } from './customers';
import { movePayout, statusOfPayout } from './payouts';
import type { Surroundings } from './surroundings';

export function challengeCalls(outside: Surroundings): Challenger {
  async function isWaiting(transferId: string, signal: AbortSignal) {
    await misbehave(outside.behaviour.payouts, signal);
    return (await statusOfPayout(outside, transferId)).state === 'challenged';
  }

  return {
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
